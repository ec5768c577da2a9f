import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  name: string;
  /** In bytes; known before anything is read, where the system tells it. */
  size: number | undefined;
  /** For `readCached` or `reencodePicture`, and then `dropCached`. */
  uri: string;
}

/** Empty if the person backs out. */
export async function pickDocuments(mimeTypes: string[], multiple = false): Promise<PickedDocument[]> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, multiple, base64: false });
  return (assets ?? []).map(({ name, size, uri }) => ({ name, size, uri }));
}
