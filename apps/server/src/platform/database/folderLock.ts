import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { digest } from '../digest';
import { OperatorError } from '../errors';

/** A socket is a lock that the system frees the moment its process dies. */
function socketFor(folder: string): { address: string; isFile?: true } {
  const name = `trayecto-${digest(folder).slice(0, 24)}`;
  if (process.platform === 'linux') return { address: `\0${name}` };
  if (process.platform === 'win32') return { address: `\\\\.\\pipe\\${name}` };
  return { address: `/tmp/${name}.sock`, isFile: true };
}

async function removeIfAbandoned(file: string): Promise<void> {
  const probe = connect(file);
  await once(probe, 'connect').catch(() => rmSync(file, { force: true }));
  probe.destroy();
}

/** Two processes on one embedded database would lose commits silently. */
export async function lockFolder(folder: string): Promise<() => void> {
  const { address, isFile } = socketFor(folder);
  if (isFile) await removeIfAbandoned(address);
  const holder = createServer(socket => socket.destroy()).unref();
  try {
    await once(holder.listen(address), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Another Trayecto process is using ${folder}. Stop it, or set another DATA_DIR.`
    );
  }
  return () => void holder.close();
}
