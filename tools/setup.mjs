// Installs the workspace with a pinned pnpm, so that Node is all a newcomer needs.
import { join } from 'node:path';
import { ROOT, run, unlessFresh } from './workspace.mjs';

await unlessFresh('setup', ['pnpm-lock.yaml'], join(ROOT, 'node_modules/expo'), () =>
  // Progress goes to standard error: the probe's answers are read from standard output.
  run('npx --yes pnpm@10.34.11 install --frozen-lockfile --config.confirmModulesPurge=false', [], {
    shell: true,
    stdio: ['ignore', 2, 2],
  }),
);
