import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { SPELLINGS } from '@/utils/typedMoment';
import { DayPicker } from './DayPicker';
import type { MomentInputProps } from './MomentInput';
import { Input } from './TextField';

// Not the browser's date input, which follows the browser's language.
export function MomentInput({
  label,
  mode,
  value,
  onChange,
  min,
}: MomentInputProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const [isPicking, setPicking] = useState(false);
  const { punctuate, read, write } = SPELLINGS[mode];
  return (
    <>
      <Input
        label={label}
        placeholder={t(`common.pattern.${mode}`)}
        inputMode="numeric"
        autoComplete="off"
        value={typed && read(typed) === value ? typed : write(value)}
        onChange={keys => {
          const text = punctuate(keys);
          setTyped(text);
          onChange(read(text));
        }}
        onBlur={() => setTyped(undefined)}
      />
      {mode === 'date' && (
        <IconButton
          icon="calendar"
          tone="muted"
          label={t('common.pickDay', { label })}
          onPress={() => setPicking(true)}
        />
      )}
      <Sheet
        title={t('common.chooseDay')}
        isOpen={isPicking}
        onClose={() => setPicking(false)}
      >
        <DayPicker
          value={value}
          min={min}
          onPick={day => {
            onChange(day);
            setPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
