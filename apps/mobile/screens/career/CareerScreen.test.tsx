import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { launchCareer, serviceRecord } from '@/testing/career';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HISTORY = {
  'GET /service-records/all': {
    items: [
      serviceRecord('2024-09-05', '2024-09-15'),
      serviceRecord('2024-09-01', '2024-09-10'),
    ],
  },
};

it('shows the total and a record’s own dates, far from Madrid', async () => {
  await launchCareer('/career', HISTORY);
  fireEvent.press(await screen.findByText('1 sep 2024 – 10 sep 2024'));
  expect(await screen.findByText('Añadir una nota')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Volver'));
  expect(await screen.findByText('≈ 15 días')).toBeOnTheScreen();
});

it('draws the chart, with its figures in words', async () => {
  await launchCareer('/career/time', HISTORY);
  fireEvent(await screen.findByTestId('career-chart'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  expect(screen.getByLabelText('2024/25: 15 días')).toBeOnTheScreen();
});

it.each([
  ['dropped', ''],
  ['kept', '\ufeff'],
])(
  'shares a CSV with one byte-order mark when decoding %s it',
  async (_, mark) => {
    await launchCareer('/career', {
      ...HISTORY,
      'GET /service-records/export': `${mark}Centro;Desde`,
    });
    const write = jest.spyOn(File.prototype, 'write');
    fireEvent.press(await screen.findByLabelText('Exportar a CSV'));

    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    expect(write).toHaveBeenCalledWith('\ufeffCentro;Desde');
  }
);
