/** Colours that carry meaning. Each reads as text on every ground, tints included. */
export type Tone =
  'accent' | 'info' | 'success' | 'warning' | 'danger' | 'muted';

export interface Palette extends Record<Tone, string> {
  isDark: boolean;
  primary: string;
  onPrimary: string;
  background: string;
  surface: string;
  raised: string;
  text: string;
  outline: string;
  divider: string;
  backdrop: string;
}

export const DARK: Palette = {
  isDark: true,
  primary: '#4caf50',
  onPrimary: '#000000',
  background: '#0a0a0a',
  surface: '#1a1a1a',
  raised: '#2a2a2a',
  text: '#ffffff',
  outline: '#8a8a8a',
  divider: '#333333',
  backdrop: '#000000b3',
  accent: '#66bb6a',
  info: '#d1b3ff',
  success: '#66bb6a',
  warning: '#ffb74d',
  danger: '#ff8a80',
  muted: '#b3b3b3',
};

export const LIGHT: Palette = {
  isDark: false,
  primary: '#1976d2',
  onPrimary: '#ffffff',
  background: '#ffffff',
  surface: '#f5f5f5',
  raised: '#e8e8e8',
  text: '#111111',
  outline: '#7a7a7a',
  divider: '#e0e0e0',
  backdrop: '#00000066',
  // A shade darker than `primary`, which falls short of 4.5:1 on the surface.
  accent: '#125bb0',
  info: '#6a35b5',
  success: '#22682a',
  warning: '#8a4b00',
  danger: '#b3261e',
  muted: '#616161',
};

/** A colour at 10%, the ground of inner blocks and badges. */
export const tint = (color: string): string => `${color}1a`;
