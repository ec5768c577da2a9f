// What every script here needs: the workspace's folders, a way to run a program, and work that is skipped when fresh.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'apps/mobile');
export const WEB_BUILD = join(APP, 'dist/web');
export const CACHE = join(ROOT, 'node_modules/.cache/jobsite');

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Runs a program and ends this process if it fails. */
export function run(command, args, options = {}) {
  const { status } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (status !== 0) process.exit(status ?? 1);
}

export function runExpo(args) {
  const cli = join(ROOT, 'node_modules/expo/bin/cli');
  run(process.execPath, [cli, ...args], { cwd: APP, env: { ...process.env, ...QUIET_EXPO } });
}

function filesUnder(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => (name === 'node_modules' ? [] : filesUnder(join(path, name))));
}

/** Does `work` unless `output` exists and was made from the same `inputs`, which are paths from the root. */
export async function unlessFresh(name, inputs, output, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap((input) => filesUnder(join(ROOT, input)))) {
    if (!file.endsWith('.test.ts')) hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const stamp = join(CACHE, `${name}.stamp`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await work();
  mkdirSync(CACHE, { recursive: true });
  writeFileSync(stamp, digest);
}
