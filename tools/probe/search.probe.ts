import type { SearchEngine } from '@jobsite/shared/search';
import type { LanguageCode } from '@jobsite/shared/types';
import { FakeDatabase } from '../../packages/shared/src/search/fake-database';
import { searchOverReports, type ReportText } from '../../packages/shared/src/search/fake-reports';
import { inputLines, printAnswer } from './lines';

type Line = { type: 'index'; lang: LanguageCode; docs: ReportText[] } | { type: 'query'; id: string; text: string };

const database = new FakeDatabase();
let engine: SearchEngine | undefined;
let ids: string[] = [];

for await (const line of inputLines<Line>()) {
  if (line.type === 'index') {
    // A record's id has a fixed form, so the documents are numbered.
    ids = line.docs.map(({ id }) => id);
    const reports = line.docs.map((doc, index) => ({ ...doc, id: String(index) }));
    engine = await searchOverReports(database, line.lang, reports);
  } else {
    const results = await engine?.search(line.text, { limit: 20 });
    printAnswer({ id: line.id, hits: results?.groups[0]?.entries.map(({ id }) => ids[Number(id)]) ?? [] });
  }
}
