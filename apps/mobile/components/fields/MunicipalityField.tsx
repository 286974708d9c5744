import { useState, type ReactElement } from 'react';
import type { FieldProps } from './Field';
import { PlaceField } from './PlaceField';

interface MunicipalityFieldProps extends FieldProps {
  /**
   * The INE code; null when the field is empty. Text that was typed but not
   * picked is the empty string, which no schema accepts.
   */
  value: string | null | undefined;
  onChange: (code: string | null) => void;
  /** The name of a code that was set from outside. */
  name: string | null | undefined;
  province?: string;
}

/** A place field that must end in a municipality picked from the list. */
export function MunicipalityField({
  value,
  onChange,
  name,
  ...field
}: MunicipalityFieldProps): ReactElement {
  const [own, setOwn] = useState<{ code: string | null; text: string }>();
  return (
    <PlaceField
      {...field}
      kind="municipality"
      value={own && own.code === value ? own.text : name}
      onChange={(text, place) => {
        const code = place?.code ?? (text.trim() ? '' : null);
        setOwn({ code, text });
        onChange(code);
      }}
    />
  );
}
