import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@trayecto/domain/rides/route';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCloseRoute, useDeleteRoute } from '@/hooks/useRoutes';
import { errorMessage, hasCode } from '@/services/apiError';
import { confirm, toast } from '@/services/feedback';
import { goBack } from '@/utils/navigation';

/** Closing and deleting. A refused deletion offers closing in its place. */
export function RouteEndings({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const close = useCloseRoute(route.id);
  const remove = useDeleteRoute(route.id);

  async function offerClosing(title: string, message: string): Promise<void> {
    const confirmLabel = t('rides.route.close');
    if (await confirm({ title, message, confirmLabel, destructive: true }))
      close.run(undefined, () => toast(t('rides.route.closed')));
  }

  async function deleteRoute(): Promise<void> {
    const isSure = await confirm({
      title: t('rides.route.deleteTitle'),
      message: t('rides.route.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return;
    try {
      await remove.submit();
      toast(t('rides.route.deleted'));
      goBack();
    } catch (error) {
      if (!hasCode(error, 'HAS_BOOKINGS')) return toast(errorMessage(error));
      await offerClosing(t('rides.route.deleteRefused'), errorMessage(error));
    }
  }

  const write = {
    destructive: true,
    needsNetwork: true,
    disabled: close.isPending || remove.isPending,
  };
  return (
    <InsetGroup>
      {route.status !== 'closed' && (
        <ListRow
          {...write}
          icon="car-off"
          title={t('rides.route.close')}
          onPress={() =>
            offerClosing(
              t('rides.route.closeTitle'),
              t('rides.route.closeMessage')
            )
          }
        />
      )}
      <ListRow
        {...write}
        icon="delete-outline"
        title={t('rides.route.delete')}
        onPress={deleteRoute}
      />
    </InsetGroup>
  );
}
