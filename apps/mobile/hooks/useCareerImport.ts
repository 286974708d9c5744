import {
  getDocumentAsync,
  type DocumentPickerAsset,
} from 'expo-document-picker';
import { useEffect, useState } from 'react';
import type { ImportResult } from '@trayecto/domain/career/import';
import { errorMessage } from '@/services/apiError';
import { sendImport, type ImportRequest } from '@/services/careerImport';
import { discardPicked } from '@/services/pickedFile';
import { RECORDS_KEY } from './useCareer';
import { useWrite } from './useWrite';

export interface ImportDraft extends ImportRequest {
  preview: ImportResult;
}

export interface CareerImport {
  /** What has been read and awaits confirmation. */
  draft: ImportDraft | null;
  error: string | undefined;
  isReading: boolean;
  isSaving: boolean;
  pickFile(): Promise<void>;
  read(request: ImportRequest): Promise<void>;
  /** Null if it failed, which `error` then explains. */
  save(draft: ImportDraft): Promise<ImportResult | null>;
  discard(): void;
}

export function useCareerImport(): CareerImport {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [error, setError] = useState<string>();
  // Stays on after a success, while the screen is closing.
  const [isSaving, setSaving] = useState(false);
  const [file, setFile] = useState<DocumentPickerAsset>();
  const reading = useWrite((input: ImportRequest) => sendImport(input, true));
  const saving = useWrite(
    (input: ImportRequest) => sendImport(input, false),
    [RECORDS_KEY]
  );
  useEffect(() => file && (() => discardPicked(file)), [file]);

  function fail(failure: unknown): null {
    setError(errorMessage(failure));
    setSaving(false);
    return null;
  }

  async function read(request: ImportRequest): Promise<void> {
    setError(undefined);
    const preview = await reading.submit(request).catch(fail);
    if (preview) setDraft({ ...request, preview });
  }

  return {
    draft,
    error,
    isReading: reading.isPending,
    isSaving,
    read,
    async pickFile() {
      // Any type: phones disagree on what to call a CSV, and the server checks.
      const picked = (await getDocumentAsync().catch(fail))?.assets?.[0];
      if (!picked) return;
      setFile(picked);
      await read({ source: { file: picked } });
    },
    save(confirmed) {
      setError(undefined);
      setSaving(true);
      return saving.submit(confirmed).catch(fail);
    },
    discard() {
      setDraft(null);
      setError(undefined);
    },
  };
}
