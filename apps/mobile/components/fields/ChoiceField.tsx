import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Layout';
import { Pill, Pills, type Option } from '@/components/ui/Pills';
import { Field, type FieldProps } from './Field';

interface ChoiceProps<Value, Chosen> extends FieldProps {
  options: readonly Option<Value>[];
  value: Chosen | undefined;
  onChange: (value: Chosen) => void;
}

/** One of a few options, all in view. For a long list, see `SelectField`. */
export function ChoiceField<Value>({
  hint,
  error,
  ...pills
}: ChoiceProps<Value, Value>): ReactElement {
  return (
    <Field label={pills.label} hint={hint} error={error}>
      <Pills wrap {...pills} />
    </Field>
  );
}

export function MultiChoiceField<Value>({
  options,
  value = [],
  onChange,
  ...field
}: ChoiceProps<Value, Value[]>): ReactElement {
  const toggle = (option: Value): void =>
    onChange(
      value.includes(option)
        ? value.filter(each => each !== option)
        : [...value, option]
    );
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map(option => (
          <Pill
            key={option.label}
            role="checkbox"
            label={option.label}
            isOn={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
