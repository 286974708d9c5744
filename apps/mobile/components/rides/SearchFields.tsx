import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isDay } from '@trayecto/domain/common/day';
import { legSchema, type TripQuery } from '@trayecto/domain/rides/route';
import { DateField } from '@/components/fields/DateField';
import { FieldError } from '@/components/fields/FieldError';
import { PlaceField } from '@/components/fields/PlaceField';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Pill, Pills } from '@/components/ui/Pills';
import { useProfile } from '@/hooks/useAccount';
import type { SearchPlace } from '@/hooks/useSearchPlace';
import { useToday } from '@/hooks/useToday';

interface SearchFieldsProps {
  where: SearchPlace;
  trip: TripQuery;
  onTripChange: (trip: TripQuery) => void;
}

export function SearchFields({
  where,
  trip,
  onTripChange,
}: SearchFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PlaceField
        label={t('rides.search.place')}
        province={useProfile().province}
        value={where.text}
        onChange={where.type}
      />
      <Row wrap style={styles.row}>
        <Column fill style={styles.date}>
          <DateField
            label={t('rides.search.date')}
            min={useToday()}
            hint={
              trip.date && !isDay(trip.date)
                ? t('rides.search.badDate')
                : undefined
            }
            value={trip.date}
            onChange={date => onTripChange({ ...trip, date })}
            onClear={() => onTripChange({ ...trip, date: undefined })}
          />
        </Column>
        <Pill
          role="checkbox"
          label={t('rides.search.nearMe')}
          isOn={Boolean(where.point ?? where.isLocating)}
          onPress={where.toggleNearMe}
        />
      </Row>
      {where.isLocating && (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
      <FieldError
        message={where.failure && t(`rides.search.${where.failure}`)}
      />
      {where.point && (
        <AppText variant="small" tone="muted">
          {t('rides.search.nearHint')}
        </AppText>
      )}
      <Pills
        label={t('rides.directionLabel')}
        options={[
          { value: undefined, label: t('rides.search.anyDirection') },
          ...legSchema.options.map(value => ({
            value,
            label: t(`rides.direction.${value}`),
          })),
        ]}
        value={trip.direction}
        onChange={direction => onTripChange({ ...trip, direction })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  date: { minWidth: 208 },
});
