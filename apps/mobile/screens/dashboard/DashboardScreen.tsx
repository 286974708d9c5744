import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARD_ORDER, CARDS } from '@/components/dashboard/cards';
import { HeroCard } from '@/components/dashboard/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { status } = useProfile();
  return (
    <Screen
      kind="tab"
      title={t('shell.tabs.index')}
      onRefresh={() => client.refetchQueries({ type: 'active' })}
    >
      <HeroCard />
      {CARD_ORDER[status].map(name => {
        const DashboardCard = CARDS[name];
        return <DashboardCard key={name} />;
      })}
    </Screen>
  );
}
