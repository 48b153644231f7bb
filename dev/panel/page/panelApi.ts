export async function callPanel(
  method: 'POST' | 'PATCH',
  path: string,
  body: object = {},
): Promise<void> {
  await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}
