import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import {
  useDeleteAccount,
  useExportAccount,
  useSignOut,
} from '@/hooks/useAccountExits';
import { confirm, toast } from '@/services/feedback';

/** What a teacher can always do, even without accepting a new disclaimer. */
export function AccountExits({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const download = useExportAccount();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  async function deleteAccount(): Promise<void> {
    const isSure = await confirm({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('account.deleteConfirm'),
      destructive: true,
    });
    if (isSure) deletion.run(undefined, () => toast(t('account.deleted')));
  }

  return (
    <InsetGroup title={title}>
      <ListRow
        icon="download-outline"
        title={t('account.export')}
        description={t('account.exportHint')}
        onPress={() => download.run()}
        disabled={download.isPending}
        needsNetwork
      />
      <ListRow
        icon="logout"
        title={t('account.signOut')}
        description={t('account.signOutHint')}
        onPress={() => signOut.run()}
        disabled={signOut.isPending}
      />
      <ListRow
        icon="delete-outline"
        title={t('account.delete')}
        destructive
        onPress={deleteAccount}
        disabled={deletion.isPending}
        needsNetwork
      />
    </InsetGroup>
  );
}
