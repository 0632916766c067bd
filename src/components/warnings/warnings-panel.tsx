export function WarningsPanel(): null {
  return null;
}
