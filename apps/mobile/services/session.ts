import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { discardSavedFiles } from './savedFiles';
import { SECRET_KEYS } from './secretKeys';
import { secrets } from './secrets';

export interface DeviceSession {
  uid: string;
  token: string;
}

/** Everything stored under this prefix belongs to one account and leaves with it. */
export const ACCOUNT_PREFIX = 'trayecto.account.';

// iOS keeps secrets across a reinstall but not this key, which tells them apart.
const OWNER_KEY = `${ACCOUNT_PREFIX}owner`;

export const useSession = create<{
  isRestored: boolean;
  session: DeviceSession | null;
}>(() => ({ isRestored: false, session: null }));

export const currentSession = (): DeviceSession | null =>
  useSession.getState().session;

let lastWipe: Promise<unknown> = Promise.resolve();

function wipeDevice(): Promise<unknown> {
  lastWipe = Promise.allSettled([
    lastWipe,
    discardSavedFiles(),
    ...SECRET_KEYS.map(async key => secrets.remove(key)),
    AsyncStorage.getAllKeys().then(keys =>
      AsyncStorage.multiRemove(
        keys.filter(key => key.startsWith(ACCOUNT_PREFIX))
      )
    ),
  ]);
  return lastWipe;
}

/** Reads the stored session, and wipes nothing. Throws while storage is locked. */
export async function loadSession(): Promise<DeviceSession | null> {
  const [uid, token] = await Promise.all([
    AsyncStorage.getItem(OWNER_KEY),
    secrets.read('sessionToken'),
  ]);
  const session = uid && token ? { uid, token } : null;
  if (session && !currentSession()) useSession.setState({ session });
  return currentSession();
}

function untilInFront(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export async function restoreSession(): Promise<void> {
  const session = await loadSession().catch(() => null);
  if (!session && AppState.currentState === 'background') {
    // The phone may only be locked, which must not cost the teacher a session.
    await untilInFront();
    return restoreSession();
  }
  if (session) void discardSavedFiles().catch(() => undefined);
  else await wipeDevice();
  useSession.setState({ isRestored: true });
}

export async function beginSession(session: DeviceSession): Promise<void> {
  await wipeDevice();
  // If storage fails, the session still works until the app is closed.
  await secrets
    .write('sessionToken', session.token)
    .then(() => AsyncStorage.setItem(OWNER_KEY, session.uid))
    .catch(() => undefined);
  useSession.setState({ session });
}

export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  await wipeDevice();
}
