import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PasswordChangeInput } from '@trayecto/domain/accounts/auth';
import type {
  Account,
  Profile,
  ProfileInput,
} from '@trayecto/domain/accounts/profile';
import { api } from '@/services/api';
import { ACCOUNT_KEY, KEPT_OFFLINE } from '@/services/queryCache';
import { useSession } from '@/services/session';
import { useWrite, type Write } from './useWrite';

export function useAccount(): UseQueryResult<Account> {
  const isSignedIn = useSession(state => state.session !== null);
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => api.get<Account>('/account'),
    enabled: isSignedIn,
    staleTime: 60_000,
    ...KEPT_OFFLINE,
  });
}

/** For the screens behind onboarding, where a profile always exists. */
export function useProfile(): Profile {
  const profile = useAccount().data?.profile;
  if (!profile) throw new Error('useProfile needs an onboarded account');
  return profile;
}

export function useSaveProfile(): Write<ProfileInput, void> {
  const client = useQueryClient();
  return useWrite(async input => {
    const profile = await api.put<Profile>('/profile', input);
    await client.cancelQueries({ queryKey: ACCOUNT_KEY });
    client.setQueryData<Account>(
      ACCOUNT_KEY,
      account => account && { ...account, profile }
    );
  });
}

export function useAcceptDisclaimer(): Write<string, void> {
  return useWrite(
    disclaimerVersion => api.post('/account/disclaimer', { disclaimerVersion }),
    [ACCOUNT_KEY]
  );
}

export function useChangePassword(): Write<PasswordChangeInput, void> {
  return useWrite(input => api.put('/account/password', input));
}
