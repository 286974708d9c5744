import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RecordFilter } from '@trayecto/domain/career/record';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { space } from '@/theme/tokens';
import type { Career } from '@/utils/career';
import { counted } from '@/utils/careerText';
import { formatCount } from '@/utils/format';
import { timelineOf, type TimelineItem } from '@/utils/timeline';
import { CareerList } from '../CareerList';
import { LastSync } from '../sync/SyncStatus';
import { TimelineFilters } from './TimelineFilters';
import { TimelineRow } from './TimelineRow';
import { YearHeading } from './YearHeading';

interface TimelineProps {
  career: Career;
  onRefresh: () => Promise<unknown>;
  /** Stands above the filters, and scrolls away with them. */
  children: ReactNode;
}

export function Timeline({
  career,
  onRefresh,
  children,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<TimelineItem>>(null);
  const summaryHeight = useRef(0);
  const [filter, setFilter] = useState<RecordFilter>({});
  // Not deferred: FlashList breaks when a render that shrinks it is interrupted.
  const { count, items } = useMemo(
    () => timelineOf(career, filter),
    [career, filter]
  );
  const renderItem = useCallback(
    ({ item }: { item: TimelineItem }) =>
      item.kind === 'year' ? (
        <YearHeading item={item} />
      ) : (
        <TimelineRow item={item} career={career} />
      ),
    [career]
  );
  const all = t('career.timeline.count', counted(career.recordCount));

  // Otherwise the keyboard would cover the results.
  const raiseFilters = (): void =>
    list.current?.scrollToOffset({
      offset: summaryHeight.current + space.lg,
      animated: true,
    });

  return (
    <CareerList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      refreshControl={useRefreshControl(onRefresh)}
      header={
        <>
          <Column
            gap="md"
            onLayout={event => {
              summaryHeight.current = event.nativeEvent.layout.height;
            }}
          >
            {children}
          </Column>
          <TimelineFilters
            career={career}
            filter={filter}
            onChange={setFilter}
            onSearchFocus={raiseFilters}
          />
          <Row wrap style={styles.status}>
            <AppText variant="caption" tone="muted" aria-live="polite">
              {count === career.recordCount
                ? all
                : t('career.timeline.filtered', {
                    shown: formatCount(count),
                    all,
                  })}
            </AppText>
            <LastSync />
          </Row>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify-close"
          title={t('career.timeline.noMatches')}
          message={t('career.timeline.noMatchesHint')}
        >
          <Button
            kind="outlined"
            label={t('career.timeline.clear')}
            onPress={() => setFilter({})}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'space-between' },
});
