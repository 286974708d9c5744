import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { nextPublicationDay } from '@trayecto/domain/bulletins/publication';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { useToday } from '@/hooks/useToday';
import { capitalise, formatRelativeDay, formatWeekday } from '@/utils/format';

export function PublicationCard(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const day = nextPublicationDay(today);
  return (
    <Card
      icon="calendar-clock"
      title={t('bulletins.dashboard.publication')}
      onPress={() => router.push('/calls')}
    >
      <Block tone="info" title={capitalise(formatWeekday(day))}>
        {`${t('bulletins.dashboard.estimate')}: ${formatRelativeDay(day, today)}`}
      </Block>
      <AppText variant="caption" tone="muted">
        {t('bulletins.dashboard.estimateHint')}
      </AppText>
    </Card>
  );
}
