import type { Conversation } from '@trayecto/domain/messages/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Column, layout, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useShowConversation } from '@/hooks/useConversations';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/tokens';
import { formatLastActivity } from '@/utils/messageTime';
import { Preview } from './Preview';
import { SUBJECTS } from './subjects';
import { UnreadCount } from './UnreadCount';

const AVATAR = 48;

export function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const { raised } = usePalette();
  const today = useToday();
  const show = useShowConversation();
  const { other, subject, contextType, unreadCount } = conversation;
  return (
    <Touchable
      onPress={() => show(conversation)}
      style={[layout.row, styles.row]}
    >
      {other.uid ? (
        <Avatar name={other.name} size={AVATAR} />
      ) : (
        <View style={[styles.nobody, { backgroundColor: raised }]}>
          <Icon name="account-off-outline" tone="muted" />
        </View>
      )}
      <Column fill>
        <Row>
          <AppText variant="strong" numberOfLines={1} style={layout.fill}>
            {other.name}
          </AppText>
          <AppText variant="caption" tone={unreadCount ? 'accent' : 'muted'}>
            {formatLastActivity(conversation.lastMessageAt, today)}
          </AppText>
        </Row>
        <Row gap="xs">
          <Icon name={SUBJECTS[contextType].icon} size={14} tone="muted" />
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={1}
            style={layout.fill}
          >
            {subject?.hasEnded
              ? t(`messages.ended.${contextType}`)
              : (subject?.title ?? t(`messages.subject.${contextType}`))}
          </AppText>
        </Row>
        <Row style={styles.last}>
          <Preview conversation={conversation} />
          {unreadCount > 0 && <UnreadCount count={unreadCount} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.xs },
  nobody: {
    width: AVATAR,
    height: AVATAR,
    borderRadius: AVATAR / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  last: { marginTop: 2 },
});
