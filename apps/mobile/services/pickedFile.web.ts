import type { DocumentPickerAsset } from 'expo-document-picker';

export function uploadable({ file }: DocumentPickerAsset): Blob {
  return file!;
}

export function discardPicked({ uri }: DocumentPickerAsset): void {
  URL.revokeObjectURL(uri);
}
