import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JobsitePdf } from '../../modules/jobsite-pdf';
import { dropCached, readCached } from '../storage/cache';
import { JPEG_QUALITY, type CleanPicture } from './picture.types';

/** Rejects what is not a picture. Never enlarges. */
export async function reencodePicture(uri: string, longSide: number): Promise<CleanPicture> {
  // Android would turn a clear ground black, and a plan's black lines with it.
  await JobsitePdf?.whitenPicture?.(uri);
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > longSide) {
    image = await context.resize(image.width > image.height ? { width: longSide } : { height: longSide }).renderAsync();
  }
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  const jpeg = await readCached(saved.uri);
  dropCached(saved.uri);
  return { jpeg, width: saved.width, height: saved.height };
}
