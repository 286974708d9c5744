import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordResetSchema } from '@trayecto/domain/accounts/auth';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useResetPassword } from '@/hooks/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';

const schema = passwordResetSchema.pick({ newPassword: true });

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  // The token travels in the link's fragment, which no server or proxy logs.
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const token = new URLSearchParams(fragment).get('token') ?? '';
  const form = useSchemaForm(schema, { newPassword: '' });
  const reset = useResetPassword();
  return (
    <FormScreen
      title={t('account.recover')}
      form={form}
      onSubmit={form.handle(async input => {
        await reset.submit({ ...input, token });
        toast(t('account.passwordChanged'));
        router.replace('/');
      })}
    >
      <NewPasswordField {...form.field('newPassword')} />
    </FormScreen>
  );
}
