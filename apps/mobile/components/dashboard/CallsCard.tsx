import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nextPublicationDay } from '@trayecto/domain/bulletins/publication';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/hooks/useToday';
import { formatWeekday } from '@/utils/format';

export function CallsCard(): ReactElement {
  const { t } = useTranslation();
  const day = formatWeekday(nextPublicationDay(useToday()));
  return (
    <Card icon="bullhorn-outline" title={t('shell.more.calls.title')}>
      <Block>{t('shell.nextPublication', { day })}</Block>
    </Card>
  );
}
