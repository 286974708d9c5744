import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { tint, type Palette } from './palette';
import { font } from './tokens';

// Each weight is a font file of its own, so none is synthesised.
const face = (fontFamily: string) =>
  ({ fontFamily, fontWeight: '400' }) as const;

const fonts: MD3Theme['fonts'] = {
  ...configureFonts({ config: face(font.regular) }),
  labelLarge: { ...MD3LightTheme.fonts.labelLarge, ...face(font.medium) },
};

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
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
