export type SqlRow = (string | number | null)[];

/** One SQLite connection with FTS5, opened on first use. Its user runs one statement at a time. */
export interface SearchDatabase {
  run(sql: string, parameters?: readonly string[]): Promise<SqlRow[]>;
  /** Deletes the file, even a damaged one. The next statement finds an empty database. */
  erase(): Promise<void>;
}

const DAMAGE = /malformed|corrupt|not a database|no such (table|column)|vtable constructor|invalid fts5|missing row/i;

export function isDamage(error: unknown): boolean {
  return error instanceof SyntaxError || DAMAGE.test(String(error));
}
