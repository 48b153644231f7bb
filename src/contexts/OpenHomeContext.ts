import { createContext, use } from 'react';
import type { HomeContents } from '../stores/recordsStore';

export const OpenHomeContext = createContext<HomeContents | undefined>(undefined);

/** For the screens that the navigator mounts only while a home exists. */
export function useOpenHome(): HomeContents {
  const openHome = use(OpenHomeContext);
  if (!openHome) throw new Error('useOpenHome was called while no home exists');
  return openHome;
}
