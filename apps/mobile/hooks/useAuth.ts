import { useQuery } from '@tanstack/react-query';
import type {
  AuthOptions,
  EmailOnlyInput,
  GoogleLoginInput,
  LoginInput,
  PasswordResetInput,
  Session,
  SignupInput,
} from '@trayecto/domain/accounts/auth';
import { api } from '@/services/api';
import { KEPT_OFFLINE } from '@/services/queryCache';
import { beginSession } from '@/services/session';
import { LEGAL_KEY } from './useLegalText';
import { useWrite, type Write } from './useWrite';

export function useAuthOptions(): AuthOptions | undefined {
  return useQuery({
    queryKey: ['auth-options'],
    queryFn: () => api.get<AuthOptions>('/auth/options'),
    staleTime: 60_000,
    ...KEPT_OFFLINE,
  }).data;
}

interface SignInWays {
  login: LoginInput;
  signup: SignupInput;
  google: GoogleLoginInput;
  sample: EmailOnlyInput;
}

export function useSignIn<Way extends keyof SignInWays>(
  way: Way
): Write<SignInWays[Way], void> {
  return useWrite(
    async input => {
      const { uid, token } = await api.post<Session>(`/auth/${way}`, input);
      await beginSession({ uid, token });
    },
    // A sign-up is refused if the disclaimer changed while it was on screen.
    way === 'signup' || way === 'google' ? [LEGAL_KEY] : []
  );
}

export function useRequestReset(): Write<EmailOnlyInput, void> {
  return useWrite(input => api.post('/auth/forgot', input));
}

export function useResetPassword(): Write<PasswordResetInput, void> {
  return useWrite(input => api.post('/auth/reset', input));
}
