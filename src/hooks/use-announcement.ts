import { useEffect } from 'react';

import { useServices } from '@/store/services-store';

/** Lets the screen reader finish echoing the typed character, and skips the results of a half-typed word. */
const DEBOUNCE_MS = 400;

/** Announces `message` once it has stopped changing. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message === null) return;
    const timeout = setTimeout(() => screenReader.announce(message), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [screenReader, message]);
}
