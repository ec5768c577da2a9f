/** Upright, and without EXIF, so without the place where it was taken. */
export interface CleanPicture {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;
