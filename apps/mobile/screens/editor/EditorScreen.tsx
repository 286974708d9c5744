import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BulletinKind } from '@trayecto/domain/bulletins/bulletin';
import { MAX_PAGE_SIZE } from '@trayecto/domain/common/limits';
import { DraftCard } from '@/components/editor/DraftCard';
import { EditorLinks } from '@/components/editor/EditorLinks';
import { ReviewBar } from '@/components/editor/ReviewBar';
import { CheckField } from '@/components/fields/CheckField';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionTitle } from '@/components/ui/InsetGroup';
import { PagedList } from '@/components/ui/PagedList';
import { Pills } from '@/components/ui/Pills';
import { Screen } from '@/components/ui/Screen';
import { useDrafts } from '@/hooks/useEditor';

export default function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<BulletinKind>('calls');
  const [ids, setIds] = useState<string[]>([]);
  const lists = { calls: useDrafts('calls'), news: useDrafts('news') };
  const query = useDrafts(kind);
  const drafts = query.data ?? [];
  const selected = drafts.filter(draft => ids.includes(draft.id));
  // As many as the server takes at once.
  const selectable = drafts.slice(0, MAX_PAGE_SIZE).map(draft => draft.id);

  const toggle = (id: string): void =>
    setIds(ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id]);

  function labelOf(name: BulletinKind): string {
    const { data, hasNextPage } = lists[name];
    const count = data ? ` (${data.length}${hasNextPage ? '+' : ''})` : '';
    return t(`bulletins.${name}.title`) + count;
  }

  return (
    <Screen
      title={t('editor.title')}
      scroll={false}
      footer={
        selected.length > 0 ? (
          <ReviewBar
            kind={kind}
            selected={selected}
            onDone={() => setIds([])}
          />
        ) : (
          <Button
            icon="plus"
            label={t(`editor.${kind}.write`)}
            onPress={() => router.push(`/editor/${kind}/new`)}
            needsNetwork
          />
        )
      }
    >
      <PagedList
        query={query}
        keyOf={draft => draft.id}
        header={
          <>
            <EditorLinks />
            <SectionTitle>{t('editor.drafts')}</SectionTitle>
            <Pills<BulletinKind>
              wrap
              label={t('editor.drafts')}
              options={[
                { value: 'calls', label: labelOf('calls') },
                { value: 'news', label: labelOf('news') },
              ]}
              value={kind}
              onChange={setKind}
            />
            {drafts.length > 1 && (
              <CheckField
                label={t('editor.selectAll')}
                value={selectable.every(id => ids.includes(id))}
                onChange={isOn => setIds(isOn ? selectable : [])}
              />
            )}
          </>
        }
        renderItem={draft => (
          <DraftCard
            draft={draft}
            isSelected={ids.includes(draft.id)}
            onToggle={() => toggle(draft.id)}
          />
        )}
        empty={
          <EmptyState
            icon="check-all"
            title={t('editor.noDrafts')}
            message={t('editor.noDraftsHint')}
          />
        }
      />
    </Screen>
  );
}
