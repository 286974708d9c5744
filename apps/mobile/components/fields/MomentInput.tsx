import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { Day } from '@trayecto/domain/common/day';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePalette } from '@/hooks/usePalette';
import { useToday } from '@/hooks/useToday';
import { dateOfDay, dayOfDate, formatDay } from '@/utils/format';
import { ValueButton } from './ValueButton';

export interface MomentInputProps {
  label: string;
  mode: 'date' | 'time';
  /** Empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  min?: Day;
}

// The pickers work in the phone's zone, so dates go in and come out as the
// phone's wall clock and never pass through UTC.
const MODES = {
  date: {
    toDate: dateOfDay,
    fromDate: dayOfDate,
    show: formatDay,
    icon: 'calendar',
  },
  time: {
    toDate: (time: string): Date =>
      new Date(2000, 0, 1, +time.slice(0, 2), +time.slice(3)),
    fromDate: (date: Date): string => format(date, 'HH:mm'),
    show: (time: string): string => time,
    icon: 'clock-outline',
  },
} as const;

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  min,
}: MomentInputProps): ReactElement {
  const { t } = useTranslation();
  const { isDark } = usePalette();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const { toDate, fromDate, show, icon } = MODES[mode];
  const shown = value || (mode === 'date' ? today : '08:00');
  const picker = {
    mode,
    value: toDate(shown),
    minimumDate: min ? dateOfDay(min) : undefined,
    onValueChange: (_event: unknown, date: Date): void =>
      onChange(fromDate(date)),
  };

  return (
    <>
      <ValueButton
        label={label}
        text={value ? show(value) : t('common.choose')}
        icon={icon}
        onPress={() =>
          Platform.OS === 'android'
            ? DateTimePickerAndroid.open({
                ...picker,
                is24Hour: true,
                firstDayOfWeek: 2,
              })
            : setOpen(true)
        }
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setOpen(false)}>
        <DateTimePicker
          {...picker}
          display="spinner"
          locale="es-ES"
          themeVariant={isDark ? 'dark' : 'light'}
        />
        <Button
          label={t('common.done')}
          onPress={() => {
            onChange(shown);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
