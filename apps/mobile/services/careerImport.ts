import type { DocumentPickerAsset } from 'expo-document-picker';
import { t } from 'i18next';
import {
  MAX_IMPORT_BYTES,
  type ImportResult,
  type PastedTable,
} from '@trayecto/domain/career/import';
import type { RecordType } from '@trayecto/domain/career/record';
import { request } from './api';
import { ApiError } from './apiError';
import { uploadable } from './pickedFile';

export const MAX_IMPORT_MB = MAX_IMPORT_BYTES / 1024 / 1024;

const UPLOAD_TIMEOUT_MS = 90_000;

export type ImportSource = { file: DocumentPickerAsset } | PastedTable;

export interface ImportRequest {
  source: ImportSource;
  /** One for each table, in place of the type that it was read as. */
  types?: RecordType[];
}

function formWith(file: DocumentPickerAsset): FormData {
  if ((file.size ?? 0) > MAX_IMPORT_BYTES)
    throw new ApiError(413, {
      code: 'TOO_LARGE',
      message: t('career.import.tooLarge', {
        name: file.name,
        size: MAX_IMPORT_MB,
      }),
    });
  const form = new FormData();
  form.append('file', uploadable(file));
  return form;
}

/** The server keeps no file, so the preview and the save each send it. */
export async function sendImport(
  { source, types }: ImportRequest,
  dryRun: boolean
): Promise<ImportResult> {
  return request({
    method: 'POST',
    url: '/service-records/import',
    params: { dryRun, types: types?.join(',') },
    data: 'file' in source ? formWith(source.file) : source,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
