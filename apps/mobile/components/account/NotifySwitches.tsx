import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { SwitchRow } from '@/components/ui/ListRow';
import { useProfile, useSaveProfile } from '@/hooks/useAccount';

const TOPICS = [
  { topic: 'calls', icon: 'bullhorn-outline' },
  { topic: 'swaps', icon: 'swap-horizontal' },
  { topic: 'rides', icon: 'car-outline' },
] as const;

export function NotifySwitches(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const save = useSaveProfile();
  return (
    <InsetGroup title={t('account.notifications')}>
      {TOPICS.map(({ topic, icon }) => (
        <SwitchRow
          key={topic}
          icon={icon}
          title={t(`account.notify.${topic}`)}
          description={t(`account.notifyHint.${topic}`)}
          value={profile.notify[topic]}
          onChange={isOn => save.run({ ...profile, notify: { [topic]: isOn } })}
          needsNetwork
        />
      ))}
    </InsetGroup>
  );
}
