import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddWays } from '@/components/career/AddWays';
import { LoginFields } from '@/components/career/sync/LoginFields';
import { PastRuns } from '@/components/career/sync/PastRuns';
import {
  callsForImport,
  SyncFailure,
} from '@/components/career/sync/SyncFailure';
import { SyncProgress } from '@/components/career/sync/SyncProgress';
import { SyncSuccess } from '@/components/career/sync/SyncSuccess';
import { FieldError } from '@/components/fields/FieldError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePortalSync } from '@/hooks/usePortalSync';
import { useSyncForm } from '@/hooks/useSyncForm';
import { useSyncOptions } from '@/hooks/useSyncRuns';
import { showHistory } from '@/utils/careerNavigation';

export default function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const options = useSyncOptions();
  const sync = usePortalSync();
  const login = useSyncForm(sync);
  const { state, dismiss } = sync;
  const title = t('career.sync.title');
  useEffect(() => dismiss, [dismiss]);

  // The keys start each state scrolled to its top, where its news is.
  if (state?.status === 'running')
    return (
      <Screen key="running" title={title}>
        <SyncProgress stage={state.stage} />
      </Screen>
    );

  if (state?.status === 'ok')
    return (
      <Screen
        key="ok"
        title={title}
        footer={
          <Button label={t('career.record.toHistory')} onPress={showHistory} />
        }
      >
        <SyncSuccess report={state.report} />
      </Screen>
    );

  return (
    <Screen
      key="login"
      title={title}
      footer={
        options.data?.available && (
          <>
            {login.form.hasFieldErrors && (
              <FieldError message={t('common.checkFields')} />
            )}
            <Button
              kind={callsForImport(state) ? 'outlined' : 'primary'}
              icon="sync"
              label={state ? t('common.retry') : t('career.sync.submit')}
              onPress={login.submit}
              needsNetwork
            />
          </>
        )
      }
    >
      {state && <SyncFailure failure={state} />}
      <QueryView query={options}>
        {({ available, practiceAccounts }) =>
          available ? (
            <LoginFields login={login} practiceAccounts={practiceAccounts} />
          ) : (
            <EmptyState
              icon="sync-off"
              title={t('career.sync.unavailable')}
              message={t('career.sync.unavailableHint')}
            />
          )
        }
      </QueryView>
      <AddWays title={t('career.sync.noPassword')} ways={['import']} />
      <PastRuns />
    </Screen>
  );
}
