import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '@/components/rides/BookingCard';
import { OwnRoutes } from '@/components/rides/OwnRoutes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/InsetGroup';
import { PagedList } from '@/components/ui/PagedList';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBookings } from '@/hooks/useBookings';
import { useOwnRoutes } from '@/hooks/useRoutes';

export default function MyRoutesScreen(): ReactElement {
  const { t } = useTranslation();
  const routes = useOwnRoutes();
  const inbox = useBookings('driver');
  const hasRoutes = Boolean(routes.data?.length);
  return (
    <Screen
      title={t('rides.mine.title')}
      scroll={!hasRoutes}
      footer={
        <Button
          icon="plus"
          label={t('rides.publish')}
          onPress={() => router.push('/rides/edit')}
        />
      }
    >
      {hasRoutes ? (
        <PagedList
          query={inbox}
          keyOf={booking => booking.id}
          renderItem={booking => (
            <BookingCard booking={booking} role="driver" />
          )}
          header={
            <>
              <OwnRoutes query={routes} />
              <SectionTitle>{t('rides.mine.inbox')}</SectionTitle>
            </>
          }
          empty={
            <EmptyState
              icon="inbox-outline"
              title={t('rides.mine.emptyInbox')}
              message={t('rides.mine.emptyInboxMessage')}
            />
          }
        />
      ) : (
        <QueryView query={routes}>
          {() => (
            <EmptyState
              icon="steering"
              title={t('rides.mine.empty')}
              message={t('rides.mine.emptyMessage')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
