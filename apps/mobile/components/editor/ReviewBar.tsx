import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulletinKind, Review } from '@trayecto/domain/bulletins/bulletin';
import type { Call } from '@trayecto/domain/bulletins/call';
import type { NewsItem } from '@trayecto/domain/bulletins/news';
import { CheckField } from '@/components/fields/CheckField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EvenRow } from '@/components/ui/EvenRow';
import { useReview } from '@/hooks/useEditor';
import { confirm, toast } from '@/services/feedback';
import { isCall } from '@/utils/bulletins';

interface ReviewBarProps {
  kind: BulletinKind;
  selected: (Call | NewsItem)[];
  onDone: () => void;
}

/** Publishes or discards the selected drafts. */
export function ReviewBar({
  kind,
  selected,
  onDone,
}: ReviewBarProps): ReactElement {
  const { t } = useTranslation();
  const review = useReview(kind);
  const [notifyAnyway, setNotifyAnyway] = useState(false);
  const ids = selected.map(draft => draft.id);
  const untold = selected.filter(isCall).filter(call => !call.isAnnounced);
  const notifying = untold.filter(call => call.isTueThu || notifyAnyway).length;

  const run = (action: Review['action']): void =>
    review.run({ action, ids, notifyAnyway }, ({ count }) => {
      toast(
        count ? t(`editor.done.${action}`, { count }) : t('editor.done.none')
      );
      onDone();
    });

  async function discard(): Promise<void> {
    const isSure = await confirm({
      title: t('editor.discardTitle', { count: ids.length }),
      message: t('editor.discardMessage'),
      confirmLabel: t('editor.discard'),
      destructive: true,
    });
    if (isSure) run('discard');
  }

  return (
    <>
      <AppText variant="label">
        {t('editor.selected', { count: ids.length })}
        {kind === 'calls' &&
          ` · ${t('editor.notifying', { count: notifying })}`}
      </AppText>
      {untold.some(call => !call.isTueThu) && (
        <CheckField
          label={t('editor.notifyAnyway')}
          hint={t('editor.notifyAnywayHint')}
          value={notifyAnyway}
          onChange={setNotifyAnyway}
        />
      )}
      <EvenRow>
        <Button
          kind="danger"
          label={t('editor.discard')}
          onPress={discard}
          disabled={review.isPending}
          needsNetwork
        />
        <Button
          label={t('editor.publish')}
          onPress={() => run('publish')}
          disabled={review.isPending}
          needsNetwork
        />
      </EvenRow>
    </>
  );
}
