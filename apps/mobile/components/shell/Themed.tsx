import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { PaperProvider, useTheme } from 'react-native-paper';
import { usePalette, useThemeChoice } from '@/hooks/usePalette';
import { matchSystemControls } from '@/services/systemControls';
import { paperTheme } from '@/theme/paperTheme';

/** Hands the palette to Paper, to the navigator and to the system's own controls. */
export function Themed({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const stock = useTheme();
  const paper = useMemo(() => paperTheme(stock, palette), [stock, palette]);
  const navigation = useMemo(() => {
    const base = palette.isDark ? DarkTheme : DefaultTheme;
    const {
      background,
      text,
      surface: card,
      divider: border,
      accent: primary,
    } = palette;
    return {
      ...base,
      colors: { ...base.colors, background, text, card, border, primary },
    };
  }, [palette]);
  const { choice } = useThemeChoice();
  useEffect(() => matchSystemControls(choice), [choice]);

  return (
    <PaperProvider theme={paper}>
      <ThemeProvider value={navigation}>{children}</ThemeProvider>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
    </PaperProvider>
  );
}
