import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PracticeAccount } from '@trayecto/domain/career/sync';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';

/** The rest wait behind a button, which keeps the password's notice in view. */
const FIRST_SHOWN = 3;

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
  const [showsAll, setShowsAll] = useState(false);
  const picked = accounts.find(account => account.username === username);
  const shown = accounts.filter(
    (account, index) => showsAll || index < FIRST_SHOWN || account === picked
  );
  return (
    <Block
      tone="warning"
      icon="flask-outline"
      title={t('career.sync.practice')}
    >
      <Column gap="xs">
        <AppText variant="small">{t('career.sync.practiceHint')}</AppText>
        <Pills
          wrap
          label={t('career.sync.practiceAccounts')}
          options={shown.map(value => ({ value, label: value.username }))}
          value={picked}
          onChange={onPick}
        />
        {picked && (
          <AppText variant="small" aria-live="polite">
            {picked.description}
          </AppText>
        )}
        {shown.length < accounts.length && (
          <Button
            kind="text"
            icon="chevron-down"
            label={t('career.sync.moreAccounts')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Column>
    </Block>
  );
}
