import type { Conversation } from '@trayecto/domain/messages/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Scroller } from '@/components/ui/Scroller';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { useDraft } from '@/hooks/useUnsent';
import { saveDraft } from '@/services/unsent';
import { radius, space } from '@/theme/tokens';

const SUGGESTIONS = ['first', 'second', 'third'] as const;

/** An empty thread. A suggestion fills the box, to be changed or sent. */
export function Openers({
  conversation: { id, contextType, other },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation();
  const borderColor = usePalette().outline;
  // They step aside once there is a draft, which a tap would overwrite.
  const suggestions = useDraft(id).trim()
    ? []
    : SUGGESTIONS.map(key => t(`messages.suggestions.${contextType}.${key}`));
  return (
    <Scroller contentContainerStyle={styles.content}>
      <EmptyState
        icon="hand-wave-outline"
        title={t('messages.start', { name: other.name })}
        message={t('messages.startMessage')}
      />
      {suggestions.map(text => (
        <Touchable
          key={text}
          onPress={() => saveDraft(id, text)}
          style={[styles.suggestion, { borderColor }]}
        >
          <AppText variant="label" tone="accent">
            {text}
          </AppText>
        </Touchable>
      ))}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  suggestion: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
  },
});
