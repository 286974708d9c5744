import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH } from '@trayecto/domain/accounts/auth';
import { PasswordField } from '@/components/fields/TextField';
import type { BoundField } from '@/hooks/useSchemaForm';

export function NewPasswordField(field: BoundField<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.newPassword')}
      hint={t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      {...field}
    />
  );
}
