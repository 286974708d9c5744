import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { storeSession } from '@/testing/launch';
import { saveFile } from './saveFile';
import { endSession, restoreSession } from './session';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('hands the written file to the share sheet', async () => {
  await saveFile('datos.json', '{"año":2027}', 'application/json');
  const [uri, options] = shareAsync.mock.calls[0];
  expect(await new File(uri).text()).toBe('{"año":2027}');
  expect(options.mimeType).toBe('application/json');
});

it('leaves no export on the phone after a sign-out', async () => {
  await saveFile('datos.json', '{}', 'application/json');
  const [uri] = shareAsync.mock.calls[0];
  expect(new File(uri).exists).toBe(true);
  await endSession();
  expect(new File(uri).exists).toBe(false);
});

it.each([
  ['the next launch', restoreSession],
  ['a sign-out', endSession],
])('wipes at %s a picked file that a killed app left', async (_when, act) => {
  await storeSession();
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, 'hoja.pdf');
  copy.create();
  await act();
  expect(copy.exists).toBe(false);
});
