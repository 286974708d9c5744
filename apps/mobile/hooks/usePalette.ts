import AsyncStorage from '@react-native-async-storage/async-storage';
import { useColorScheme } from 'react-native';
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

export function usePalette(): Palette {
  const system = useColorScheme();
  const choice = useThemeChoice(state => state.choice);
  return (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
}
