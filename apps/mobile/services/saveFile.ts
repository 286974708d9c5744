import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { savedFilesFolder } from './savedFiles';

/** Offers a text file to the teacher, through the system's share sheet. */
export async function saveFile(
  name: string,
  text: string,
  mimeType: string
): Promise<void> {
  const folder = savedFilesFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
