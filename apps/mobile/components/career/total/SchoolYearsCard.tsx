import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { schoolYearLabel } from '@trayecto/domain/career/schoolYear';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { usePalette } from '@/hooks/usePalette';
import { font } from '@/theme/tokens';
import type { Career } from '@/utils/career';
import { formatDays } from '@/utils/careerText';
import { LedgerLine } from './LedgerLine';

type Years = Pick<Career, 'schoolYears'>;

const BAR_ROOM = 32;
const CHART_MARGINS = 36;
/** A full year, and room after it for its figure. */
const END_OF_SCALE = 400;

function Chart({ schoolYears }: Years): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const height = schoolYears.length * BAR_ROOM + CHART_MARGINS;
  const inWords = schoolYears
    .map(one => `${schoolYearLabel(one.schoolYear)}: ${formatDays(one.days)}`)
    .join(', ');
  return (
    <View
      testID="career-chart"
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={inWords}
          data={schoolYears.map(({ schoolYear, days }) => ({
            year: schoolYearLabel(schoolYear),
            days,
          }))}
          xKey="year"
          yKey="days"
          width={width}
          height={height}
          orientation="horizontal"
          yDomain={[0, END_OF_SCALE]}
          barWidthRatio={0.6}
          labelStrategy="show"
          showValuesOnTopOfBars
          showXAxisLabels={false}
          showHorizontalGridLines={false}
          theme={{
            background: palette.surface,
            plotBackground: palette.surface,
            axis: palette.divider,
            text: palette.text,
            mutedText: palette.muted,
            series: [palette.primary],
            typography: { fontFamily: font.medium, axisLabelSize: 12 },
          }}
        />
      )}
    </View>
  );
}

export function SchoolYearsCard({ schoolYears }: Years): ReactElement {
  const { t } = useTranslation();
  const [isList, setList] = useState(false);
  const newestFirst = [...schoolYears].reverse();
  return (
    <Card icon="chart-bar" title={t('career.time.chart')}>
      <AppText variant="caption" tone="muted">
        {t('career.time.chartHint')}
      </AppText>
      {isList ? (
        newestFirst.map(({ schoolYear, days }) => (
          <LedgerLine
            key={schoolYear}
            label={t('career.schoolYear', {
              label: schoolYearLabel(schoolYear),
            })}
            value={formatDays(days)}
          />
        ))
      ) : (
        <Chart schoolYears={newestFirst} />
      )}
      <Button
        kind="text"
        label={t(`career.time.${isList ? 'asChart' : 'asList'}`)}
        onPress={() => setList(!isList)}
      />
    </Card>
  );
}
