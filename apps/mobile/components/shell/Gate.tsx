import { useIsRestoring } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import type { Account } from '@trayecto/domain/accounts/profile';
import { useAccount } from '@/hooks/useAccount';
import { useSession } from '@/services/session';
import { setHome } from '@/utils/navigation';
import { AccountPlaceholder } from './AccountPlaceholder';
import { STACK_PROPS } from './stackProps';

function stageOf(account: Account | undefined): (typeof STAGES)[number] {
  if (!account) return 'welcome';
  if (!account.disclaimer.isCurrent) return 'consent';
  return account.profile ? '(app)' : 'onboarding';
}

const STAGES = ['(app)', 'welcome', 'consent', 'onboarding'] as const;

/** Opens only the stage that the teacher has reached, and the public pages. */
export function Gate(): ReactElement | null {
  const isSignedIn = useSession(state => state.session !== null);
  const isRestoring = useIsRestoring();
  const account = useAccount();
  const stage = stageOf(account.data);

  useEffect(() => setHome(stage === '(app)' ? '/' : `/${stage}`), [stage]);

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;
  if (isSignedIn && !account.data)
    return <AccountPlaceholder query={account} />;

  return (
    <Stack {...STACK_PROPS}>
      {STAGES.map(name => (
        <Stack.Protected key={name} guard={name === stage}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
