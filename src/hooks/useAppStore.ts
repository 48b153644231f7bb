import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../contexts/ServicesContext';
import type { StateByStore } from '../stores';

/** Re-renders when the selected value changes. Objects and arrays are compared one level deep. */
export function useAppStore<Name extends keyof StateByStore, Selected>(
  storeName: Name,
  selectValue: (state: StateByStore[Name]) => Selected,
): Selected {
  const store = useServices().stores[storeName];
  return useStore(
    store,
    useShallow(() => selectValue(store.getState())),
  );
}
