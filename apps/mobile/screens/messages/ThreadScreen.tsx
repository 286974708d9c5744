import type { Message } from '@trayecto/domain/messages/message';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadBody } from '@/components/messages/ThreadBody';
import { ThreadFooter } from '@/components/messages/ThreadFooter';
import { ThreadSkeleton } from '@/components/messages/ThreadSkeleton';
import { UnderSubject } from '@/components/messages/UnderSubject';
import { SafetySheet } from '@/components/moderation/SafetySheet';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/useConversations';
import { useThread } from '@/hooks/useThread';

export default function ThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const heading = useConversation(id);
  const thread = useThread(id);
  const [sheet, setSheet] = useState<{ message?: Message } | null>(null);
  const conversation = heading.data;
  const other = conversation?.other;
  const picked = sheet?.message;

  return (
    <Screen
      title={other?.name ?? t('messages.conversation')}
      scroll={false}
      actions={
        other?.uid && (
          <IconButton
            icon="dots-vertical"
            label={t('messages.options')}
            onPress={() => setSheet({})}
          />
        )
      }
      footer={conversation && <ThreadFooter conversation={conversation} />}
    >
      <QueryView query={heading} skeleton={<ThreadSkeleton />}>
        {shown => (
          <UnderSubject conversation={shown}>
            <QueryView query={thread} skeleton={<ThreadSkeleton />}>
              {loaded => (
                <ThreadBody
                  key={id}
                  conversation={shown}
                  thread={loaded}
                  onPick={message => setSheet({ message })}
                />
              )}
            </QueryView>
          </UnderSubject>
        )}
      </QueryView>
      {other?.uid && (
        <SafetySheet
          isOpen={sheet !== null}
          onClose={() => setSheet(null)}
          teacher={{ uid: other.uid, name: other.name }}
          target={picked && { targetType: 'message', targetId: picked.id }}
          isBlocked={conversation?.state === 'blocked_by_me'}
        >
          {picked ? (
            <Block tone="muted">
              <AppText variant="small" selectable>
                {picked.text}
              </AppText>
            </Block>
          ) : (
            <AppText variant="small" tone="muted">
              {t('messages.howToReport')}
            </AppText>
          )}
        </SafetySheet>
      )}
    </Screen>
  );
}
