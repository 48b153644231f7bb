/** In a browser a modal is a dialog and needs a name, which the sheet library has no prop for. */
export function nameDialogsAfterHeadings(): void {
  const observer = new MutationObserver(() => {
    // Each modal renders into an element of its own beside the app's root.
    for (const portal of document.querySelectorAll('body > div:not(#root)')) {
      observer.observe(portal, { childList: true, subtree: true });
      const dialog = portal.querySelector('[aria-modal]');
      if (dialog) dialog.ariaLabel ??= dialog.querySelector('h1')?.textContent ?? null;
    }
  });
  observer.observe(document.body, { childList: true });
}
