import { fork, type ChildProcess } from 'node:child_process';
import { aborted } from 'node:util';
import type { SyncErrorCode, SyncStage } from '@trayecto/domain/career/sync';
import { MINUTE_MS } from '../../platform/clock';
import { childModule } from '../../platform/paths';
import type { ReadRecord } from '../reading/grid';
import { SyncFailure, tookTooLong } from './failure';
import type { PortalVisit } from './fetchCareer';
import type { Credentials } from './fillIn';

const MEMORY_MB = 1024;
const IDLE_MS = 10 * MINUTE_MS;

export type VisitOrder = { id: number } & (
  | (Pick<PortalVisit, 'url' | 'origins'> & { credentials: Credentials })
  | { step: 'go on' | 'stop' }
);

export type VisitNews = { id: number } & (
  | { stage: SyncStage }
  | { records: ReadRecord[] }
  | { code: SyncErrorCode; reason: string }
  | { fault: Error }
);

interface Host {
  child: ChildProcess;
  visits: Map<number, (news: VisitNews) => void>;
  idle?: NodeJS.Timeout;
}

/**
 * Visits the portal from a child process, since a large page takes seconds to
 * read. Syncs share one, which spares each the time that it takes to start.
 */
export class PortalVisitor {
  private host: Host | undefined;
  private lastId = 0;

  /** As `fetchCareer`. */
  async visit(
    { url, origins, signal, onStage }: Omit<PortalVisit, 'files'>,
    credentials: Credentials
  ): Promise<ReadRecord[]> {
    const host = (this.host ??= this.start());
    const id = ++this.lastId;
    // A child that has died is reported by its exit.
    const order = (message: VisitOrder): unknown =>
      host.child.send(message, () => {});
    clearTimeout(host.idle);
    try {
      return await new Promise((resolve, reject) => {
        void aborted(signal, host).then(() => reject(tookTooLong()));
        host.visits.set(id, news => {
          if ('records' in news) resolve(news.records);
          else if ('fault' in news) reject(news.fault);
          else if ('code' in news)
            reject(new SyncFailure(news.code, news.reason));
          else
            onStage(news.stage).then(
              () => order({ id, step: 'go on' }),
              reject
            );
        });
        order({ id, url, origins, credentials });
      });
    } finally {
      order({ id, step: 'stop' });
      host.visits.delete(id);
      // It may be stuck on a page, so later syncs get another.
      if (signal.aborted) this.retire(host);
      if (host.visits.size === 0) this.dismiss(host);
    }
  }

  private start(): Host {
    const { path, execArgv } = childModule('career/portal/visitor.child');
    const child = fork(path, {
      execArgv: [`--max-old-space-size=${MEMORY_MB}`, ...execArgv],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const host: Host = { child, visits: new Map() };
    const giveUp = (): void => {
      this.retire(host);
      for (const [id, hear] of host.visits)
        hear({ id, code: 'TIMEOUT', reason: 'the reading process ended' });
    };
    child.on('message', (news: VisitNews) => host.visits.get(news.id)?.(news));
    child.on('exit', giveUp).on('error', giveUp).unref();
    child.channel?.unref();
    return host;
  }

  private retire(host: Host): void {
    if (this.host === host) this.host = undefined;
  }

  private dismiss(host: Host): void {
    const end = (): void => {
      this.retire(host);
      host.child.kill('SIGKILL');
    };
    if (this.host === host) host.idle = setTimeout(end, IDLE_MS).unref();
    else end();
  }
}
