import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DARK, LIGHT, type Palette } from '@/theme/palette';

export type ThemeChoice = 'system' | 'light' | 'dark';

export const useThemeChoice = create<{ choice: ThemeChoice }>()(
  persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
    name: 'trayecto.theme',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

// One listener for the whole app: `useColorScheme` adds one for each text drawn.
const useSystemScheme = create(() => Appearance.getColorScheme());
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemScheme.setState(colorScheme, true)
);

export function usePalette(): Palette {
  const system = useSystemScheme();
  const choice = useThemeChoice(state => state.choice);
  return (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
}
