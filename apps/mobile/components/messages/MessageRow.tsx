import type { Day } from '@trayecto/domain/common/day';
import type { Message } from '@trayecto/domain/messages/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/fields/FieldError';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import { useSender } from '@/hooks/useUnsent';
import { confirm } from '@/services/feedback';
import { dropOutgoing } from '@/services/outbox';
import type { Outgoing } from '@/services/unsent';
import { font, radius, space } from '@/theme/tokens';
import { formatThreadDay } from '@/utils/messageTime';
import type { ThreadRow } from '@/utils/threadRows';
import { Bubble } from './Bubble';

function DaySeparator({ day }: { day: Day }): ReactElement {
  return (
    <AppText
      variant="caption"
      tone="muted"
      role="heading"
      style={[styles.day, { backgroundColor: usePalette().surface }]}
    >
      {formatThreadDay(day, useToday())}
    </AppText>
  );
}

function Failure({ outgoing }: { outgoing: Outgoing }): ReactElement {
  const { t } = useTranslation();
  const { retry } = useSender(outgoing.conversationId);

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('messages.discardQuestion'),
      message: t('messages.discardMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isSure) dropOutgoing([outgoing.clientId]);
  }

  return (
    <View style={styles.failure}>
      <FieldError message={outgoing.refusal ?? t('messages.failed')} />
      <Row gap="xs" wrap style={styles.choices}>
        <Button kind="text" label={t('common.discard')} onPress={discard} />
        <Button
          kind="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => retry(outgoing)}
          needsNetwork
        />
      </Row>
    </View>
  );
}

interface MessageRowProps {
  row: ThreadRow;
  /** Offered on the other teacher's messages. */
  onPick?: (message: Message) => void;
}

export function MessageRow({ row, onPick }: MessageRowProps): ReactElement {
  const { message, outgoing, opensDay, isMine } = row;
  const canPick = onPick && message && !isMine;
  return (
    <View style={styles.row}>
      {opensDay && <DaySeparator day={opensDay} />}
      <Bubble row={row} onPress={canPick ? () => onPick(message) : undefined} />
      {outgoing?.status === 'failed' && <Failure outgoing={outgoing} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 3 },
  day: {
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.block,
    overflow: 'hidden',
    fontFamily: font.medium,
  },
  failure: { alignItems: 'flex-end', marginTop: space.xs },
  choices: { justifyContent: 'flex-end', marginRight: -space.md },
});
