import { createReadStream } from 'node:fs';
import { Command } from 'commander';
import { readSchools } from '../places/readSchools';
import { saveSchools } from '../places/schools';
import { OperatorError } from '../platform/errors';
import { withContext } from './withContext';

const MAX_MEGABYTES = 50;
const DOWNLOAD_TIMEOUT_MS = 120_000;

async function open(source: string): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//i.test(source)) return createReadStream(source);
  const { ok, status, body } = await fetch(source, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!ok || !body) throw new Error(`the address answered ${status}`);
  return body;
}

async function readWhole(source: string): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of await open(source)) {
    size += chunk.length;
    if (size > MAX_MEGABYTES * 2 ** 20)
      throw new Error(`it is larger than ${MAX_MEGABYTES} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export const importSchoolsCommand = new Command('import-schools')
  .description("add or update the public schools of the Junta's directory")
  .argument('<source>', 'the published CSV: a file or its address')
  .action(async (source: string) => {
    const bytes = await readWhole(source).catch((error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new OperatorError(`Cannot read ${source}: ${message}`);
    });
    const { schools, notPublic } = readSchools(bytes);
    await withContext(async ({ db }) => {
      const { added, known } = await saveSchools(db, schools);
      console.log(
        `Public schools: ${added} new, ${known} already known. Other rows left out: ${notPublic}.`
      );
    });
    const unplaced = schools.filter(school => school.lat === null);
    if (unplaced.length > 0)
      console.log(
        `With no usable point, so placed at their town's centre: ${unplaced.length} (the first is ${unplaced[0]!.code}).`
      );
  });
