/** In a browser a modal is a dialog and needs a name, which the sheet library has no prop for. */
export function nameDialogsAfterHeadings(): void {
  document.addEventListener('focusin', () => {
    for (const dialog of document.querySelectorAll('[aria-modal]:not([aria-label])')) {
      dialog.ariaLabel = dialog.querySelector('h1')?.textContent ?? null;
    }
  });
}
