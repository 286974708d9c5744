import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { MARKS } from './marks';

export function Legend({ town }: { town: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap role="group" aria-label={t('calendar.legend')}>
      <Badge {...MARKS.national} label={t('calendar.mark.national')} />
      <Badge {...MARKS.regional} label={t('calendar.mark.regional')} />
      {town && (
        <Badge {...MARKS.local} label={t('calendar.ownTown', { town })} />
      )}
      <Badge {...MARKS.elsewhere} label={t('calendar.mark.elsewhere')} />
    </Row>
  );
}
