import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields/TextField';
import type { BoundField } from '@/hooks/useSchemaForm';

export function EmailField(field: BoundField<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
