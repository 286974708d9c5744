import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';

/** A label over its value, for detail screens. Nothing is drawn for no value. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | null | undefined;
}): ReactElement | null {
  if (!value) return null;
  return (
    <Column>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </Column>
  );
}
