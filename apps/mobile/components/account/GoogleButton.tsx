import { useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useAuthOptions, useSignIn } from '@/hooks/useAuth';
import { ApiError, errorMessage } from '@/services/apiError';
import { toast } from '@/services/feedback';

// In a browser, Google's pop-up returns to this screen, which must close it.
maybeCompleteAuthSession();

interface GoogleButtonProps {
  /** On the sign-up form: the version ticked, or empty. */
  disclaimerVersion?: string;
  /** The Google account is new here, and the disclaimer was not accepted. */
  onAcceptanceNeeded?: () => void;
}

function ConfiguredButton({
  clientId,
  disclaimerVersion,
  onAcceptanceNeeded,
}: GoogleButtonProps & { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn('google');
  const [request, response, prompt] = useIdTokenAuthRequest({
    clientId,
    redirectUri:
      Platform.OS === 'web' ? `${location.origin}/app/welcome` : undefined,
  });

  function askForAcceptance(): void {
    toast(t('legal.acceptanceRequired'));
    onAcceptanceNeeded?.();
  }

  const finish = useEffectEvent((idToken: string | undefined) => {
    if (!idToken) return toast(t('account.googleFailed'));
    signIn.submit({ idToken, disclaimerVersion }).catch(error => {
      if (error instanceof ApiError && error.field === 'disclaimerVersion')
        askForAcceptance();
      else toast(errorMessage(error));
    });
  });

  useEffect(() => {
    if (response?.type === 'success' || response?.type === 'error')
      finish(response.params.id_token);
  }, [response]);

  return (
    <Button
      kind="outlined"
      icon="google"
      label={t('account.google')}
      onPress={() =>
        disclaimerVersion === ''
          ? askForAcceptance()
          : prompt().catch(() => toast(t('account.googleFailed')))
      }
      disabled={!request}
      loading={signIn.isPending}
      needsNetwork
    />
  );
}

/** Hidden unless the server has a Google client id for this platform. */
export function GoogleButton(props: GoogleButtonProps): ReactElement | null {
  const ids = useAuthOptions()?.googleClientIds;
  const clientId = ids && Platform.select(ids);
  return clientId ? <ConfiguredButton clientId={clientId} {...props} /> : null;
}
