import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '@trayecto/domain/common/day';
import { IconButton } from '@/components/ui/IconButton';
import { OutlinedField, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';

interface DateFieldProps extends FieldProps {
  /** A day is `YYYY-MM-DD` and a time `HH:mm`. */
  mode?: 'date' | 'time';
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Makes the field optional: it shows a button that empties it. */
  onClear?: () => void;
  min?: Day;
}

export function DateField({
  mode = 'date',
  value,
  onChange,
  onClear,
  min,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OutlinedField {...field}>
      <MomentInput
        label={field.label}
        mode={mode}
        min={min}
        value={value ?? ''}
        onChange={next => (next === '' && onClear ? onClear() : onChange(next))}
      />
      {onClear && value ? (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear')}
          onPress={onClear}
        />
      ) : null}
    </OutlinedField>
  );
}
