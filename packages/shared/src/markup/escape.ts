import { fromByteArray, toByteArray } from 'base64-js';

/** Makes a person's text stay text in HTML or SVG, between tags or inside a quoted attribute. */
export function escapeMarkup(text: string): string {
  return (
    text
      // XML has no way to write these.
      .replace(/[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g, '')
      .replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)
  );
}

export function dataUri(bytes: Uint8Array, mimeType: string): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}

export function bytesOfBase64(text: string): Uint8Array {
  // Android and iOS break their base64 into lines.
  return toByteArray(text.replace(/\s/g, ''));
}
