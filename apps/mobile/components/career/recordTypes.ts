import { t } from 'i18next';
import {
  recordTypeSchema,
  type RecordType,
} from '@trayecto/domain/career/record';
import type { IconName } from '@/components/ui/Icon';
import type { Option } from '@/components/ui/Pills';
import type { Tone } from '@/theme/palette';

export const TYPE_LOOK: Record<RecordType, { icon: IconName; tone: Tone }> = {
  service_period: { icon: 'calendar-check', tone: 'accent' },
  post: { icon: 'school', tone: 'info' },
  assignment: { icon: 'file-sign', tone: 'info' },
  termination: { icon: 'flag-checkered', tone: 'muted' },
};

export function typeOptions(names: 'type' | 'types'): Option<RecordType>[] {
  return recordTypeSchema.options.map(value => ({
    value,
    label: t(`career.${names}.${value}`),
  }));
}
