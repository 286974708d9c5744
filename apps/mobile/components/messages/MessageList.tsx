import type { Message } from '@trayecto/domain/messages/message';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/Layout';
import { usePalette } from '@/hooks/usePalette';
import type { OlderMessages } from '@/hooks/useThread';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import type { ThreadRow } from '@/utils/threadRows';
import { MessageRow } from './MessageRow';

/** Within this distance of the end, the list follows new messages. */
const NEAR_END = 120;

// The web takes any scroll for a drag, and would drop the focus on each message.
const DISMISS = Platform.select({ ios: 'on-drag' as const });

interface MessageListProps {
  rows: ThreadRow[];
  older: OlderMessages;
  onPick?: (message: Message) => void;
}

/** Inverted, so that the newest message stays in view as the keyboard opens. */
export function MessageList({
  rows,
  older,
  onPick,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { surface, outline } = usePalette();
  const list = useRef<FlatList<ThreadRow>>(null);
  const [newest] = rows;
  /** The newest message when the teacher scrolled away; null while at the end. */
  const [leftAt, setLeftAt] = useState<string | null>(null);
  const toEnd = (): void => list.current?.scrollToOffset({ offset: 0 });

  const justSent = newest?.outgoing?.status === 'sending' ? newest.key : null;
  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSent]);

  return (
    <View style={layout.fill}>
      <FlatList
        ref={list}
        inverted
        testID="messages"
        tabIndex={0}
        data={rows}
        renderItem={({ item }) => <MessageRow row={item} onPick={onPick} />}
        initialNumToRender={20}
        onEndReached={older.load}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => {
          const isAway = nativeEvent.contentOffset.y > NEAR_END;
          setLeftAt(key => (isAway ? (key ?? newest?.key ?? null) : null));
        }}
        scrollEventThrottle={100}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: NEAR_END,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={DISMISS}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          older.exist ? (
            <Button
              kind="text"
              label={t('messages.older')}
              onPress={older.load}
              loading={older.isLoading}
              needsNetwork
            />
          ) : null
        }
      />
      {leftAt !== null && (
        <View
          style={[
            styles.toEnd,
            { backgroundColor: surface, borderColor: outline },
          ]}
        >
          {leftAt === newest?.key || newest?.isMine ? (
            <IconButton
              icon="chevron-double-down"
              label={t('messages.toNewest')}
              onPress={toEnd}
            />
          ) : (
            <Button
              icon="chevron-double-down"
              label={t('messages.newBelow')}
              onPress={toEnd}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
  toEnd: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    borderRadius: TOUCH_TARGET,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
