import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAuthOptions, useSignIn } from '@/hooks/useAuth';

/** Local mode's accounts, each one tap away. */
export function SampleTeachers(): ReactElement | null {
  const { t } = useTranslation();
  const teachers = useAuthOptions()?.sampleTeachers;
  const signIn = useSignIn('sample');
  if (!teachers?.length) return null;
  return (
    <InsetGroup title={t('account.samples')}>
      {teachers.map(({ email, name, description }) => (
        <ListRow
          key={email}
          leading={<Avatar name={name} />}
          title={name}
          description={description}
          onPress={() => signIn.run({ email })}
          disabled={signIn.isPending}
          needsNetwork
        />
      ))}
    </InsetGroup>
  );
}
