import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { SESSION } from '@/testing/account';
import { storeSession } from '@/testing/launch';
import { accountStorage } from './accountStorage';
import {
  beginSession,
  currentSession,
  endSession,
  restoreSession,
} from './session';

it('keeps the session when started in the background of a locked phone', async () => {
  await storeSession();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
  AppState.currentState = 'background';
  AppState.addEventListener.mockImplementationOnce((_event, listener) => {
    AppState.currentState = 'active';
    void Promise.resolve('active').then(listener);
    return { remove() {} };
  });
  await restoreSession();
  expect(currentSession()).toEqual(SESSION);
});

it('leaves nothing of an account behind, not even a late write', async () => {
  await beginSession(SESSION);
  const storage = accountStorage(SESSION.uid);
  await storage.setItem('draft', 'hola');
  SecureStore.keychain.set('portalCredentials', 'secret');

  await endSession();
  await storage.setItem('queries', 'late');

  expect(await storage.getItem('draft')).toBeNull();
  expect(await storage.getItem('queries')).toBeNull();
  expect(SecureStore.keychain.size).toBe(0);
});
