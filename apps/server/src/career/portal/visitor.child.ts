/** The child process that visits the portal. See `PortalVisitor`. */
import { FileReader } from '../formats/fileReader';
import { SyncFailure, tookTooLong } from './failure';
import { fetchCareer } from './fetchCareer';
import type { VisitNews, VisitOrder } from './portalVisitor';

const files = new FileReader();
const visits = new Map<number, Record<'go on' | 'stop', () => void>>();

const tell = (news: VisitNews): unknown => process.send!(news);

async function visit({
  id,
  credentials,
  ...portal
}: Extract<VisitOrder, { url: string }>): Promise<void> {
  const run = new AbortController();
  const steps = { 'go on': () => {}, stop: () => run.abort() };
  visits.set(id, steps);
  // It waits for the server, so that a run that has ended sends no password.
  const onStage: Parameters<typeof fetchCareer>[0]['onStage'] = stage =>
    new Promise((resolve, reject) => {
      run.signal.throwIfAborted();
      run.signal.onabort = () => reject(tookTooLong());
      steps['go on'] = resolve;
      tell({ id, stage });
    });
  try {
    const { signal } = run;
    const records = await fetchCareer(
      { ...portal, files, signal, onStage },
      credentials
    );
    tell({ id, records });
  } catch (error) {
    tell(
      error instanceof SyncFailure
        ? { id, code: error.code, reason: error.reason }
        : { id, fault: error as Error }
    );
  } finally {
    visits.delete(id);
  }
}

// Ctrl+C reaches the whole group, and the server still finishes its syncs.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.once('disconnect', () => process.exit());
process.on('message', (order: VisitOrder) => {
  if ('step' in order) visits.get(order.id)?.[order.step]();
  else void visit(order);
});
