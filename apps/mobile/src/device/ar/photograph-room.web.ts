import type { Lens } from '@jobsite/shared/ar';
import type { ArSnapshot } from '@jobsite/shared/ports';
import { drawRoom, ROOM_BACKDROP } from '@jobsite/shared/practice';

const PIXELS_A_UNIT = 2;

export async function photographRoom(lens: Lens): Promise<Omit<ArSnapshot, 'frame'> | null> {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(lens.viewport.width * PIXELS_A_UNIT);
  canvas.height = Math.round(lens.viewport.height * PIXELS_A_UNIT);
  const context = canvas.getContext('2d');
  if (!context) return null;
  context.fillStyle = ROOM_BACKDROP;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(PIXELS_A_UNIT, PIXELS_A_UNIT);
  for (const { path, color, opacity } of drawRoom(lens)) {
    context.fillStyle = color;
    context.globalAlpha = opacity;
    context.fill(new Path2D(path));
  }
  const blob = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', 0.85));
  return blob && { jpeg: new Uint8Array(await blob.arrayBuffer()), width: canvas.width, height: canvas.height };
}
