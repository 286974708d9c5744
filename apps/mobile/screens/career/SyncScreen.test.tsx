import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { endSession } from '@/services/session';
import { launchCareer, noAnswer, syncRun } from '@/testing/career';
import { reply } from '@/testing/requests';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'run' }));

const LOGIN = { username: 'aprueba123', password: ' año "ñ" & más+ ' };
const ACCEPTED = { added: 3, updated: 0 };
const REJECTED = reply(422, { code: 'BAD_CREDENTIALS', message: 'No.' });

const kept = () => SecureStore.keychain.get('portalCredentials');
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const done = () => screen.findByText('Sincronización completada');

async function sync({ remember }: { remember: boolean }) {
  fireEvent.changeText(
    await screen.findByLabelText('Usuario del portal'),
    LOGIN.username
  );
  fireEvent.changeText(
    screen.getByLabelText('Contraseña del portal'),
    LOGIN.password
  );
  if (remember) fireEvent.press(screen.getByText('Recordar en este teléfono'));
  fireEvent.press(screen.getByText('Sincronizar ahora'));
  await wait(0);
}

async function launchRemembering(answers: object) {
  const calls = await launchCareer('/career', answers);
  SecureStore.keychain.set('portalCredentials', JSON.stringify(LOGIN));
  fireEvent.press(await screen.findByText('Sincronizar con el portal'));
  await screen.findByText(LOGIN.username);
  return calls;
}

it('remembers nothing unless asked to', async () => {
  await launchCareer('/career/sync', { 'POST /sync': ACCEPTED });
  await sync({ remember: false });
  await done();
  expect(kept()).toBeUndefined();
});

it('remembers a login only once it has worked, and only in secure storage', async () => {
  let accept;
  await launchCareer('/career/sync', {
    'POST /sync': () => new Promise(resolve => (accept = resolve)),
  });
  await sync({ remember: true });
  await wait(2000);
  expect(kept()).toBeUndefined();

  accept(ACCEPTED);
  await done();
  await wait(2000);
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'portalCredentials',
    JSON.stringify(LOGIN),
    { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }
  );
  expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain(
    LOGIN.username
  );
});

it('sends a remembered login once for two taps, and keeps it while the portal is down', async () => {
  const calls = await launchRemembering({
    'POST /sync': reply(502, { code: 'PORTAL_DOWN', message: 'No.' }),
  });
  const start = screen.getByText('Sincronizar ahora');
  fireEvent.press(start);
  fireEvent.press(start);

  await screen.findByText('El portal no responde');
  expect(calls('POST /sync')).toMatchObject([{ body: LOGIN }]);
  expect(kept()).toBeDefined();
});

it('forgets a login that the portal rejects', async () => {
  await launchRemembering({ 'POST /sync': REJECTED });
  fireEvent.press(screen.getByText('Sincronizar ahora'));

  await screen.findByText('Usuario o contraseña incorrectos');
  expect(kept()).toBeUndefined();
  expect(await screen.findByLabelText('Usuario del portal')).toHaveDisplayValue(
    LOGIN.username
  );
});

it('forgets a login on request', async () => {
  await launchRemembering({});
  fireEvent.press(screen.getByText('Olvidar'));
  await screen.findByLabelText('Contraseña del portal');
  expect(kept()).toBeUndefined();
});

it('keeps nothing when the teacher signs out during the sync', async () => {
  let accept;
  await launchCareer('/career/sync', {
    'POST /sync': () => new Promise(resolve => (accept = resolve)),
  });
  await sync({ remember: true });
  await act(endSession);
  accept(ACCEPTED);
  await wait(2000);
  expect(SecureStore.keychain.size).toBe(0);
});

it('learns of a success whose reply was lost, even from another screen', async () => {
  let isReachable = false;
  const calls = await launchCareer('/career/sync', {
    'POST /sync': noAnswer,
    'GET /sync-runs/run': () =>
      isReachable ? syncRun({ added: 7 }) : noAnswer(),
  });
  await sync({ remember: true });
  await screen.findByText('Se ha perdido la conexión');
  act(() => router.dismissTo('/career'));
  await wait(90_000);
  expect(kept()).toBeUndefined();

  isReachable = true;
  await wait(5000);
  expect(await screen.findByText('7 añadidos')).toBeOnTheScreen();
  expect(kept()).toBe(JSON.stringify(LOGIN));
  expect(calls('POST /sync')).toHaveLength(1);
});

it('offers a retry when the request never reached the server', async () => {
  const calls = await launchCareer('/career/sync', { 'POST /sync': noAnswer });
  await sync({ remember: true });
  await wait(10_000);

  expect(screen.getByText('No se ha podido sincronizar')).toBeOnTheScreen();
  expect(screen.getByText('Reintentar')).toBeOnTheScreen();
  expect(calls('POST /sync')).toHaveLength(1);
  expect(kept()).toBeUndefined();
});

it('follows a sync begun elsewhere, whose success does not vouch for this login', async () => {
  let items = [];
  await launchCareer('/career/sync', {
    'POST /sync': () => {
      items = [syncRun({ id: 'other' })];
      return reply(409, { code: 'SYNC_RUNNING', message: 'No.' });
    },
    'GET /sync-runs': () => ({ items, nextCursor: null }),
    'GET /sync-runs/other': syncRun({ added: 2 }),
  });
  await sync({ remember: true });
  await done();
  expect(kept()).toBeUndefined();
});
