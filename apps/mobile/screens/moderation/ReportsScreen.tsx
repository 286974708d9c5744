import {
  reportShelfSchema,
  type ReportShelf,
} from '@trayecto/domain/moderation/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '@/components/moderation/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { useReportCases } from '@/hooks/useReports';

export default function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState<ReportShelf>('open');
  return (
    <Screen title={t('moderation.reportsTitle')} scroll={false}>
      <PagedList
        query={useReportCases(shelf)}
        keyOf={({ id }) => id}
        renderItem={report => <ReportCard report={report} />}
        header={
          <Pills
            wrap
            label={t('moderation.shelves.label')}
            options={reportShelfSchema.options.map(value => ({
              value,
              label: t(`moderation.shelves.${value}`),
            }))}
            value={shelf}
            onChange={setShelf}
          />
        }
        empty={
          <EmptyState
            icon="flag-outline"
            title={t(`moderation.empty.${shelf}`)}
            message={t('moderation.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
