import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { Tone } from '@/theme/palette';
import { font, MAX_TEXT_SCALE } from '@/theme/tokens';

const variants = StyleSheet.create({
  figure: { fontFamily: font.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: font.bold, fontSize: 22, lineHeight: 28 },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: font.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
});

const LARGE = ['figure', 'headline', 'title'];

/** The most that text inside may be enlarged. */
export const TextScaleLimit = createContext<number>(MAX_TEXT_SCALE.regular);

export type TextTone = Tone | 'text' | 'onPrimary';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  center?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  center,
  style,
  ...props
}: AppTextProps): ReactElement {
  const color = usePalette()[tone];
  const limit = use(TextScaleLimit);
  return (
    <Text
      maxFontSizeMultiplier={
        LARGE.includes(variant) ? Math.min(limit, MAX_TEXT_SCALE.large) : limit
      }
      style={[variants[variant], { color }, center && styles.center, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
