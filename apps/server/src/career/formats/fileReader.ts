import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { childModule } from '../../platform/paths';
import { TooLarge, type Table, Unreadable } from '../reading/grid';

export interface ReaderRequest {
  bytes: Buffer;
  labels: string[];
  memoryBytes: number;
}

export type ReaderReply =
  { tables: Table[] } | { refusal: string; isTooLarge: boolean };

const LIMITS = { processes: 2, waiting: 20, timeMs: 20_000, memoryMb: 450 };

/** Too many files are waiting to be read. */
export class ReaderBusy extends Error {}

/** Reads files in child processes, so that none can stall or crash the server. */
export class FileReader {
  private readonly limits: typeof LIMITS;
  private readonly queue;

  constructor(limits: Partial<typeof LIMITS> = {}) {
    this.limits = { ...LIMITS, ...limits };
    this.queue = pLimit(this.limits.processes);
  }

  async read(bytes: Buffer, labels: string[] = []): Promise<Table[]> {
    const { processes, waiting } = this.limits;
    if (this.queue.activeCount + this.queue.pendingCount >= processes + waiting)
      throw new ReaderBusy();
    const reply = await this.queue(() => this.runProcess(bytes, labels));
    if ('tables' in reply) return reply.tables;
    throw new (reply.isTooLarge ? TooLarge : Unreadable)(reply.refusal);
  }

  private runProcess(bytes: Buffer, labels: string[]): Promise<ReaderReply> {
    const { memoryMb, timeMs } = this.limits;
    const { path, execArgv } = childModule('career/formats/reader.child');
    const child = fork(path, {
      execArgv: [`--max-old-space-size=${memoryMb}`, ...execArgv],
      // It handles a stranger's bytes, so it gets none of the server's secrets.
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      timeout: timeMs,
      killSignal: 'SIGKILL',
    });
    return new Promise<ReaderReply>((resolve, reject) => {
      child.once('message', reply => resolve(reply as ReaderReply));
      child.once('error', reject);
      child.once('exit', (_code, signal) =>
        resolve({
          refusal: signal
            ? 'El archivo es demasiado grande o complejo para leerlo. Guarda solo la tabla de servicios.'
            : 'No se ha podido leer el archivo. Prueba con otro formato.',
          isTooLarge: !!signal,
        })
      );
      const request = { bytes, labels, memoryBytes: memoryMb * 1024 * 1024 };
      // A child that dies early is reported by its exit.
      child.send(request satisfies ReaderRequest, () => {});
    }).finally(() => child.kill('SIGKILL'));
  }
}
