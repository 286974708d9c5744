import { act, fireEvent, screen } from '@testing-library/react-native';
import { useSession } from '@/services/session';
import { ACCOUNT } from '@/testing/account';
import { launchApp, storeSession } from '@/testing/launch';
import { answerRequests } from '@/testing/requests';

const BANNER = 'Sin conexión. Los datos pueden estar desactualizados.';

const holidays = ({ params: { year } }) => ({
  hasOfficialTable: true,
  items: [
    {
      id: year,
      date: `${year}-12-31`,
      name: 'Fiesta guardada',
      scope: 'national',
    },
  ],
});

function unreachable() {
  throw new Error('no network');
}

it('starts offline a week later with its content and the banner, then recovers', async () => {
  const online = { 'GET /account': ACCOUNT, 'GET /holidays': holidays };
  answerRequests(online);
  await storeSession();
  launchApp();
  await screen.findByText('Fiesta guardada');
  await act(() => jest.advanceTimersByTimeAsync(3000));
  screen.unmount();

  useSession.setState(useSession.getInitialState());
  answerRequests({
    'GET /account': unreachable,
    'GET /holidays': unreachable,
    'GET /health': unreachable,
  });
  const aWeekLater = Date.now() + 7 * 86_400_000;
  launchApp();
  jest.setSystemTime(aWeekLater);
  await screen.findByText('Fiesta guardada');
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Próximo festivo'));
  expect(await screen.findByText(/^Puentes de/)).toBeOnTheScreen();

  answerRequests(online);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.queryByText(BANNER)).toBeNull();
});
