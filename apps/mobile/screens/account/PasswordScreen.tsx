import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordChangeSchema } from '@trayecto/domain/accounts/auth';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { PasswordField } from '@/components/fields/TextField';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { useChangePassword } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';

export default function PasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const change = useChangePassword();
  return (
    <FormScreen
      title={t('account.changePassword')}
      form={form}
      onSubmit={form.handle(async input => {
        await change.submit(input);
        toast(t('account.passwordChanged'));
        goBack();
      })}
    >
      <AppText tone="muted">{t('account.changePasswordIntro')}</AppText>
      <PasswordField
        label={t('account.currentPassword')}
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <NewPasswordField {...form.field('newPassword')} />
    </FormScreen>
  );
}
