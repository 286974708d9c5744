import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useMemo } from 'react';
import type { SyncStage } from '@trayecto/domain/career/sync';
import { toast } from '@/services/feedback';
import {
  forgetLogin,
  rememberLogin,
  type PortalLogin,
} from '@/services/portalLogin';
import { followSync, startSync, type SyncOutcome } from '@/services/portalSync';
import { RECORDS_KEY } from './useCareer';
import { REMEMBERED_KEY } from './useRememberedLogin';
import { RUNS_KEY, useSyncRuns } from './useSyncRuns';

export type SyncState = { status: 'running'; stage: SyncStage } | SyncOutcome;

// In the account's cache, a sync outlives its screen but not a sign-out.
const STATE_KEY = ['sync-state'];

interface SyncControls {
  /** Does nothing while a sync is running. */
  start(login: PortalLogin, remember: boolean): void;
  follow(runId: string): void;
  /** Puts away an outcome that has been seen. */
  dismiss(): void;
}

function controlsFor(client: QueryClient): SyncControls {
  const show = (state: SyncState | null): void =>
    void client.setQueryData(STATE_KEY, state);
  const onStage = (stage: SyncStage): void =>
    show({ status: 'running', stage });
  const isRunning = (): boolean =>
    client.getQueryData<SyncState | null>(STATE_KEY)?.status === 'running';

  async function track(run: () => Promise<SyncOutcome | null>): Promise<void> {
    if (isRunning()) return;
    onStage('connecting');
    const outcome = await run();
    if (!outcome) return;
    await Promise.all(
      [RUNS_KEY, RECORDS_KEY, REMEMBERED_KEY].map(queryKey =>
        client.invalidateQueries({ queryKey })
      )
    );
    show(outcome);
  }

  return {
    start: (login, remember) =>
      void track(async () => {
        const { outcome, usedLogin } = await startSync(login, onStage);
        if (usedLogin && outcome?.status === 'ok' && remember)
          await rememberLogin(login).catch(() =>
            toast(t('career.sync.notRemembered'))
          );
        if (usedLogin && isRejection(outcome))
          await forgetLogin().catch(() => undefined);
        return outcome;
      }),
    follow: runId => void track(() => followSync(runId, onStage)),
    dismiss() {
      if (!isRunning()) show(null);
    },
  };
}

export const isRejection = (state: SyncState | null): boolean =>
  state?.status === 'failed' && state.code === 'BAD_CREDENTIALS';

export type PortalSync = SyncControls & { state: SyncState | null };

export function usePortalSync(): PortalSync {
  const client = useQueryClient();
  const controls = useMemo(() => controlsFor(client), [client]);
  const { data = null } = useQuery<SyncState | null>({
    queryKey: STATE_KEY,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  // A run begun before the app was closed, or on another device.
  const latest = useSyncRuns().data?.[0];
  const runningId = latest?.status === 'running' ? latest.id : null;
  useEffect(() => {
    if (runningId) controls.follow(runningId);
  }, [runningId, controls]);

  return { ...controls, state: data };
}
