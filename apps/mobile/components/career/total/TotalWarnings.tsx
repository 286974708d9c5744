import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DoubtfulPeriod } from '@trayecto/domain/career/doubtful';
import type { Uncovered } from '@trayecto/domain/career/uncovered';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import type { Career } from '@/utils/career';
import { counted, formatDays, withoutCode } from '@/utils/careerText';
import { formatDay } from '@/utils/format';
import { AdjustButton, CoverButton } from './FixButtons';
import { Warning } from './Warning';

export function DoubtfulWarning({
  period: { record, reason, suggestedEnd },
}: {
  period: DoubtfulPeriod;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Warning
      title={t(`career.review.doubtful.${reason}`)}
      message={t('career.review.doubtfulHint', {
        school: withoutCode(record.schoolName),
        start: formatDay(record.startDate),
      })}
    >
      <AdjustButton
        recordId={record.id}
        input={{ action: 'close', endDate: suggestedEnd }}
        label={t('career.review.closeOn', { day: formatDay(suggestedEnd) })}
      />
      <AdjustButton
        kind="text"
        recordId={record.id}
        input={{ action: 'leave_out' }}
        label={t('career.review.leaveOut')}
      />
    </Warning>
  );
}

export function UncoveredWarning({
  uncovered: { appointments, days },
  children,
}: {
  uncovered: Uncovered;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const count = appointments.length;
  return (
    <Warning
      title={t('career.review.uncovered', counted(count))}
      message={t('career.review.uncoveredHint', {
        count,
        days: formatDays(days),
      })}
    >
      <CoverButton count={count} />
      {children}
    </Warning>
  );
}

export function WithoutEndWarning({
  count,
  onPress,
}: {
  count: number;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Block
      tone="warning"
      icon="alert-outline"
      title={t('career.review.withoutEnd', counted(count))}
      onPress={onPress}
    >
      {t('career.review.withoutEndHint')}
    </Block>
  );
}

/** Every reason why the total may be wrong, each with its remedy. */
export function TotalWarnings({
  career: { uncovered, doubtful },
}: {
  career: Career;
}): ReactElement {
  const { t } = useTranslation();
  const review = (): void => router.push('/career/review');
  const [first, ...others] = doubtful;
  return (
    <>
      {first && <DoubtfulWarning key={first.record.id} period={first} />}
      {others.length > 0 && (
        <Block tone="warning" onPress={review}>
          {t('career.review.moreDoubtful', counted(others.length))}
        </Block>
      )}
      {uncovered.appointments.length > 0 && (
        <UncoveredWarning uncovered={uncovered}>
          <Button kind="text" label={t('career.review.see')} onPress={review} />
        </UncoveredWarning>
      )}
      {uncovered.withoutEnd.length > 0 && (
        <WithoutEndWarning
          count={uncovered.withoutEnd.length}
          onPress={review}
        />
      )}
    </>
  );
}
