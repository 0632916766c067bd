import type { SceneItem } from '../diagram/scene';
import type { AccessType, Concept, Property, Relationship, View } from '../model/model';

export type SectionName =
  | 'name'
  | 'text'
  | 'documentation'
  | 'details'
  | 'properties'
  | 'ends'
  | 'relationships'
  | 'relationshipsOnView'
  | 'relationshipsNotDrawn'
  | 'relationshipsElsewhere'
  | 'connectedShapes'
  | 'nestedShapes'
  | 'shapes'
  | 'views'
  | 'id';

/** Sections of running text need no heading. */
export type TitledSectionName = Exclude<SectionName, 'text' | 'documentation'>;

export type Direction = 'outgoing' | 'incoming';
export type EndRole = 'source' | 'target';
export type DetailName = 'folder' | 'strength' | 'elements' | 'relationships' | 'views';

export type RowContent =
  | { readonly kind: 'header'; readonly section: TitledSectionName; readonly count?: number }
  | { readonly kind: 'toggle'; readonly section: SectionName; readonly isExpanded: boolean }
  | { readonly kind: 'text'; readonly text: string }
  | { readonly kind: 'detail'; readonly name: DetailName; readonly value: string | number }
  | { readonly kind: 'viewpoint'; readonly viewpoint: string }
  | { readonly kind: 'accessType'; readonly accessType: AccessType }
  | { readonly kind: 'property'; readonly property: Property; readonly displayedValue: string }
  | {
      readonly kind: 'relationship';
      readonly relationship: Relationship;
      readonly direction: Direction;
      readonly otherEnd: Concept;
    }
  | {
      readonly kind: 'end';
      readonly role: EndRole;
      readonly relationship: Relationship;
      readonly concept: Concept;
    }
  | { readonly kind: 'item'; readonly item: SceneItem; readonly viewId: string; readonly role?: EndRole }
  | { readonly kind: 'view'; readonly view: View; readonly occurrenceCount: number }
  | { readonly kind: 'noShapes' }
  | { readonly kind: 'warnings'; readonly count: number }
  | { readonly kind: 'id'; readonly id: string };

export type RowOfKind<Kind extends RowContent['kind']> = Extract<RowContent, { kind: Kind }>;

export type PropertiesRow = RowContent & { readonly key: string };

export interface Section {
  readonly name: SectionName;
  /** The number of entries, for the heading. */
  readonly count?: number;
  readonly rows: readonly RowContent[];
  /** Replaces `rows` until the section is expanded. */
  readonly previewRows?: readonly RowContent[];
}

/** Returns the rows of the panel's single list. Sections without rows are omitted. */
export function flattenSections(
  sections: readonly Section[],
  expandedSections: readonly SectionName[],
): PropertiesRow[] {
  return sections.flatMap(({ name, count, rows, previewRows }) => {
    if (rows.length === 0) return [];
    const isExpanded = expandedSections.includes(name);
    const visibleRows = previewRows && !isExpanded ? previewRows : rows;
    const result: PropertiesRow[] = visibleRows.map((row, index) => ({ ...row, key: `${name}:${index}` }));
    if (hasTitle(name)) result.unshift({ kind: 'header', key: `${name}:header`, section: name, count });
    if (previewRows) result.push({ kind: 'toggle', key: `${name}:toggle`, section: name, isExpanded });
    return result;
  });
}

export function findSectionStart(rows: readonly PropertiesRow[], section: SectionName): number {
  return rows.findIndex(({ key }) => key.startsWith(`${section}:`));
}

function hasTitle(name: SectionName): name is TitledSectionName {
  return name !== 'text' && name !== 'documentation';
}
