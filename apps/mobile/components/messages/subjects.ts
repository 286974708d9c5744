import type { ContextType } from '@trayecto/domain/messages/conversation';
import type { IconName } from '@/components/ui/Icon';

/** Each kind of subject's icon, and the folder of the screens that show one. */
export const SUBJECTS = {
  swap: { icon: 'swap-horizontal', path: '/swaps' },
  route: { icon: 'car-outline', path: '/rides' },
} as const satisfies Record<ContextType, { icon: IconName; path: string }>;
