import { Appearance } from 'react-native';

/** Makes pickers, keyboards and scroll bars follow the chosen theme. */
export function matchSystemControls(choice: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
