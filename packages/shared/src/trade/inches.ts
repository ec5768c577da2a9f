export const MM_PER_INCH = 25.4;

/** The inches in a fraction that really is a length, such as the drill or wrench `1-1/8`. Not for pipe or wire sizes. */
export function inchesOf(fraction: string): number {
  return fraction.split('-').reduce((sum, part) => {
    const [top, bottom = 1] = part.split('/').map(Number);
    return sum + top / bottom;
  }, 0);
}
