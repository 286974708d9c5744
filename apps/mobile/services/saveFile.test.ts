import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { saveFile } from './saveFile';
import { endSession } from './session';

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
