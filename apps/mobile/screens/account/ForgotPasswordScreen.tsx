import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { emailOnlySchema } from '@trayecto/domain/accounts/auth';
import { EmailField } from '@/components/account/EmailField';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { FormScreen } from '@/components/ui/FormScreen';
import { useRequestReset } from '@/hooks/useAuth';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export default function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(emailOnlySchema, { email: '' });
  const request = useRequestReset();
  const [sentTo, setSentTo] = useState<string>();
  return (
    <FormScreen
      title={t('account.recover')}
      form={form}
      submitLabel={t('account.sendLink')}
      onSubmit={form.handle(async input => {
        await request.submit(input);
        setSentTo(input.email);
      })}
    >
      <AppText tone="muted">{t('account.recoverIntro')}</AppText>
      <EmailField {...form.field('email')} />
      {sentTo && (
        <Block
          tone="success"
          icon="email-outline"
          title={t('account.checkMail')}
        >
          {t('account.linkSent', { email: sentTo })}
        </Block>
      )}
    </FormScreen>
  );
}
