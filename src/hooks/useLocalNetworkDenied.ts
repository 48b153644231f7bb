import { useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore } from './useAppStore';

const RECHECK_INTERVAL_MS = 2000;

/** An unanswered prompt reads as denied, so a denial is checked again until it clears. */
export function useLocalNetworkDenied(): boolean {
  const { platform } = useServices();
  const isOnHomeNetwork = useAppStore('live', (live) => live.isOnHomeNetwork);
  const { data: isDenied = false } = useQuery({
    queryKey: ['localNetworkDenied'],
    queryFn: () => platform.isLocalNetworkDenied(),
    enabled: !isOnHomeNetwork,
    refetchInterval: (query) => (query.state.data ? RECHECK_INTERVAL_MS : false),
  });
  return isDenied && !isOnHomeNetwork;
}
