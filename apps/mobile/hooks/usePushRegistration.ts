import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { hasCode } from '@/services/apiError';
import {
  startBackgroundCollection,
  stopBackgroundCollection,
} from '@/services/push/backgroundTask';
import { pushGateway } from '@/services/push/gateway';

export interface PushRegistration {
  status: 'pending' | 'on' | 'refused' | 'failed';
  retry: () => void;
}

async function registerDevice(): Promise<string | null> {
  const token = await pushGateway.register();
  await (token ? startBackgroundCollection() : stopBackgroundCollection());
  return token;
}

/** Follows the phone's permission, and keeps the profile's token in step. */
export function usePushRegistration(): PushRegistration {
  const device = useQuery({
    queryKey: ['push', 'device'],
    queryFn: registerDevice,
    networkMode: 'always',
    staleTime: Infinity,
    // The teacher may be coming back from the phone's settings.
    refetchOnWindowFocus: 'always',
  });
  const pushToken = device.data;
  // A query, so that a token got offline is saved when the connection returns.
  const saved = useQuery({
    queryKey: ['push', 'saved', pushToken],
    queryFn: () =>
      api.put('/profile/push-token', { pushToken }).then(() => true),
    enabled: pushToken !== undefined,
    staleTime: 'static',
    gcTime: 0,
  });

  const retry = (): void => void (device.isError ? device : saved).refetch();
  if (pushToken === null) return { status: 'refused', retry };
  if (device.isError || (saved.isError && !hasCode(saved.error, 'OFFLINE')))
    return { status: 'failed', retry };
  return { status: pushToken ? 'on' : 'pending', retry };
}
