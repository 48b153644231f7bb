/** Returns null for a build without a server. Throws for an address that would expose passwords. */
export function parseServerUrl(setting: string | undefined): string | null {
  const serverUrl = setting?.trim().replace(/\/+$/, '');
  if (!serverUrl) return null;
  if (!serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, but is "${serverUrl}"`);
  }
  return serverUrl;
}
