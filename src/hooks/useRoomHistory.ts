import type { Device } from '@sconce/core/model';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useOpenHome } from '../contexts/OpenHomeContext';
import { useServices } from '../contexts/ServicesContext';
import type { RoomHistory } from '../services/history';
import { useAppStore } from './useAppStore';

const REFRESH_INTERVAL_MS = 60_000;

interface RoomHistoryQuery {
  history?: RoomHistory;
  isServerAvailable: boolean;
  isServerLoading: boolean;
  serverError: Error | null;
  retry(): void;
}

/** Shows the phone's own history at once, and adds the server's when it arrives. */
export function useRoomHistory(devices: Device[], dayCount: number): RoomHistoryQuery {
  const { history } = useServices();
  const { accountId } = useOpenHome();
  const isServerAvailable = useAppStore('account', ({ session }) => session?.userId === accountId);
  const queryKey = [
    'history',
    dayCount,
    devices.map((device) => `${device.id}@${device.updatedAt}`),
  ];

  const localQuery = useQuery({
    queryKey,
    queryFn: () => history.loadLocalHistory(devices, dayCount),
    refetchInterval: REFRESH_INTERVAL_MS,
    structuralSharing: false,
  });
  const serverQuery = useQuery({
    queryKey: [...queryKey, 'withServer'],
    queryFn: isServerAvailable
      ? async () => history.addServerHistory(await history.loadLocalHistory(devices, dayCount))
      : skipToken,
    refetchInterval: REFRESH_INTERVAL_MS * dayCount,
    structuralSharing: false,
  });
  return {
    history: serverQuery.data ?? localQuery.data,
    isServerAvailable,
    isServerLoading: serverQuery.isLoading,
    serverError: serverQuery.error,
    retry: () => void serverQuery.refetch(),
  };
}
