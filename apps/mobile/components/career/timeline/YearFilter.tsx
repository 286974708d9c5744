import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { yearsTouched } from '@trayecto/domain/career/filters';
import type { RecordFilter } from '@trayecto/domain/career/record';
import { schoolYearLabel } from '@trayecto/domain/career/schoolYear';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { Career } from '@/utils/career';

type YearChoice = Pick<RecordFilter, 'year' | 'schoolYear'>;

interface YearFilterProps {
  career: Career;
  value: YearChoice;
  onChange: (value: YearChoice) => void;
}

const ANY_YEAR: YearChoice = { year: undefined, schoolYear: undefined };
const NAMES = { schoolYear: schoolYearLabel, year: String };

function YearChoices({
  career: { records, today },
  value,
  onChange,
}: YearFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="small" tone="muted">
        {t('career.timeline.yearHint')}
      </AppText>
      {(['schoolYear', 'year'] as const).map(kind => (
        <ChoiceField
          key={kind}
          label={t(`career.timeline.kind.${kind}`)}
          options={yearsTouched(records, kind, today).map(year => ({
            value: year,
            label: NAMES[kind](year),
          }))}
          value={value[kind]}
          onChange={year => onChange({ ...ANY_YEAR, [kind]: year })}
        />
      ))}
      <Button
        kind="text"
        label={t('career.timeline.allYears')}
        onPress={() => onChange(ANY_YEAR)}
      />
    </>
  );
}

export function YearFilter(props: YearFilterProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { year, schoolYear } = props.value;
  const chosen = schoolYear ? schoolYearLabel(schoolYear) : year?.toString();
  return (
    <>
      <Button
        kind={chosen ? 'primary' : 'outlined'}
        icon="calendar-filter-outline"
        label={chosen ?? t('career.timeline.year')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('career.timeline.yearFilter')}
        isOpen={isOpen}
        onClose={() => setOpen(false)}
      >
        <YearChoices
          {...props}
          onChange={choice => {
            setOpen(false);
            props.onChange(choice);
          }}
        />
      </Sheet>
    </>
  );
}
