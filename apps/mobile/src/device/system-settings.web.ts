// A page may not open its browser's settings.
export async function openSystemSettings(): Promise<boolean> {
  return false;
}
