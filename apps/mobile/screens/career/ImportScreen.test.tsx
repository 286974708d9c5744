import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCareer, noAnswer } from '@/testing/career';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const IMPORT = 'POST /service-records/import';
const PREVIEW = {
  records: [
    {
      type: 'service_period',
      schoolName: 'IES Zaidín',
      startDate: '2024-09-01',
      endDate: '2024-09-10',
      outcome: 'added',
      table: 0,
    },
  ],
  added: 1,
  updated: 0,
  skipped: 0,
  tables: [{ type: 'service_period', count: 1 }],
};

async function pick(size = 2000) {
  const copy = new File(Paths.cache, 'hoja.pdf');
  copy.create({ overwrite: true });
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [
      { uri: copy.uri, name: 'hoja.pdf', mimeType: 'application/pdf', size },
    ],
  });
  fireEvent.press(await screen.findByText('Elegir un archivo'));
  return copy;
}

it('uploads the picked file to preview it, again to save it, and drops its copy', async () => {
  const calls = await launchCareer('/career/import', { [IMPORT]: PREVIEW });
  const copy = await pick();
  fireEvent.press(await screen.findByText('Guardar 1 registro'));
  await screen.findByText('1 registro guardado');

  expect(calls(IMPORT).map(call => call.params.dryRun)).toEqual([true, false]);
  for (const { body } of calls(IMPORT))
    expect(body.getParts()).toMatchObject([
      { fieldName: 'file', uri: copy.uri, type: 'application/pdf' },
    ]);
  await waitFor(() => expect(copy.exists).toBe(false));
});

it('keeps the preview and the file when saving fails', async () => {
  await launchCareer('/career/import', {
    [IMPORT]: ({ params }) => (params.dryRun ? PREVIEW : noAnswer()),
  });
  const copy = await pick();
  fireEvent.press(await screen.findByText('Guardar 1 registro'));

  await screen.findByText(/Vuelve a intentarlo en un momento/);
  expect(screen.getByText('hoja.pdf')).toBeOnTheScreen();
  expect(copy.exists).toBe(true);
});

it('sends nothing for a cancelled picker or a file that is too large', async () => {
  const calls = await launchCareer('/career/import');
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  fireEvent.press(await screen.findByText('Elegir un archivo'));
  await pick(6 * 1024 * 1024);

  await screen.findByText('«hoja.pdf» ocupa más de 5 MB.');
  expect(calls(IMPORT)).toEqual([]);
});
