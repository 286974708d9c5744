import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulletinKind } from '@trayecto/domain/bulletins/bulletin';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBulletin, type Bulletins } from '@/hooks/useBulletins';
import { hasCode } from '@/services/apiError';

interface BulletinFrameProps<Kind extends BulletinKind> {
  kind: Kind;
  /** For a form: it starts from the server's version, which then stays put. */
  isForEditing?: boolean;
  children: (item: Bulletins[Kind]) => ReactElement;
}

/** Finds the route's item, and is the screen until there is one. */
export function BulletinFrame<Kind extends BulletinKind>({
  kind,
  isForEditing,
  children,
}: BulletinFrameProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useBulletin(kind, id);
  const [edited, setEdited] = useState<Bulletins[Kind]>();
  const isFresh = query.isFetchedAfterMount && !query.error;
  if (isForEditing && isFresh && !edited) setEdited(query.data);

  const isGone = hasCode(query.error, 'NOT_FOUND');
  const item = isForEditing ? edited : !isGone && query.data;
  if (item) return children(item);

  const path: BulletinKind = kind;
  return (
    <Screen title={t(`bulletins.${path}.one`)}>
      {isGone ? (
        <EmptyState
          icon="file-remove-outline"
          title={t('bulletins.gone')}
          message={t('bulletins.goneHint')}
        >
          <Button
            kind="outlined"
            label={t(`bulletins.${path}.seeAll`)}
            onPress={() => router.dismissTo(`/${path}`)}
          />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
