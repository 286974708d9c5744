import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptanceSchema } from '@trayecto/domain/accounts/auth';
import { AccountExits } from '@/components/account/AccountExits';
import { AcceptanceField } from '@/components/legal/AcceptanceField';
import { DisclaimerBlock } from '@/components/legal/DisclaimerBlock';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { useAcceptDisclaimer } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';

/** Puts a new version of the disclaimer to a teacher who accepted an older one. */
export default function ConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(acceptanceSchema, { disclaimerVersion: '' });
  const accept = useAcceptDisclaimer();
  return (
    <FormScreen
      kind="first"
      title={t('legal.changedTitle')}
      form={form}
      submitLabel={t('legal.accept')}
      onSubmit={form.handle(input => accept.submit(input.disclaimerVersion))}
    >
      <AppText>{t('legal.changedIntro')}</AppText>
      <DisclaimerBlock isLinked />
      <AcceptanceField {...form.field('disclaimerVersion')} />
      <AccountExits title={t('legal.ifYouDecline')} />
    </FormScreen>
  );
}
