import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/components/ui/Pills';
import { Sheet } from '@/components/ui/Sheet';
import { usePalette } from '@/hooks/usePalette';
import { space } from '@/theme/tokens';
import { fieldStyles, OutlinedField, type FieldProps } from './Field';
import { ValueButton } from './ValueButton';

export interface SelectFieldProps extends FieldProps {
  options: readonly Option<string>[];
  /** The empty string is "nothing chosen". */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** What "nothing chosen" is called, such as "Todas" in a filter. */
  emptyLabel?: string;
}

export function SelectField({
  options,
  value,
  onChange,
  emptyLabel,
  ...field
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isOpen, setOpen] = useState(false);
  const all = [
    { value: '', label: emptyLabel ?? t('common.choose') },
    ...options,
  ];
  const selected = value ?? '';
  // iOS draws a tall wheel, which belongs in a sheet; the others draw a drop-down.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      prompt={field.label}
      selectedValue={selected}
      onValueChange={next => next !== selected && onChange(next)}
      dropdownIconColor={palette.muted}
      itemStyle={[fieldStyles.text, { color: palette.text }]}
      style={
        !isWheel && [
          fieldStyles.control,
          fieldStyles.text,
          { color: palette.text, marginRight: space.sm },
        ]
      }
    >
      {all.map(option => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (!isWheel) return <OutlinedField {...field}>{picker}</OutlinedField>;

  return (
    <OutlinedField {...field}>
      <ValueButton
        label={field.label}
        text={all.find(option => option.value === selected)?.label ?? selected}
        icon="menu-down"
        onPress={() => setOpen(true)}
      />
      <Sheet title={field.label} isOpen={isOpen} onClose={() => setOpen(false)}>
        {picker}
        <Button label={t('common.done')} onPress={() => setOpen(false)} />
      </Sheet>
    </OutlinedField>
  );
}
