import type { Conversation } from '@trayecto/domain/messages/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/Layout';
import { useDraft, useOutbox } from '@/hooks/useUnsent';

/** One line on a conversation: what failed, else what is unread, a draft or the last message. */
export function Preview({
  conversation: { id, lastMessage, unreadCount, state },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(id).trim();
  const hasFailure = useOutbox(id).some(({ status }) => status === 'failed');
  const line = { numberOfLines: 1, style: layout.fill };

  if (hasFailure)
    return (
      <AppText variant="small" tone="danger" {...line}>
        {t('messages.failed')}
      </AppText>
    );
  if (draft && unreadCount === 0 && state === 'open')
    return (
      <AppText variant="small" tone="muted" {...line}>
        <AppText variant="label" tone="accent">
          {t('messages.draft')}
        </AppText>
        {draft}
      </AppText>
    );
  return (
    <AppText
      variant={unreadCount ? 'label' : 'small'}
      tone={unreadCount ? 'text' : 'muted'}
      {...line}
    >
      {lastMessage?.isMine && t('messages.you')}
      {lastMessage?.text.replace(/\s+/g, ' ') ?? t('messages.noMessages')}
    </AppText>
  );
}
