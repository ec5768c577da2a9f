import type { SearchDatabase, SqlRow } from '@jobsite/shared/search';
import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const NAME = 'search.db';

export function openSearchDatabase(): SearchDatabase {
  let connection: SQLiteDatabase | undefined;
  return {
    async run(sql, parameters = []) {
      // FTS5 finalizes its own statements on closing, and crashes if expo-sqlite has done so first.
      connection ??= await openDatabaseAsync(NAME, { finalizeUnusedStatementsBeforeClosing: false });
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlRow[number]>>([...parameters]);
        return await result.getAllAsync();
      } finally {
        // After a failed statement this fails too, with the same error.
        await statement.finalizeAsync();
      }
    },
    async erase() {
      await connection?.closeAsync();
      connection = undefined;
      // A journal left by a kill holds old pages, and with them a person's words.
      for (const name of [NAME, `${NAME}-journal`]) {
        const file = new File(`file://${defaultDatabaseDirectory}`, name);
        if (file.exists) file.delete();
      }
    },
  };
}
