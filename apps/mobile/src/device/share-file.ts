import { safeFileName, type OutgoingFile } from '@jobsite/shared/markup';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system share sheet. */
export async function shareFile({ title, extension, mimeType, bytes }: OutgoingFile): Promise<void> {
  const folder = new Directory(Paths.cache, 'outgoing');
  folder.create({ idempotent: true });
  // The copy stays in the cache: the receiving app may read it after the sheet has closed.
  const file = new File(folder, safeFileName(title, extension));
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: title });
}
