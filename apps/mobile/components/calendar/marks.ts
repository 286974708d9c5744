import type { HolidayScope } from '@trayecto/domain/calendar/holiday';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/palette';

export type MarkName = HolidayScope | 'elsewhere';

/** Each has a shape of its own, since colour never carries a meaning alone. */
export const MARKS: Record<MarkName, { tone: Tone; icon: IconName }> = {
  national: { tone: 'danger', icon: 'flag' },
  regional: { tone: 'info', icon: 'star' },
  local: { tone: 'success', icon: 'map-marker' },
  elsewhere: { tone: 'muted', icon: 'circle-medium' },
};
