import { useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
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
  // A screen opened from a link has this one behind it, where no card is urgent.
  const isInFront = useNavigation().isFocused();
  const drawn = useDeferredValue(cards.length, isInFront ? FIRST_CARDS : 0);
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
