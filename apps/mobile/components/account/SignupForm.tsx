import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { signupSchema } from '@trayecto/domain/accounts/auth';
import { FieldError } from '@/components/fields/FieldError';
import { AcceptanceField } from '@/components/legal/AcceptanceField';
import { Button } from '@/components/ui/Button';
import { useSignIn } from '@/hooks/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { EmailField } from './EmailField';
import { GoogleButton } from './GoogleButton';
import { NewPasswordField } from './NewPasswordField';

export function SignupForm(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(signupSchema, {
    email: '',
    password: '',
    disclaimerVersion: '',
  });
  const signup = useSignIn('signup');
  return (
    <>
      <EmailField {...form.field('email')} />
      <NewPasswordField {...form.field('password')} />
      <AcceptanceField {...form.field('disclaimerVersion')} />
      <FieldError message={form.error} />
      <Button
        label={t('account.signup')}
        onPress={form.handle(signup.submit)}
        loading={form.isSubmitting}
        needsNetwork
      />
      <GoogleButton disclaimerVersion={form.values.disclaimerVersion} />
    </>
  );
}
