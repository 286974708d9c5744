import type { ReactElement } from 'react';
import { AppText, type TextTone } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';

interface LedgerLineProps {
  label: string;
  hint?: string;
  value: string;
  tone?: TextTone;
  isResult?: boolean;
}

/** A label and its amount, which a screen reader says together. */
export function LedgerLine({
  label,
  hint,
  value,
  tone,
  isResult,
}: LedgerLineProps): ReactElement {
  return (
    <Row gap="md" accessible>
      <Column fill>
        <AppText variant={isResult ? 'title' : 'body'}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <AppText variant={isResult ? 'title' : 'strong'} tone={tone}>
        {value}
      </AppText>
    </Row>
  );
}
