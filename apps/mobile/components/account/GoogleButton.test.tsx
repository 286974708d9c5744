import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { currentSession } from '@/services/session';
import { ACCOUNT, SESSION } from '@/testing/account';
import { launchApp } from '@/testing/launch';
import { answerRequests, reply } from '@/testing/requests';

const mockGoogle = jest.fn();
jest.mock('expo-auth-session/providers/google', () => ({
  useIdTokenAuthRequest({ clientId }) {
    const [response, setResponse] = jest.requireActual('react').useState(null);
    return [{}, response, async () => setResponse(mockGoogle(clientId))];
  },
}));

const LABEL = 'Continuar con Google';
const IDS = { web: 'web-id', ios: 'ios-id', android: 'android-id' };
const ASKS_FOR_TICK = /Marca la casilla/;

function openWelcome(answer = SESSION, googleClientIds = IDS) {
  mockGoogle.mockReturnValue({ type: 'success', params: { id_token: 'jwt' } });
  const made = answerRequests({
    'GET /auth/options': { googleClientIds, passwordReset: true },
    'POST /auth/google': answer,
    'GET /account': { ...ACCOUNT, profile: null },
  });
  launchApp();
  return () =>
    made.filter(({ call }) => call === 'POST /auth/google').map(it => it.body);
}

const press = async label => fireEvent.press(await screen.findByText(label));

it('signs in with the ID token given to this platform’s client', async () => {
  const sent = openWelcome();
  await press(LABEL);
  await screen.findByText('Cuéntanos de ti');
  expect(mockGoogle).toHaveBeenCalledWith(IDS[Platform.OS]);
  expect(sent()).toEqual([{ idToken: 'jwt' }]);
  expect(currentSession()).toEqual(SESSION);
});

it('is hidden when this platform has no client id', async () => {
  openWelcome(SESSION, { ...IDS, [Platform.OS]: null });
  await screen.findByText('He olvidado mi contraseña');
  expect(screen.queryByText(LABEL)).toBeNull();
});

it('opens Google from the sign-up form only after the tick', async () => {
  const sent = openWelcome();
  await press('Registrarme');
  await press(LABEL);
  await screen.findByText(ASKS_FOR_TICK);
  expect(mockGoogle).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('checkbox'));
  await press(LABEL);
  await screen.findByText('Cuéntanos de ti');
  expect(sent()).toEqual([
    { idToken: 'jwt', disclaimerVersion: DISCLAIMER.version },
  ]);
});

it('takes a Google account that is new here to the tick', async () => {
  openWelcome(
    reply(400, { code: 'VALIDATION', message: '', field: 'disclaimerVersion' })
  );
  await press(LABEL);
  await screen.findByText('Crear cuenta');
  expect(screen.getByText(ASKS_FOR_TICK)).toBeOnTheScreen();
  expect(currentSession()).toBeNull();
});

it('sends nothing when the teacher backs out or Google fails', async () => {
  const sent = openWelcome();
  const failure = 'No se ha podido entrar con Google.';
  mockGoogle.mockReturnValue({ type: 'dismiss' });
  await press(LABEL);
  await waitFor(() => expect(mockGoogle).toHaveBeenCalled());
  expect(screen.queryByText(failure)).toBeNull();

  mockGoogle.mockReturnValue({ type: 'error', params: {} });
  await press(LABEL);
  await screen.findByText(failure);
  expect(sent()).toEqual([]);
});
