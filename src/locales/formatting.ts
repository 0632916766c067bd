import type { Translator } from './translator';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const DAY_MS = 24 * 60 * 60 * 1000;
/** Further from today than this, a date without its year is ambiguous. */
const MAX_DAYS_WITHOUT_YEAR = 180;

/** The units come from the catalog, because Hermes supports the `unit` style of `Intl` only in part. */
export function formatFileSize({ t }: Translator, sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  return kilobytes < 1000
    ? t('home.kilobytes', { size: kilobytes })
    : t('home.megabytes', { size: sizeBytes / MEGABYTE });
}

/** Omits the size if `sizeBytes` is 0, which stands for an unknown size. */
export function formatNameAndSize(
  translator: Translator,
  { fileName, sizeBytes }: { readonly fileName: string; readonly sizeBytes: number },
): string {
  if (sizeBytes === 0) return fileName;
  return translator.t('home.nameAndSize', { name: fileName, size: formatFileSize(translator, sizeBytes) });
}

/** Returns "Today, 09:12", "Yesterday", "4 Jan" or "4 Jan 2025", by the calendar days from `date` to `now`. */
export function formatRecentDate({ t, locale }: Translator, date: Date, now: Date): string {
  const dayCount = getDayNumber(now) - getDayNumber(date);
  if (dayCount === 0) {
    return t('home.today', { time: date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }) });
  }
  if (dayCount === 1) return t('home.yesterday');
  const year = Math.abs(dayCount) > MAX_DAYS_WITHOUT_YEAR ? 'numeric' : undefined;
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'short', year });
}

/** Counts local calendar days, so a change to daylight saving time has no effect. */
function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}
