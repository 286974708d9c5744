import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { specialtyName } from '@trayecto/domain/catalogue/bodies';
import { provinceName } from '@trayecto/domain/catalogue/provinces';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { InsetGroup } from '@/components/ui/InsetGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useAccount';
import { MORE_GROUPS } from './moreLinks';

export default function MenuScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <Screen kind="tab" title={t('shell.tabs.more')}>
      <Card onPress={() => router.push('/settings/profile')}>
        <Row gap="lg">
          <Avatar name={profile.displayName} size={56} />
          <Column fill>
            <AppText variant="title">{profile.displayName}</AppText>
            <AppText variant="small" tone="muted">
              {specialtyName(profile.body, profile.specialty)} ·{' '}
              {provinceName(profile.province)}
            </AppText>
          </Column>
          <Icon name="chevron-right" size={20} tone="muted" />
        </Row>
      </Card>
      {MORE_GROUPS.map((links, index) => (
        <InsetGroup key={index}>
          {links
            .filter(link => profile.isEditor || !link.editorsOnly)
            .map(({ name, icon, href }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`shell.more.${name}.title`)}
                description={t(`shell.more.${name}.description`)}
                onPress={() => router.push(href)}
              />
            ))}
        </InsetGroup>
      ))}
      <IndependenceNotice />
    </Screen>
  );
}
