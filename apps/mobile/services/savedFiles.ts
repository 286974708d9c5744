import { Directory, Paths } from 'expo-file-system';

/** Holds exports while the share sheet reads them, which may outlast the sheet. */
export const savedFilesFolder = (): Directory =>
  new Directory(Paths.cache, 'exports');

/** Deletes exports, and the picker's copies of files that were being imported when the app died. */
export async function discardSavedFiles(): Promise<void> {
  const picked = new Directory(Paths.cache, 'DocumentPicker');
  for (const folder of [savedFilesFolder(), picked])
    if (folder.exists) folder.delete();
}
