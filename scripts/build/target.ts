import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';

/** Something built into `dist/<name>`. */
export interface Target {
  name: string;
  /** Files and folders, beside those that every target depends on. */
  inputs: string[];
  /** Variables that end up in the output. */
  environment?: RegExp;
  build(outDir: string): Promise<void>;
}

const SHARED_INPUTS = ['package-lock.json', 'packages/domain', 'scripts/build'];
const NOT_AN_INPUT =
  /^(node_modules|testing|android|ios|\.expo|expo-env\.d\.ts)$|\.test\.tsx?$|\.tsbuildinfo$/;

export function filesUnder(path: string, skipped = NOT_AN_INPUT): string[] {
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .filter(name => !skipped.test(name))
    .sort()
    .flatMap(name => filesUnder(join(path, name), skipped));
}

function fingerprint({ inputs, environment }: Target): string {
  const hash = createHash('sha256');
  for (const input of [...SHARED_INPUTS, ...inputs])
    for (const file of filesUnder(input))
      hash.update(`${file}\0`).update(fs.readFileSync(file));
  for (const [name, value] of Object.entries(process.env).sort())
    if (environment?.test(name)) hash.update(`${name}=${value}\0`);
  return hash.digest('hex');
}

export async function buildIfStale(target: Target): Promise<void> {
  const outDir = join('dist', target.name);
  const stamp = `${outDir}.stamp`;
  const wanted = fingerprint(target);
  const isBuilt = fs.existsSync(outDir) && fs.existsSync(stamp);
  if (isBuilt && fs.readFileSync(stamp, 'utf8') === wanted) return;

  // Progress goes to stderr: `npm pack` keeps stdout for the tarball's name.
  console.error(`Building ${target.name}…`);
  for (const path of [stamp, outDir])
    fs.rmSync(path, { recursive: true, force: true });
  await target.build(outDir);
  fs.writeFileSync(stamp, wanted);
}
