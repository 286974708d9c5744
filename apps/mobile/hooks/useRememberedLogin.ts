import { useQuery } from '@tanstack/react-query';
import { forgetLogin, rememberedLogin } from '@/services/portalLogin';
import { useWrite, type Write } from './useWrite';

export const REMEMBERED_KEY = ['portal-username'];

/** Undefined until it is known. The password stays in secure storage. */
export function useRememberedUsername(): string | null | undefined {
  return useQuery({
    queryKey: REMEMBERED_KEY,
    queryFn: async () => (await rememberedLogin())?.username ?? null,
    networkMode: 'always',
  }).data;
}

export function useForgetLogin(): Write<void, void> {
  return useWrite(forgetLogin, [REMEMBERED_KEY]);
}
