import { bridgeGrantSchema, errorReplySchema } from '@sconce/core/api';
import { bridgeLinkSchema } from '@sconce/core/bridge';
import type { BridgeLink } from '@sconce/core/bridge';
import { parseJson } from '@sconce/core/model';
import type { DocumentFormat } from '@sconce/core/storage';

export const LINK_KEY = 'link';
export const LINK_FORMAT: DocumentFormat<BridgeLink> = { schema: bridgeLinkSchema, migrations: [] };

const REQUEST_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Refuses plain HTTP to another host, which would expose the token. */
export function parseServerUrl(text: string): string {
  const url = URL.parse(text.includes('://') ? text : `https://${text.trim()}`);
  const isAllowed =
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && LOOPBACK_HOSTS.includes(url.hostname));
  if (!url || !isAllowed) throw new Error(`--server must be an https:// address, not "${text}".`);
  return (url.origin + url.pathname).replace(/\/+$/, '');
}

/** Trades a code from the app for a token. */
export async function requestLink(serverUrl: string, code: string): Promise<BridgeLink> {
  const response = await fetch(`${serverUrl}/bridge/link`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch((cause: unknown) => {
    throw new Error(`Cannot reach the server at ${serverUrl}.`, { cause });
  });
  const text = await response.text();
  const grant = parseJson(bridgeGrantSchema, text);
  if (grant) return { ...grant, serverUrl };
  throw new Error(
    parseJson(errorReplySchema, text)?.message ??
      `${serverUrl} answered with status ${response.status}.`,
  );
}
