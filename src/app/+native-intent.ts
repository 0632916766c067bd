/**
 * Keeps system URLs from the router. Loggia has no deep links, and `IncomingFiles` receives the URL of a
 * handed-over file by itself. A launch starts on Home, and `null` keeps the current route.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
