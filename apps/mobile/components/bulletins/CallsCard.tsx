import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Call } from '@trayecto/domain/bulletins/call';
import { listsAndAssignmentsFirst } from '@trayecto/domain/bulletins/callRules';
import { IndependenceNotice } from '@/components/legal/IndependenceNotice';
import { AppText } from '@/components/ui/AppText';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { LinesSkeleton } from '@/components/ui/Skeleton';
import { useProfile } from '@/hooks/useAccount';
import { useOwnCalls } from '@/hooks/useBulletins';
import { useReadMarks } from '@/hooks/useReadMarks';
import { Headline } from './Headline';

const SHOWN = 3;

function ChosenCalls({ calls }: { calls: Call[] }): ReactElement {
  const { t } = useTranslation();
  const { isUnread, markRead } = useReadMarks();
  const isActive = useProfile().status === 'active';
  const chosen = isActive
    ? calls.filter(isUnread)
    : listsAndAssignmentsFirst(calls);
  if (chosen.length === 0)
    return (
      <AppText variant="small" tone="muted">
        {t(
          calls.length > 0
            ? 'bulletins.dashboard.upToDate'
            : 'bulletins.calls.emptyHint'
        )}
      </AppText>
    );
  return (
    <>
      {chosen.slice(0, SHOWN).map(call => (
        <Block key={call.id} onPress={() => router.push(`/calls/${call.id}`)}>
          <Headline item={call} />
        </Block>
      ))}
      {isActive && (
        <Button
          kind="text"
          label={t('bulletins.dashboard.markRead')}
          onPress={() => markRead(chosen.map(call => call.id))}
        />
      )}
      <IndependenceNotice />
    </>
  );
}

/** Unread calls for a teacher in post; lists and assignments for one who waits. */
export function CallsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      icon="bullhorn-outline"
      title={t('bulletins.calls.title')}
      onPress={() => router.push('/calls')}
    >
      <QueryView query={useOwnCalls()} skeleton={<LinesSkeleton />}>
        {calls => <ChosenCalls calls={calls} />}
      </QueryView>
    </Card>
  );
}
