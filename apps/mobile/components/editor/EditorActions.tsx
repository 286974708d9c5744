import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  Bulletin,
  BulletinKind,
} from '@trayecto/domain/bulletins/bulletin';
import { Button } from '@/components/ui/Button';
import { EvenRow } from '@/components/ui/EvenRow';
import { useSaveBulletin } from '@/hooks/useEditor';
import { confirm, toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';

interface EditorActionsProps {
  kind: BulletinKind;
  item: Bulletin;
}

/** What an editor can do from a call's or a news item's own screen. */
export function EditorActions({
  kind,
  item,
}: EditorActionsProps): ReactElement {
  const { t } = useTranslation();
  const save = useSaveBulletin(kind, item.id);
  const edit = (): void => router.push(`/editor/${kind}/${item.id}`);

  async function withdraw(): Promise<void> {
    const isSure = await confirm({
      title: t('editor.withdrawTitle'),
      message: t('editor.withdrawMessage'),
      confirmLabel: t('editor.withdraw'),
      destructive: true,
    });
    if (!isSure) return;
    save.run({ status: 'draft' }, () => {
      toast(t('editor.withdrawn'));
      goBack();
    });
  }

  if (item.status === 'draft')
    return (
      <Button label={t('editor.reviewDraft')} onPress={edit} needsNetwork />
    );
  return (
    <EvenRow>
      <Button
        kind="danger"
        label={t('editor.withdraw')}
        onPress={withdraw}
        loading={save.isPending}
        needsNetwork
      />
      <Button
        kind="outlined"
        label={t('editor.correct')}
        onPress={edit}
        needsNetwork
      />
    </EvenRow>
  );
}
