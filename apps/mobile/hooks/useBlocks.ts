import type { BlockedTeacher } from '@trayecto/domain/moderation/block';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/api';
import { confirm, toast } from '@/services/feedback';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useWrite } from './useWrite';

export type NamedTeacher = Pick<BlockedTeacher, 'uid' | 'name'>;

/** A block changes offers, routes and conversations alike. */
const EVERY_QUERY = [[]];

export function useBlockedTeachers(): PagedQuery<BlockedTeacher> {
  return usePagedQuery({ key: ['blocks'], url: '/blocks' });
}

interface Blocking {
  /** Asks first. */
  block: (onBlocked?: () => void) => Promise<void>;
  unblock: () => void;
  isPending: boolean;
}

export function useBlocking({ uid, name }: NamedTeacher): Blocking {
  const { t } = useTranslation();
  const add = useWrite(() => api.post('/blocks', { uid }), EVERY_QUERY);
  const remove = useWrite(() => api.delete(`/blocks/${uid}`), EVERY_QUERY);
  return {
    async block(onBlocked) {
      const isSure = await confirm({
        title: t('moderation.blockQuestion', { name }),
        message: t('moderation.blockEffect'),
        confirmLabel: t('moderation.block'),
        destructive: true,
      });
      if (isSure)
        add.run(undefined, () => {
          toast(t('moderation.blocked', { name }));
          onBlocked?.();
        });
    },
    unblock: () =>
      remove.run(undefined, () => toast(t('moderation.unblocked', { name }))),
    isPending: add.isPending || remove.isPending,
  };
}
