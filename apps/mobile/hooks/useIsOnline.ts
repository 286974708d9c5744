import { useConnection } from '@/services/connection';

export function useIsOnline(): boolean {
  return useConnection(state => state.isOnline);
}
