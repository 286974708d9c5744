import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckField } from '@/components/fields/CheckField';
import { useLegalText } from '@/hooks/useLegalText';
import type { BoundField } from '@/hooks/useSchemaForm';

/** The tick, whose value is the version accepted: a new version unticks it. */
export function AcceptanceField({
  value,
  onChange,
  error,
}: BoundField<string>): ReactElement {
  const { t } = useTranslation();
  const { version } = useLegalText();
  return (
    <CheckField
      label={t('legal.acceptance')}
      value={value === version}
      onChange={isTicked => onChange(isTicked ? version : '')}
      error={error && t('legal.acceptanceRequired')}
    />
  );
}
