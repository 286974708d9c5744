import roboto400 from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import roboto500 from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import roboto700 from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { watchConnection } from '@/services/connection';
import { clearPushAtSignOut } from '@/services/push/signOut';
import { restoreSession, useSession } from '@/services/session';
import { font } from '@/theme/tokens';
import { AccountCache } from './AccountCache';
import { FeedbackHost } from './FeedbackHost';
import { Gate } from './Gate';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const [hasFonts, fontError] = useFonts({
    [font.regular]: roboto400,
    [font.medium]: roboto500,
    [font.bold]: roboto700,
    ...MaterialCommunityIcons.font,
  });
  const { isRestored, session } = useSession();
  const uid = session?.uid ?? null;

  useEffect(() => clearPushAtSignOut(), []);
  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);

  if (!isRestored || !(hasFonts || fontError)) return null;
  return (
    <AccountCache key={uid} uid={uid}>
      <Themed>
        <Gate />
        <FeedbackHost />
      </Themed>
    </AccountCache>
  );
}
