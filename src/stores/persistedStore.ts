import type { DocumentFormat, DocumentStore } from '@sconce/core/storage';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

/** Keeps a store's whole state in one document. The schema's defaults are the initial state. */
export async function loadPersistedStore<State>(
  documents: DocumentStore,
  key: string,
  format: DocumentFormat<State>,
): Promise<StoreApi<State>> {
  const initialState = (await documents.load(key, format)) ?? format.schema.parse({});
  const store = createStore<State>(() => initialState);
  store.subscribe((state) => documents.save(key, format, state));
  return store;
}
