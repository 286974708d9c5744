import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeAccount } from '@trayecto/domain/career/sync';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Column } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';

interface PracticeAccountsProps {
  accounts: PracticeAccount[];
  username: string;
  onPick: (account: PracticeAccount) => void;
}

export function PracticeAccounts({
  accounts,
  username,
  onPick,
}: PracticeAccountsProps): ReactElement {
  const { t } = useTranslation();
  const picked = accounts.find(account => account.username === username);
  return (
    <Block
      tone="warning"
      icon="flask-outline"
      title={t('career.sync.practice')}
    >
      <Column gap="sm">
        <AppText variant="small">{t('career.sync.practiceHint')}</AppText>
        <Pills
          wrap
          label={t('career.sync.practiceAccounts')}
          options={accounts.map(value => ({ value, label: value.username }))}
          value={picked}
          onChange={onPick}
        />
        {picked && (
          <AppText variant="small" aria-live="polite">
            {picked.description}
          </AppText>
        )}
      </Column>
    </Block>
  );
}
