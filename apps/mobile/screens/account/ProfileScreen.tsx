import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profileInputSchema } from '@trayecto/domain/accounts/profile';
import { ProfileFields } from '@/components/account/ProfileFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useProfile, useSaveProfile } from '@/hooks/useAccount';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const form = useSchemaForm(profileInputSchema, {
    ...profile,
    notify: undefined,
  });
  const save = useSaveProfile();
  return (
    <FormScreen
      title={t('account.profile')}
      form={form}
      onSubmit={form.handle(async input => {
        await save.submit(input);
        toast(t('account.profileSaved'));
        goBack();
      })}
    >
      <ProfileFields form={form} municipalityName={profile.municipalityName} />
    </FormScreen>
  );
}
