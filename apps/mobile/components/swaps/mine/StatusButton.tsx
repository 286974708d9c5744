import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OfferStatus } from '@trayecto/domain/swaps/offer';
import { Button } from '@/components/ui/Button';
import { useSetOfferStatus } from '@/hooks/useSwaps';
import { confirm, toast } from '@/services/feedback';

interface StatusButtonProps {
  status: OfferStatus;
  label: string;
}

const KINDS = {
  active: 'primary',
  paused: 'outlined',
  closed: 'danger',
} as const;

/** Puts the teacher's offer in a status. Closing asks first. */
export function StatusButton({
  status,
  label,
}: StatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const change = useSetOfferStatus();

  async function press(): Promise<void> {
    const isSure =
      status !== 'closed' ||
      (await confirm({
        title: t('swaps.mine.closeTitle'),
        message: t('swaps.mine.closeMessage'),
        confirmLabel: label,
        destructive: true,
      }));
    if (isSure) change.run(status, () => toast(t(`swaps.mine.done.${status}`)));
  }

  return (
    <Button
      kind={KINDS[status]}
      label={label}
      onPress={() => void press()}
      loading={change.isPending}
      needsNetwork
    />
  );
}
