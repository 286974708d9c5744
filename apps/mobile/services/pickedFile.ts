import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** React Native uploads a file from its address, given in place of a blob. */
export function uploadable({ uri, name, mimeType }: DocumentPickerAsset): Blob {
  const type = mimeType ?? 'application/octet-stream';
  return { uri, name, type } as unknown as Blob;
}

/** Deletes the copy that the picker left in the app's cache. */
export function discardPicked({ uri }: DocumentPickerAsset): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
