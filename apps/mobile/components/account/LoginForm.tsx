import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { loginSchema } from '@trayecto/domain/accounts/auth';
import { FieldError } from '@/components/fields/FieldError';
import { PasswordField } from '@/components/fields/TextField';
import { Button } from '@/components/ui/Button';
import { useAuthOptions, useSignIn } from '@/hooks/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { EmailField } from './EmailField';
import { GoogleButton } from './GoogleButton';

export function LoginForm({
  onNewToGoogle,
}: {
  onNewToGoogle: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(loginSchema, { email: '', password: '' });
  const submit = form.handle(useSignIn('login').submit);
  return (
    <>
      <EmailField {...form.field('email')} />
      <PasswordField
        label={t('account.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <FieldError message={form.error} />
      <Button
        label={t('account.login')}
        onPress={submit}
        loading={form.isSubmitting}
        needsNetwork
      />
      <GoogleButton onAcceptanceNeeded={onNewToGoogle} />
      {useAuthOptions()?.passwordReset && (
        <Button
          kind="text"
          label={t('account.forgot')}
          onPress={() => router.push('/forgot-password')}
        />
      )}
    </>
  );
}
