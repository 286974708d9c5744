import type { Conversation } from '@trayecto/domain/messages/conversation';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, layout } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/hooks/usePalette';
import { tint } from '@/theme/palette';
import { MAX_TEXT_SCALE, space } from '@/theme/tokens';
import { SUBJECTS } from './subjects';

/** What the conversation is about, and whether that has ended. */
export function SubjectBar({
  conversation: { subject, contextType },
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (!subject) return null;
  const { icon, path } = SUBJECTS[contextType];
  const { title, hasEnded, linkId } = subject;
  const tone = hasEnded ? 'warning' : 'accent';
  return (
    <Touchable
      onPress={
        linkId ? () => router.navigate(`${path}/${linkId}` as Href) : undefined
      }
      style={[layout.row, styles.bar, { backgroundColor: tint(palette[tone]) }]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Column fill>
        <AppText
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
        >
          {title}
        </AppText>
        {hasEnded && (
          <AppText
            variant="caption"
            tone={tone}
            maxFontSizeMultiplier={MAX_TEXT_SCALE.pinned}
          >
            {t(`messages.ended.${contextType}`)}
          </AppText>
        )}
      </Column>
      {linkId && <Icon name="chevron-right" size={20} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: 6 },
});
