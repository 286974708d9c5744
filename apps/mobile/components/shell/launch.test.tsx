import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { ACCOUNT, SESSION } from '@/testing/account';
import { launchApp, storeSession } from '@/testing/launch';
import { answerRequests } from '@/testing/requests';

it('signs in, keeping the token in secure storage alone', async () => {
  answerRequests({ 'POST /auth/login': SESSION, 'GET /account': ACCOUNT });
  launchApp();
  fireEvent.changeText(
    await screen.findByLabelText('Correo electrónico'),
    ACCOUNT.email
  );
  fireEvent.changeText(screen.getByLabelText('Contraseña'), 'secreta');
  fireEvent.press(screen.getByText('Entrar'));

  expect(await screen.findByText('¡Hola, Ana!')).toBeOnTheScreen();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'sessionToken',
    SESSION.token,
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }
  );
  expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain(
    SESSION.token
  );
});

it.each([
  ['holds secrets from before a reinstall', () => AsyncStorage.clear()],
  [
    'throws',
    () =>
      SecureStore.getItemAsync.mockRejectedValueOnce(new Error('unreadable')),
  ],
])(
  'shows Welcome and wipes the secrets when secure storage %s',
  async (_name, spoil) => {
    await storeSession();
    SecureStore.keychain.set('portalCredentials', 'old');
    await spoil();
    launchApp();

    expect(await screen.findByText(DISCLAIMER.text)).toBeOnTheScreen();
    expect(SecureStore.keychain.size).toBe(0);
  }
);
