import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { endSession } from '@/services/session';
import { ACCOUNT, SESSION } from '@/testing/account';
import { launchApp, storeSession } from '@/testing/launch';
import { notificationInbox } from '@/testing/notifications';
import { phone } from '@/testing/phone';
import { answerRequests, reply } from '@/testing/requests';

const TEST_ROW = 'Enviar un aviso de prueba';

async function launch(path, answers = {}) {
  const inbox = notificationInbox();
  const made = answerRequests({
    'GET /account': ACCOUNT,
    'GET /notifications': inbox.answer,
    'PUT /profile/push-token': reply(204),
    ...answers,
  });
  await storeSession();
  launchApp(path);
  const callsTo = call => made.filter(request => request.call === call);
  const tokens = () =>
    callsTo('PUT /profile/push-token').map(({ body }) => body.pushToken);
  return { inbox, tokens };
}

const tapAtLaunch = uid =>
  phone.tap({ content: { data: { notice: { uid, href: '/calendar' } } } });

it('saves its token, raises a call within a poll, and opens it on a tap', async () => {
  const { inbox, tokens } = await launch('/settings');
  await screen.findByText(TEST_ROW);
  await waitFor(() => expect(tokens()).toEqual([expect.any(String)]));
  expect(phone.scheduledTasks.size).toBe(1);

  inbox.add('call', 'Vacantes en Granada', 'c1');
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(phone.tray).toMatchObject([
    { content: { body: 'Vacantes en Granada' } },
  ]);
  await act(async () => phone.tap(phone.tray[0]));
  expect(screen).toHavePathname('/calls/c1');
});

it('opens the item whose tap started the app', async () => {
  tapAtLaunch(SESSION.uid);
  await launch('/');
  await screen.findByText('Calendario laboral de Granada');
  expect(phone.lastTap).toBeNull();
});

it("ignores a tap on another account's notification", async () => {
  tapAtLaunch('bea');
  await launch('/');
  await screen.findByText('¡Hola, Ana!');
  await waitFor(() => expect(phone.lastTap).toBeNull());
  expect(screen).toHavePathname('/');
});

it('clears the tray and the task at sign-out', async () => {
  await launch('/settings');
  fireEvent.press(await screen.findByText(TEST_ROW));
  await waitFor(() => expect(phone.tray).toHaveLength(1));
  await act(endSession);
  expect(phone.tray).toEqual([]);
  expect(phone.scheduledTasks.size).toBe(0);
});

it('hints in Settings while permission is refused, until it is given', async () => {
  phone.allows = false;
  const { tokens } = await launch('/settings');
  await screen.findByText('Los avisos están desactivados');
  expect(phone.scheduledTasks.size).toBe(0);

  act(() => focusManager.setFocused(false));
  phone.allows = true;
  act(() => focusManager.setFocused(true));
  await screen.findByText(TEST_ROW);
  await waitFor(() => expect(tokens()).toEqual([null, expect.any(String)]));
});

it('hints in Settings when registering fails, and tries again on a tap', async () => {
  let answer = reply(429, { code: 'RATE_LIMITED', message: 'Espera' });
  await launch('/settings', { 'PUT /profile/push-token': () => answer });
  const hint = await screen.findByText('No se han podido activar los avisos');
  answer = reply(204);
  fireEvent.press(hint);
  expect(await screen.findByText(TEST_ROW)).toBeOnTheScreen();
});
