import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdjustmentInput } from '@trayecto/domain/career/record';
import { Button } from '@/components/ui/Button';
import { useAdjustPeriod, useCoverAppointments } from '@/hooks/useCareer';
import { toast } from '@/services/feedback';
import { counted } from '@/utils/careerText';

type Look = Pick<ComponentProps<typeof Button>, 'label' | 'kind'>;

/** Adds appointments as service periods: one, or else all that lack one. */
export function CoverButton({
  recordId,
  count = 1,
}: {
  recordId?: string;
  count?: number;
}): ReactElement {
  const { t } = useTranslation();
  const cover = useCoverAppointments();
  return (
    <Button
      label={t('career.review.cover', { count })}
      onPress={() =>
        cover.run(recordId ? { recordIds: [recordId] } : {}, ({ added }) =>
          toast(t('career.review.covered', counted(added)))
        )
      }
      loading={cover.isPending}
      needsNetwork
    />
  );
}

export function AdjustButton({
  recordId,
  input,
  ...look
}: Look & { recordId: string; input: AdjustmentInput }): ReactElement {
  const { t } = useTranslation();
  const adjust = useAdjustPeriod(recordId);
  return (
    <Button
      {...look}
      onPress={() =>
        adjust.run(input, () =>
          toast(t(`career.review.adjusted.${input.action}`))
        )
      }
      loading={adjust.isPending}
      needsNetwork
    />
  );
}

/** Opens a new service period, filled in from an appointment with no end. */
export function GiveEndButton({
  recordId,
}: {
  recordId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t('career.review.giveEnd')}
      onPress={() =>
        router.push({ pathname: '/career/new', params: { from: recordId } })
      }
    />
  );
}
