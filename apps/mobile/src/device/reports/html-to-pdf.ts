import type { Paper } from '@jobsite/shared/reports';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** The system's web view lays the document out, and takes the PDF's title from it. */
export async function htmlToPdf(html: string, { width, height, margin }: Paper): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    // Only iOS reads these. Android takes its margins from the document's `@page` rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Otherwise Android applies the phone's font size to the page.
    textZoom: 100,
  });
  const printed = new File(uri);
  try {
    return await printed.bytes();
  } finally {
    printed.delete();
  }
}
