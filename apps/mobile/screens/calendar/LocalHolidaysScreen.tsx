import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import type { Holiday } from '@trayecto/domain/calendar/holiday';
import { dayParts } from '@trayecto/domain/common/day';
import { fold } from '@trayecto/domain/common/text';
import { LocalHolidayRow } from '@/components/calendar/LocalHolidayRow';
import { ProvinceField } from '@/components/fields/CatalogueFields';
import { SearchField } from '@/components/fields/SearchField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ListCell } from '@/components/ui/ListCell';
import { Pills } from '@/components/ui/Pills';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';
import { useHolidayYear } from '@/hooks/useHolidays';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/tokens';

const townOf = ({ locality }: Holiday): string => fold(locality ?? '');

function byTown(holidays: Holiday[], search: string): Holiday[] {
  return holidays
    .filter(day => day.scope === 'local' && townOf(day).includes(fold(search)))
    .sort((a, b) => (townOf(a) + a.date < townOf(b) + b.date ? -1 : 1));
}

export default function LocalHolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const [thisYear] = dayParts(useToday());
  const [province, setProvince] = useState(useProfile().province);
  const [year, setYear] = useState(thisYear);
  const [search, setSearch] = useState('');
  const query = useHolidayYear(province, year);
  return (
    <Screen
      title={t('calendar.editor.title')}
      scroll={false}
      footer={
        <Button
          icon="plus"
          label={t('calendar.editor.add')}
          onPress={() =>
            router.push(`/editor/holidays/new?province=${province}`)
          }
          needsNetwork
        />
      }
    >
      <FlashList
        CellRendererComponent={ListCell}
        data={byTown(query.data?.items ?? [], search)}
        keyExtractor={holiday => holiday.id}
        renderItem={({ item }) => <LocalHolidayRow holiday={item} />}
        ItemSeparatorComponent={Divider}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="md" style={styles.filters}>
            <ProvinceField
              value={province}
              onChange={code => code && setProvince(code)}
            />
            <Pills
              wrap
              label={t('calendar.editor.year')}
              options={[thisYear - 1, thisYear, thisYear + 1].map(value => ({
                value,
                label: String(value),
              }))}
              value={year}
              onChange={setYear}
            />
            <SearchField
              label={t('calendar.editor.search')}
              value={search}
              onChange={setSearch}
            />
          </Column>
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('calendar.editor.empty')}
              message={t('calendar.editor.emptyHint')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { padding: space.lg } });
