import type { Stores } from '../../stores';
import { selectOpenHome } from '../../stores/recordsStore';
import type { HomeContents } from '../../stores/recordsStore';

export function getOpenHome({ records, preferences }: Stores): HomeContents | undefined {
  return selectOpenHome(records.getState(), preferences.getState().openHomeId);
}

/** Calls `listener` now, and whenever another home is opened or the open one is edited. */
export function watchOpenHome(
  stores: Stores,
  listener: (openHome: HomeContents | undefined) => void,
): void {
  let openHome = getOpenHome(stores);
  function notifyIfChanged(): void {
    if (getOpenHome(stores) === openHome) return;
    openHome = getOpenHome(stores);
    listener(openHome);
  }
  stores.records.subscribe(notifyIfChanged);
  stores.preferences.subscribe(notifyIfChanged);
  listener(openHome);
}
