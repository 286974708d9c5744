import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { SESSION } from '@/testing/account';
import { notificationInbox } from '@/testing/notifications';
import { phone } from '@/testing/phone';
import { answerRequests, reply } from '@/testing/requests';
import { beginSession, endSession, useSession } from '../session';
import { startBackgroundCollection } from './backgroundTask';
import { pushGateway } from './gateway';

let inbox;

const shown = () =>
  phone.tray.map(({ content }) => [
    content.title,
    content.body,
    content.data.notice.href,
  ]);

beforeEach(async () => {
  inbox = notificationInbox();
  inbox.add('call', 'De antes de entrar', 'old');
  answerRequests({ 'GET /notifications': inbox.answer });
  await beginSession(SESSION);
  await pushGateway.collect('/');
});

it('replays nothing on a new sign-in, and raises a new one once', async () => {
  inbox.add('call', 'Vacantes en Granada', 'c1');
  await Promise.all([pushGateway.collect('/'), pushGateway.collect(null)]);
  await pushGateway.collect('/');
  expect(shown()).toEqual([
    ['Convocatorias', 'Vacantes en Granada', '/calls/c1'],
  ]);
});

it.each([
  ['call', '/calls/x'],
  ['drafts', '/editor'],
  ['report', '/editor/reports'],
  ['swap_match', '/swaps/x'],
  ['swap_digest', '/swaps'],
  ['swap_renewal', '/swaps/mine'],
  ['message', '/messages/x'],
  ['booking_request', '/rides/mine'],
  ['booking_cancelled', '/rides/mine'],
  ['booking_answer', '/rides/bookings'],
  ['route_closed', '/rides/bookings'],
])('leads from a %s to %s', async (kind, href) => {
  inbox.add(kind, 'Un aviso', 'x');
  await pushGateway.collect('/');
  expect(shown()).toEqual([[expect.any(String), 'Un aviso', href]]);
});

it('groups a flood by topic, across pages', async () => {
  for (let number = 1; number <= 9; number++)
    inbox.add('call', `Convocatoria ${number}`, `c${number}`);
  inbox.add('message', 'Un mensaje', 'm1');
  inbox.add('message', 'Otro mensaje', 'm1');
  inbox.add('swap_match', 'Una permuta', 's1');
  await pushGateway.collect('/');
  expect(shown()).toEqual([
    ['Convocatorias: 9 avisos nuevos', 'Convocatoria 9', '/calls'],
    ['Mensajes: 2 avisos nuevos', 'Otro mensaje', '/messages/m1'],
    ['Permutas', 'Una permuta', '/swaps/s1'],
  ]);
});

it('keeps quiet about the open thread and about kinds it does not know', async () => {
  inbox.add('message', 'En este hilo', 'm1');
  inbox.add('from_a_newer_server');
  inbox.add('message', 'En otro hilo', 'm2');
  await pushGateway.collect('/messages/m1');
  expect(shown()).toEqual([['Mensajes', 'En otro hilo', '/messages/m2']]);
});

it('loses nothing to a collection that fails', async () => {
  inbox.add('call', 'Vacantes', 'c1');
  answerRequests({
    'GET /notifications': reply(500, { code: 'X', message: '' }),
  });
  await expect(pushGateway.collect('/')).rejects.toThrow();
  answerRequests({ 'GET /notifications': inbox.answer });
  await pushGateway.collect('/');
  expect(shown()).toHaveLength(1);
});

it('still tells the app when permission is refused, and asks only once', async () => {
  phone.allows = false;
  expect(await pushGateway.register()).toBeNull();
  expect(await pushGateway.register()).toBeNull();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);

  const listener = jest.fn();
  const stop = pushGateway.onReceive(listener);
  inbox.add('call', 'Vacantes', 'c1');
  await pushGateway.collect('/');
  stop();
  expect(listener).toHaveBeenCalledWith([
    expect.objectContaining({ targetId: 'c1' }),
  ]);
  expect(shown()).toEqual([]);
});

it("gives B the device's token, and nothing that was on its way to A", async () => {
  const tokenOfA = await pushGateway.register();
  inbox.add('message', 'Para Ana', 'm1');
  answerRequests({
    async 'GET /notifications'(request) {
      await endSession();
      await beginSession({ uid: 'bea', token: 'token-of-bea' });
      return inbox.answer(request);
    },
  });
  await expect(pushGateway.collect('/')).rejects.toThrow();
  expect(shown()).toEqual([]);
  expect(tokenOfA).toMatch(/^local-/);
  expect(await pushGateway.register()).toBe(tokenOfA);
});

describe('with the app closed', () => {
  beforeEach(async () => {
    await startBackgroundCollection();
    useSession.setState(useSession.getInitialState());
    inbox.add('call', 'Vacantes', 'c1');
  });

  it('collects with the stored session', async () => {
    expect(await phone.runTasks()).toEqual(['success']);
    expect(shown()).toEqual([['Convocatorias', 'Vacantes', '/calls/c1']]);
  });

  it('waits for a locked phone, and keeps the session', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('locked'));
    expect(await phone.runTasks()).toEqual(['failed']);
    expect(await phone.runTasks()).toEqual(['success']);
    expect(shown()).toHaveLength(1);
  });

  it('stops on a dead session, but wipes nothing', async () => {
    answerRequests({
      'GET /notifications': reply(401, { code: 'NO_SESSION', message: '' }),
    });
    expect(await phone.runTasks()).toEqual(['failed']);
    expect(phone.scheduledTasks.size).toBe(0);
    expect(SecureStore.keychain.get('sessionToken')).toBe(SESSION.token);
  });
});
