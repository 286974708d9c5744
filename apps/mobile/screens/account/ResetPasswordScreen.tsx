import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passwordResetSchema } from '@trayecto/domain/accounts/auth';
import { NewPasswordField } from '@/components/account/NewPasswordField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useAuthOptions, useResetPassword } from '@/hooks/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goHome } from '@/utils/navigation';

const schema = passwordResetSchema.pick({ newPassword: true });

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  // The token travels in the link's fragment, which no server or proxy logs.
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const token = new URLSearchParams(fragment).get('token') ?? '';
  const form = useSchemaForm(schema, { newPassword: '' });
  const canAskAgain = useAuthOptions()?.passwordReset;
  const reset = useResetPassword();
  return (
    <FormScreen
      title={t('account.recover')}
      form={form}
      onSubmit={form.handle(async input => {
        await reset.submit({ ...input, token });
        toast(t('account.passwordChanged'));
        goHome();
      })}
    >
      <AppText tone="muted">{t('account.resetIntro')}</AppText>
      <NewPasswordField {...form.field('newPassword')} />
      {form.error && canAskAgain && (
        <Button
          kind="outlined"
          label={t('account.newLink')}
          onPress={() => router.push('/forgot-password')}
        />
      )}
    </FormScreen>
  );
}
