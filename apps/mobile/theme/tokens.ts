export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { hero: 20, card: 16, block: 12, control: 8 } as const;

export const font = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

/** How far the phone's text size is followed. */
export const MAX_TEXT_SCALE = {
  regular: 2,
  /** Titles, figures and dialogs, which must still fit. */
  large: 1.5,
  /** What never scrolls away, and would leave no room for the rest. */
  pinned: 1.3,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The widest that the single column gets on a tablet or a desktop. */
export const COLUMN_WIDTH = 640;
