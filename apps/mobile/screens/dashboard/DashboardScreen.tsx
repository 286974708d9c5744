import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARD_ORDER, CARDS } from '@/components/dashboard/cards';
import { HeroCard } from '@/components/dashboard/HeroCard';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';

/** With the hero, enough to fill a phone's screen. The rest follow in slices. */
const FIRST_CARDS = 3;

export default function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useQueryClient();
  const { status } = useProfile();
  const cards = CARD_ORDER[status];
  const drawn = useDeferredValue(cards.length, FIRST_CARDS);
  return (
    <Screen
      kind="tab"
      title={t('shell.tabs.index')}
      onRefresh={() => client.refetchQueries({ type: 'active' })}
    >
      <HeroCard />
      {cards.slice(0, drawn).map(name => {
        const DashboardCard = CARDS[name];
        return <DashboardCard key={name} />;
      })}
    </Screen>
  );
}
