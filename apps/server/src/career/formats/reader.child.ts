/** The child process that reads one file and exits. See `FileReader`. */
import { Worker } from 'node:worker_threads';
import { TooLarge, Unreadable } from '../reading/grid';
import type { ReaderReply, ReaderRequest } from './fileReader';
import { readFile } from './readFile';

// Node's heap limit does not count buffers, which is what a PDF inflates into.
// The watch needs its own thread because inflating never yields.
const MEMORY_WATCH = `setInterval(() => {
  if (process.memoryUsage.rss() > require('node:worker_threads').workerData)
    process.kill(process.pid, 'SIGKILL');
}, 20)`;

async function answer({ bytes, labels }: ReaderRequest): Promise<ReaderReply> {
  try {
    return { tables: await readFile(bytes, labels) };
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { refusal: error.message, isTooLarge: error instanceof TooLarge };
  }
}

process.once('disconnect', () => process.exit());
process.once('message', async (request: ReaderRequest) => {
  new Worker(MEMORY_WATCH, {
    eval: true,
    execArgv: [],
    workerData: request.memoryBytes,
  });
  process.send!(await answer(request));
});
