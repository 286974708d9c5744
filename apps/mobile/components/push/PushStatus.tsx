import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Block } from '@/components/ui/Block';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { toast } from '@/services/feedback';
import { pushGateway } from '@/services/push/gateway';
import { tray } from '@/services/push/tray';

/** Why notifications cannot arrive, or else a way to see one arrive. */
export function PushStatus(): ReactElement | null {
  const { t } = useTranslation();
  const { status, retry } = usePushRegistration();
  const complain = (): void => toast(t('common.unexpected'));
  if (status === 'pending') return null;
  if (status === 'on')
    return (
      <InsetGroup>
        <ListRow
          icon="bell-ring-outline"
          title={t('push.test')}
          description={t(tray.isSystem ? 'push.onPhone' : 'push.inBrowser')}
          onPress={() => pushGateway.fireTest().catch(complain)}
        />
      </InsetGroup>
    );
  return (
    <Block
      tone="warning"
      icon="bell-off-outline"
      title={t(`push.${status}`)}
      onPress={
        status === 'failed'
          ? retry
          : () => Linking.openSettings().catch(complain)
      }
    >
      {t(`push.${status}Hint`)}
    </Block>
  );
}
