import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profileInputSchema } from '@trayecto/domain/accounts/profile';
import { ProfileFields } from '@/components/account/ProfileFields';
import { AppText } from '@/components/ui/AppText';
import { FormScreen } from '@/components/ui/FormScreen';
import { IconButton } from '@/components/ui/IconButton';
import { useSaveProfile } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useAccountExits';
import { useSchemaForm } from '@/hooks/useSchemaForm';

export default function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(profileInputSchema, {
    displayName: '',
    province: '',
    body: '',
    specialty: '',
    schoolName: '',
    municipality: null,
  });
  const save = useSaveProfile();
  const signOut = useSignOut();
  return (
    <FormScreen
      kind="first"
      title={t('account.onboardingTitle')}
      actions={
        <IconButton
          icon="logout"
          label={t('account.signOut')}
          onPress={() => signOut.run()}
        />
      }
      form={form}
      submitLabel={t('account.start')}
      onSubmit={form.handle(save.submit)}
    >
      <AppText tone="muted">{t('account.onboardingIntro')}</AppText>
      <ProfileFields form={form} />
    </FormScreen>
  );
}
