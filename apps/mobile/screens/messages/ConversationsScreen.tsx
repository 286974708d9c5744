import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '@/components/messages/ConversationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useConversations } from '@/hooks/useConversations';

export default function ConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('messages.title')} kind="tab" scroll={false}>
      <PagedList
        query={useConversations()}
        keyOf={({ id }) => id}
        renderItem={item => <ConversationRow conversation={item} />}
        empty={
          <EmptyState
            icon="message-text-outline"
            title={t('messages.empty')}
            message={t('messages.emptyMessage')}
          >
            <Button
              label={t('messages.findSwaps')}
              onPress={() => router.navigate('/swaps')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
