import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Bulletin } from '@trayecto/domain/bulletins/bulletin';
import {
  loadReadMarks,
  saveReadMarks,
  withReadMarks,
} from '@/services/readMarks';
import { useProfile } from './useAccount';

const MARKS_KEY = ['read-marks'];

interface ReadMarks {
  isUnread: (item: Bulletin) => boolean;
  /** Does nothing until the marks have loaded, and is a new function then. */
  markRead: (ids: string[]) => void;
}

/** Kept on the device, so that reading offline counts too. */
export function useReadMarks(): ReadMarks {
  const { uid } = useProfile();
  const client = useQueryClient();
  const { data: marks, isSuccess } = useQuery({
    queryKey: MARKS_KEY,
    queryFn: () => loadReadMarks(uid),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const markRead = useCallback(
    (ids: string[]) => {
      if (!isSuccess) return;
      const next = withReadMarks(client.getQueryData(MARKS_KEY) ?? [], ids);
      client.setQueryData(MARKS_KEY, next);
      // A full disk only brings the mark back at the next start.
      saveReadMarks(uid, next).catch(() => {});
    },
    [client, isSuccess, uid]
  );
  return {
    isUnread: ({ id, status }) =>
      status === 'published' && isSuccess && !marks?.includes(id),
    markRead,
  };
}
