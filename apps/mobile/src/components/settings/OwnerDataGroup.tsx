export function OwnerDataGroup(): null {
  return null;
}
