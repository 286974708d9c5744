import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from 'react-native';
import { reportConnection } from '@/services/connection';
import { useSession } from '@/services/session';
import { ACCOUNT, SESSION } from '@/testing/account';
import { signedInWrapper } from '@/testing/render';
import { answerRequests, reply } from '@/testing/requests';
import ThreadScreen from './ThreadScreen';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useLocalSearchParams: () => ({ id: 'c1' }),
  useIsFocused: jest.fn(),
  useFocusEffect: () => undefined,
  useNavigation: () => ({ isFocused: () => true }),
}));

const POLL = 'GET /conversations/c1/messages';
const SEND = 'POST /conversations/c1/messages';

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const box = () => screen.getByLabelText('Mensaje');

function write(text: string) {
  fireEvent.changeText(box(), text);
  fireEvent.press(screen.getByLabelText('Enviar'));
}

/** A thread with one message from Blas. `onSend` may delay or refuse a send. */
async function openThread(onSend = async () => undefined) {
  const stored = [];
  const store = (senderUid, { text, clientId = text }) => {
    const number = stored.length + 1;
    const sentAt = new Date().toISOString();
    stored.push({
      id: `m${number}`,
      number,
      senderUid,
      text,
      clientId,
      sentAt,
    });
    return stored.at(-1);
  };
  store('blas', { text: 'Hola' });
  const made = answerRequests({
    'GET /account': ACCOUNT,
    'GET /conversations/c1': {
      id: 'c1',
      contextType: 'swap',
      state: 'open',
      subject: null,
      other: { uid: 'blas', name: 'Blas' },
    },
    [POLL]: ({ params: { after } }) => ({
      items: after ? stored.slice(Number(after.slice(1))) : stored.toReversed(),
      nextCursor: null,
    }),
    [SEND]: async ({ body }) =>
      (await onSend()) ?? store(ACCOUNT.profile.uid, body),
  });
  const wrapper = signedInWrapper();
  // A session of its own, so that no draft of an earlier test is left.
  useSession.setState({ session: { ...SESSION } });
  render(<ThreadScreen />, { wrapper });
  await screen.findByText('Hola');
  return { store, calls: call => made.filter(each => each.call === call) };
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
  focusManager.setFocused(true);
});

it('polls every 10 s for new messages only, while open and in front', async () => {
  const { store, calls } = await openThread();
  store('blas', { text: '¿Estás?' });
  await pass(9000);
  expect(screen.queryByText('¿Estás?')).toBeNull();
  await pass(11_500);
  expect(screen.getByText('¿Estás?')).toBeOnTheScreen();
  expect(calls(POLL).map(({ params }) => params.after)).toEqual([
    undefined,
    'm1',
    'm2',
  ]);

  focusManager.setFocused(false);
  await pass(30_000);
  useIsFocused.mockReturnValue(false);
  screen.rerender(<ThreadScreen />);
  focusManager.setFocused(true);
  await pass(30_000);
  expect(calls(POLL)).toHaveLength(3);
});

it('shows a message at once, and misses none that crossed it', async () => {
  let letThrough;
  const { store } = await openThread(
    () => new Promise(resolve => (letThrough = resolve))
  );
  write('El mío');
  await pass(0);
  expect(screen.getByLabelText('Enviando')).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('');

  store('blas', { text: 'El suyo' });
  letThrough();
  await screen.findByText('El suyo');
  const shown = screen.getAllByText(/^(El |Hola)/);
  expect(shown.map(({ props }) => props.children)).toEqual([
    'El mío',
    'El suyo',
    'Hola',
  ]);
});

it('keeps a refused message with its reason, and retries it as the same one', async () => {
  const refusal = reply(429, { code: 'RATE_LIMITED', message: 'Espera.' });
  const { calls } = await openThread(jest.fn().mockResolvedValueOnce(refusal));
  write('Insisto');
  await screen.findByText('Espera.');
  fireEvent.press(screen.getByText('Reintentar'));
  await screen.findByLabelText('Enviado');
  await pass(100);
  const [first, second] = calls(SEND);
  expect(second.body).toEqual(first.body);
  expect(screen.getAllByText('Insisto')).toHaveLength(1);
});

it('keeps a draft offline without sending it, and from the next account', async () => {
  await openThread();
  fireEvent.changeText(box(), 'Privado');
  act(() => reportConnection(false));
  expect(screen.getByLabelText('Enviar')).toBeDisabled();
  expect(box()).toHaveDisplayValue('Privado');

  useSession.setState({ session: { ...SESSION, uid: 'otra' } });
  screen.rerender(<ThreadScreen key="otra" />);
  await pass(0);
  expect(box()).toHaveDisplayValue('');
});

it('lifts the box and its button over the keyboard', async () => {
  await openThread();
  fireEvent.changeText(box(), '1\n2\n3\n4\n5');
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const layout = { x: 0, y: 0, width: 320, height: 568 };
  await act(async () => {
    await frame().props.onLayout({ persist() {}, nativeEvent: { layout } });
    DeviceEventEmitter.emit(
      Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
      { endCoordinates: { screenX: 0, screenY: 315, width: 320, height: 253 } }
    );
  });
  expect(StyleSheet.flatten(frame().props.style).paddingBottom).toBe(253);
  for (const label of ['Mensaje', 'Enviar'])
    expect(frame().findAllByProps({ 'aria-label': label })).not.toEqual([]);
  expect(box()).toHaveStyle({ maxHeight: 132 });
});
