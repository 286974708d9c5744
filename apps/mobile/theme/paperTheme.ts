import { configureFonts } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper/lib/typescript/types';
import { tint, type Palette } from './palette';
import { font } from './tokens';

// Each weight is a font file of its own, so none is synthesised.
const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: '400' }) as const;

const regular = configureFonts({ config: face(font.regular) });
const fonts = {
  ...regular,
  labelLarge: { ...regular.labelLarge, ...face(font.medium) },
};

/** `base` is passed in because importing Paper's themes bundles the whole library. */
export function paperTheme(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    dark: palette.isDark,
    fonts,
    colors: {
      ...base.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primary,
      onPrimaryContainer: palette.onPrimary,
      secondaryContainer: tint(palette.accent),
      onSecondaryContainer: palette.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: palette.danger,
      backdrop: palette.backdrop,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: palette.background,
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.raised,
        level5: palette.raised,
      },
    },
  };
}
