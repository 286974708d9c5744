import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { scratchFolder } from '../testing/scratch';
import { loadEnvFile } from './envFile';

const lines = ['PORT=4000', '  ', 'OPERATOR_NAME=Peña', '  # HOST=0', 'HOST=a'];

it.each([
  ['plain', Buffer.from(lines.join('\n'))],
  ['from Notepad', Buffer.from(`\ufeff${lines.join('\r\n')}`)],
  ['from PowerShell', Buffer.from(`\ufeff${lines.join('\r\n')}`, 'utf16le')],
  [
    'in Windows-1252, with bare returns',
    Buffer.from(lines.join('\r'), 'latin1'),
  ],
])('reads a .env file %s, under the real environment', (_, bytes) => {
  const path = join(scratchFolder(), '.env');
  writeFileSync(path, bytes);
  const environment = { HOST: 'b' };
  loadEnvFile(path, environment);
  expect(environment).toEqual({
    PORT: '4000',
    OPERATOR_NAME: 'Peña',
    HOST: 'b',
  });
});
