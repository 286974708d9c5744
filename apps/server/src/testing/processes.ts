import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { DISCLAIMER } from '@trayecto/domain/legal/disclaimer';
import { onTestFinished } from 'vitest';
import type { Environment } from '../platform/settings';
import { PASSWORD } from './harness';
import { scratchFolder } from './scratch';

const CLI = join(import.meta.dirname, '../cli.ts');
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** Runs `trayecto` from source, with these settings and no others. */
function launch(args: string[], env: Environment) {
  const child = spawn(process.execPath, ['--import', TSX, CLI, ...args], {
    cwd: scratchFolder(),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', chunk => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  onTestFinished(async () => void (await stop('SIGKILL')));
  return { child, ended, stop, output: () => output };
}

export const runCommand = (args: string[], env: Environment = {}) =>
  launch(args, env).ended;

/** A client over a real socket, which claims to come through the TLS proxy. */
export function httpClient(origin: string, token?: string) {
  const sender = (method: string) => async (path: string, body?: object) => {
    const response = await fetch(origin + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        'x-forwarded-proto': 'https',
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  };
  return {
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    delete: sender('DELETE'),
  };
}

/** A server in a process of its own, once it says that it is ready. */
export async function serverProcess(
  command: 'start' | 'serve',
  env: Environment
) {
  const { child, ended, stop, output } = launch([command], env);
  const origin = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const ready = output().match(/ready at (http:\/\/[\d.]+:\d+)/);
      if (ready) resolve(ready[1]);
    });
    ended.then(() => reject(new Error(`The server ended:\n${output()}`)));
  });
  const guest = httpClient(origin);
  return {
    origin,
    stop,
    output,
    guest,
    withToken: (token: string) => httpClient(origin, token),
    async signUp(email: string): Promise<string> {
      const { body } = await guest.post('/auth/signup', {
        email,
        password: PASSWORD,
        disclaimerVersion: DISCLAIMER.version,
      });
      return body.token;
    },
  };
}
