// Copies the libraries that browsers load as plain files, and Metro cannot bundle, into the app's public folder.
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { APP, ROOT } from './workspace.mjs';

const VENDOR = {
  sqlite: '@sqlite.org/sqlite-wasm/dist',
  'pdfjs/pdf.min.mjs': 'pdfjs-dist/legacy/build/pdf.min.mjs',
  'pdfjs/pdf.worker.min.mjs': 'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  'pdfjs/cmaps': 'pdfjs-dist/cmaps',
  'pdfjs/iccs': 'pdfjs-dist/iccs',
  'pdfjs/standard_fonts': 'pdfjs-dist/standard_fonts',
  'pdfjs/wasm': 'pdfjs-dist/wasm',
};

for (const [to, from] of Object.entries(VENDOR)) {
  cpSync(join(ROOT, 'node_modules', from), join(APP, 'public/vendor', to), { recursive: true });
}
