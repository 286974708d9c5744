import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountExits } from '@/components/account/AccountExits';
import { NotifySwitches } from '@/components/account/NotifySwitches';
import { PushStatus } from '@/components/push/PushStatus';
import { Column } from '@/components/ui/Layout';
import { InsetGroup, SectionTitle } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useThemeChoice } from '@/hooks/usePalette';

const THEMES = ['system', 'light', 'dark'] as const;

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount().data;
  const { choice } = useThemeChoice();
  return (
    <Screen title={t('account.settings')}>
      <InsetGroup>
        <ListRow
          icon="account-outline"
          title={t('account.profile')}
          description={account?.email}
          onPress={() => router.push('/settings/profile')}
        />
        {account?.hasPassword && (
          <ListRow
            icon="lock-outline"
            title={t('account.changePassword')}
            onPress={() => router.push('/settings/password')}
          />
        )}
        <ListRow
          icon="account-cancel-outline"
          title={t('moderation.blockedTitle')}
          onPress={() => router.push('/settings/blocked')}
        />
        <ListRow
          icon="information-outline"
          title={t('legal.title')}
          description={t('legal.summary')}
          onPress={() => router.push('/legal')}
        />
      </InsetGroup>
      <NotifySwitches />
      <PushStatus />
      <Column gap="sm">
        <SectionTitle>{t('account.appearance')}</SectionTitle>
        <Pills
          wrap
          label={t('account.appearance')}
          options={THEMES.map(value => ({
            value,
            label: t(`account.theme.${value}`),
          }))}
          value={choice}
          onChange={next => useThemeChoice.setState({ choice: next })}
        />
      </Column>
      <AccountExits title={t('account.yourAccount')} />
    </Screen>
  );
}
