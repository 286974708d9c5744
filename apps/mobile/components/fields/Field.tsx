import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { useShowFault } from '@/components/ui/Scroller';
import { usePalette } from '@/hooks/usePalette';
import { font, radius, space } from '@/theme/tokens';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label over a control, and under it the error or else the hint. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column ref={useShowFault(Boolean(error))} gap="xs">
      <AppText variant="label" tone={error ? 'danger' : 'muted'}>
        {label}
      </AppText>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** A field whose control sits in an outline, like a text field's. */
export function OutlinedField({
  children,
  ...field
}: FieldProps & { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const borderColor = field.error ? palette.danger : palette.outline;
  return (
    <Field {...field}>
      <Row gap="xs" style={[fieldStyles.outline, { borderColor }]}>
        {children}
      </Row>
    </Field>
  );
}

export const FIELD_HEIGHT = 48;

export const fieldStyles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: radius.control },
  control: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: space.md,
    borderWidth: 0,
    borderRadius: radius.control,
    backgroundColor: 'transparent',
    ...Platform.select({ web: { textOverflow: 'ellipsis' } as object }),
  },
  text: { fontFamily: font.regular, fontSize: 16 },
});
