import { fork } from 'node:child_process';
import { once } from 'node:events';

export async function startServer(env: Record<string, string>) {
  const settings = {
    PORT: '0',
    RATE_LIMIT_FACTOR: '1000',
    LOG_LEVEL: 'error',
    ...env,
  };
  const child = fork(
    new URL('serverProcess.ts', import.meta.url),
    [JSON.stringify(settings)],
    {
      execArgv: ['--import', 'tsx'],
    }
  );
  const answer = async () => (await once(child, 'message'))[0].answer;
  const ask = (name: string, argument?: string) => {
    child.send([name, argument]);
    return answer();
  };
  return {
    origin: (await answer()) as string,
    /** Moves the server's clock, until the end of the test. */
    setClock: (instant?: string) => ask('setClock', instant),
    sql: (text: string) => ask('sql', text),
    drainJobs: () => ask('drainJobs'),
    stop: () => child.disconnect(),
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
