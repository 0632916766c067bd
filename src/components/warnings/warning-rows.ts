import type { ModelWarning } from '@/lib/model/model';

export type WarningKind = ModelWarning['kind'];

type WarningRow =
  { readonly kind: 'header'; readonly section: WarningKind; readonly count: number } | ModelWarning;

interface WarningSummary {
  readonly kind: 'brokenReference' | 'unknownType' | 'largeModel';
  readonly count: number;
}

/** Broken references come last, because they can number thousands. */
const SECTION_ORDER: readonly WarningKind[] = [
  'largeModel',
  'unknownType',
  'missingImage',
  'duplicateId',
  'brokenReference',
];

export function buildWarningRows(warnings: readonly ModelWarning[]): WarningRow[] {
  return SECTION_ORDER.flatMap((section): WarningRow[] => {
    const rows = warnings.filter((warning) => warning.kind === section);
    return rows.length === 0 ? [] : [{ kind: 'header', section, count: rows.length }, ...rows];
  });
}

/** Returns one line of the banner per kind. Missing images and duplicate IDs have none. */
export function summarizeWarnings(warnings: readonly ModelWarning[]): WarningSummary[] {
  const countWarnings = (kind: WarningKind): number =>
    warnings.filter((warning) => warning.kind === kind).length;
  const summaries: WarningSummary[] = [
    { kind: 'brokenReference', count: countWarnings('brokenReference') },
    { kind: 'unknownType', count: countWarnings('unknownType') },
    {
      kind: 'largeModel',
      count: warnings.find((warning) => warning.kind === 'largeModel')?.elementCount ?? 0,
    },
  ];
  return summaries.filter((summary) => summary.count > 0);
}
