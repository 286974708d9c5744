import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulletinKind } from '@trayecto/domain/bulletins/bulletin';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import type { Bulletins } from '@/hooks/useBulletins';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { Headline } from './Headline';
import { SourceLink } from './SourceLink';

interface BulletinListProps<Kind extends BulletinKind> {
  kind: Kind;
  query: PagedQuery<Bulletins[Kind]>;
  isFiltered: boolean;
  /** The search box and the filters. */
  children: ReactNode;
}

export function BulletinList<Kind extends BulletinKind>({
  kind,
  query,
  isFiltered,
  children,
}: BulletinListProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const path: BulletinKind = kind;
  const words = `bulletins.${path}` as const;
  return (
    <Screen title={t(`${words}.title`)} scroll={false}>
      <PagedList
        query={query}
        keyOf={item => item.id}
        header={
          <>
            {children}
            <IndependenceNotice />
            {isFiltered && !isOnline && (
              <AppText variant="caption" tone="warning">
                {t('bulletins.storedOnly')}
              </AppText>
            )}
          </>
        }
        renderItem={item => (
          <Card>
            <Touchable onPress={() => router.push(`/${path}/${item.id}`)}>
              <Headline item={item} />
            </Touchable>
            <SourceLink sourceRef={item.sourceRef} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={isFiltered ? 'magnify' : 'bullhorn-outline'}
            title={t(isFiltered ? 'bulletins.noMatches' : `${words}.empty`)}
            message={t(
              `${words}.${isFiltered ? 'noMatchesHint' : 'emptyHint'}`
            )}
          />
        }
      />
    </Screen>
  );
}
