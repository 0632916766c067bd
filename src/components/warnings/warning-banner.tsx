export function WarningBanner(): null {
  return null;
}
