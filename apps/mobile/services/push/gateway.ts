import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import type { Notification } from '@trayecto/domain/notifications/schemas';
import { accountStorage } from '../accountStorage';
import { currentSession } from '../session';
import { hrefOf, isKnownKind, noticesFor } from './destinations';
import { takeNewNotifications } from './inbox';
import { tray } from './tray';

type Listener = (notifications: Notification[]) => void;

export interface PushGateway {
  /** This device's token, or null if the teacher refuses notifications. */
  register(): Promise<string | null>;
  /** Returns how to stop. */
  onReceive(listener: Listener): () => void;
}

interface LocalPushGateway extends PushGateway {
  /** `screen` is the path in front, or null from the background task. */
  collect(screen: string | null): Promise<void>;
  fireTest(): Promise<void>;
}

// The token names the device, so it outlives a sign-out.
const TOKEN_KEY = 'trayecto.pushToken';
const ASKED_KEY = 'pushAsked';

const listeners = new Set<Listener>();
let lastCollection: Promise<unknown> = Promise.resolve();

/** Asks once for each sign-in; after that, the phone's settings decide. */
async function hasPermission(uid: string): Promise<boolean> {
  const storage = accountStorage(uid);
  if (await storage.getItem(ASKED_KEY)) return tray.isAllowed();
  const isGranted = await tray.askPermission();
  await storage.setItem(ASKED_KEY, 'yes');
  return isGranted;
}

async function deviceToken(): Promise<string> {
  const token =
    (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function deliver(screen: string | null): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const taken = await takeNewNotifications(session.uid, screen === null);
  const received = taken.filter(isKnownKind);
  if (received.length === 0 || session !== currentSession()) return;
  listeners.forEach(listener => listener(received));

  if (!(await tray.isAllowed())) return;
  // A message in the thread that is open is already being read.
  const unseen = received.filter(
    each => each.kind !== 'message' || hrefOf(each) !== screen
  );
  for (const notice of noticesFor(session.uid, unseen))
    if (session === currentSession()) await tray.raise(notice);
}

/** Push without a vendor: the app fetches what the server has kept for it. */
export const pushGateway: LocalPushGateway = {
  async register() {
    const session = currentSession();
    return session && (await hasPermission(session.uid)) ? deviceToken() : null;
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
  collect(screen) {
    // One at a time, or the timer and the task could both raise the same one.
    const collection = lastCollection.then(() => deliver(screen));
    lastCollection = collection.catch(() => undefined);
    return collection;
  },
  async fireTest() {
    const session = currentSession();
    if (!session) return;
    await tray.raise({
      id: randomUUID(),
      uid: session.uid,
      title: t('push.testTitle'),
      body: t('push.testBody'),
      href: '/settings',
    });
  },
};
