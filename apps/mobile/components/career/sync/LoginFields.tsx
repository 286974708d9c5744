import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeAccount } from '@trayecto/domain/career/sync';
import { CheckField } from '@/components/fields/CheckField';
import { PasswordField, TextField } from '@/components/fields/TextField';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useForgetLogin } from '@/hooks/useRememberedLogin';
import type { SyncForm } from '@/hooks/useSyncForm';
import { toast } from '@/services/feedback';
import { canRememberLogin } from '@/services/portalLogin';
import { PracticeAccounts } from './PracticeAccounts';

interface LoginFieldsProps {
  login: SyncForm;
  practiceAccounts: PracticeAccount[];
}

function RememberedLogin({ username }: { username: string }): ReactElement {
  const { t } = useTranslation();
  const forget = useForgetLogin();
  return (
    <InsetGroup>
      <ListRow
        icon="shield-key-outline"
        title={username}
        description={t('career.sync.remembered')}
        trailing={
          <Button
            kind="text"
            label={t('career.sync.forget')}
            onPress={() =>
              forget.run(undefined, () => toast(t('career.sync.forgotten')))
            }
          />
        }
      />
    </InsetGroup>
  );
}

export function LoginFields({
  login: { form, rememberedUsername, submit },
  practiceAccounts,
}: LoginFieldsProps): ReactElement {
  const { t } = useTranslation();
  if (rememberedUsername)
    return (
      <>
        <RememberedLogin username={rememberedUsername} />
        <IndependenceNotice />
      </>
    );
  return (
    <>
      {practiceAccounts.length > 0 ? (
        <PracticeAccounts
          accounts={practiceAccounts}
          username={form.values.username}
          onPick={({ username, password }) => {
            form.field('username').onChange(username);
            form.field('password').onChange(password);
          }}
        />
      ) : (
        <AppText tone="muted">{t('career.sync.intro')}</AppText>
      )}
      {/* No autofill: it would offer Trayecto's password, and keep this one. */}
      <TextField
        label={t('career.sync.username')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        {...form.field('username')}
      />
      <PasswordField
        label={t('career.sync.password')}
        hint={t('career.sync.passwordHint')}
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...form.field('password')}
      />
      <IndependenceNotice />
      {canRememberLogin && (
        <CheckField
          label={t('career.sync.remember')}
          hint={t('career.sync.rememberHint')}
          {...form.field('remember')}
        />
      )}
    </>
  );
}
