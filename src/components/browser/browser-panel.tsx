export function BrowserPanel(): null {
  return null;
}
