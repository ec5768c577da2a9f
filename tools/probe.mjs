// npm run probe -- SUBJECT FILE: hands JSON lines to the code that the app runs, and prints its answers.
import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runTypeScript } from './run-typescript.mjs';

const folder = join(import.meta.dirname, 'probe');
const subjects = readdirSync(folder).flatMap((name) => name.match(/^(.+)\.probe\.ts$/)?.[1] ?? []);
const [subject, file] = process.argv.slice(2);
if (!subjects.includes(subject) || !file) {
  console.error(`Usage: npm run probe -- ${subjects.join('|')} FILE`);
  process.exit(2);
}
runTypeScript(join(folder, `${subject}.probe.ts`), { args: [resolve(process.env.INIT_CWD ?? '.', file)] });
