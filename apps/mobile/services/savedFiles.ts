import { Directory, Paths } from 'expo-file-system';

/** Holds exports while the share sheet reads them, which may outlast the sheet. */
export const savedFilesFolder = (): Directory =>
  new Directory(Paths.cache, 'exports');

export async function discardSavedFiles(): Promise<void> {
  const folder = savedFilesFolder();
  if (folder.exists) folder.delete();
}
