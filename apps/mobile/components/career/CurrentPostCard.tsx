import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServiceRecord } from '@trayecto/domain/career/record';
import { daysBetween, type Day } from '@trayecto/domain/common/day';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { LinesSkeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useAccount';
import { useCareer } from '@/hooks/useCareer';
import { openRecord } from '@/utils/careerNavigation';
import { counted, formatSpan, withoutCode } from '@/utils/careerText';

function RecordedPost({
  record,
  today,
}: {
  record: ServiceRecord;
  today: Day;
}): ReactElement {
  const { t } = useTranslation();
  const details = [record.locality, withoutCode(record.specialty)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Block
      title={withoutCode(record.schoolName)}
      onPress={() => openRecord(record.id)}
    >
      {details ? <AppText variant="small">{details}</AppText> : null}
      <AppText variant="small" tone="muted">
        {formatSpan(record)}
      </AppText>
      {record.endDate ? (
        <AppText variant="label">
          {t('career.post.left', counted(daysBetween(today, record.endDate)))}
        </AppText>
      ) : null}
    </Block>
  );
}

export function CurrentPostCard(): ReactElement {
  const { t } = useTranslation();
  const { schoolName } = useProfile();
  return (
    <Card icon="school-outline" title={t('career.post.title')}>
      <QueryView query={useCareer()} skeleton={<LinesSkeleton />}>
        {({ currentPost, today }) =>
          currentPost ? (
            <RecordedPost record={currentPost} today={today} />
          ) : schoolName ? (
            <Block
              title={schoolName}
              onPress={() => router.push('/settings/profile')}
            >
              {t('career.post.fromProfile')}
            </Block>
          ) : (
            <Block tone="muted" title={t('career.post.none')}>
              {t('career.post.noneHint')}
            </Block>
          )
        }
      </QueryView>
    </Card>
  );
}
