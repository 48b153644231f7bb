import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { DEFAULT_PANEL_PORT, DEFAULT_PHONE_NAME } from '../panel/phoneEnvironment';
import type { PhoneEnvironment } from '../panel/phoneEnvironment';

export type EnvironmentStore = StoreApi<PhoneEnvironment>;

const query = new URLSearchParams(location.search);
const PANEL_URL = `http://127.0.0.1:${Number(query.get('panel') ?? DEFAULT_PANEL_PORT)}`;

export async function fetchFromPanel<Reply>(path: string): Promise<Reply> {
  return (await fetch(PANEL_URL + path)).json();
}

/** Resolves with a store that follows the panel, once the first state has arrived. */
export function connectToPanel(): Promise<EnvironmentStore> {
  const events = new EventSource(
    `${PANEL_URL}/phones/${query.get('phone') ?? DEFAULT_PHONE_NAME}/events`,
  );
  let store: EnvironmentStore | undefined;
  return new Promise((resolve) => {
    events.onmessage = ({ data }) => {
      const environment: PhoneEnvironment = JSON.parse(data);
      store ??= createStore(() => environment);
      store.setState(environment);
      resolve(store);
    };
  });
}
