import { join } from 'node:path';
import { renderRouter } from 'expo-router/testing-library';
import { beginSession, useSession } from '@/services/session';
import { SESSION } from './account';

/** Starts the whole app, routes and all, on fake timers. */
export const launchApp = (initialUrl = '/') =>
  renderRouter(join(__dirname, '../app'), { initialUrl });

/** Leaves on the phone what an earlier sign-in would have. */
export async function storeSession() {
  await beginSession(SESSION);
  useSession.setState(useSession.getInitialState());
}
