import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordFilter } from '@trayecto/domain/career/record';
import { SearchField } from '@/components/fields/SearchField';
import { Column, Row } from '@/components/ui/Layout';
import { Pills } from '@/components/ui/Pills';
import type { Career } from '@/utils/career';
import { typeOptions } from '../recordTypes';
import { YearFilter } from './YearFilter';

interface TimelineFiltersProps {
  career: Career;
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
  onSearchFocus: () => void;
}

export function TimelineFilters({
  career,
  filter,
  onChange,
  onSearchFocus,
}: TimelineFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Column fill>
          <SearchField
            label={t('career.timeline.search')}
            value={filter.q}
            onChange={q => onChange({ ...filter, q })}
            onFocus={onSearchFocus}
          />
        </Column>
        <YearFilter
          career={career}
          value={filter}
          onChange={years => onChange({ ...filter, ...years })}
        />
      </Row>
      <Pills
        label={t('career.timeline.typeFilter')}
        options={[
          { value: undefined, label: t('career.timeline.allTypes') },
          ...typeOptions('types'),
        ]}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
    </>
  );
}
