import type { DiagramConnection, PlainLineEnd } from '@/lib/model/diagram-content';
import type { RelationshipType } from '@/lib/model/element-types';
import type { AccessType, Relationship } from '@/lib/model/model';

import type { LineEndName } from './line-ends';

export interface LineStyle {
  readonly dashArray?: readonly number[];
  readonly sourceEnd?: LineEndName;
  readonly targetEnd?: LineEndName;
}

export const DEFAULT_LINE_COLOR = '#000000';

const DASHED = [6, 3];
const DOTTED = [2, 2];

export const RELATIONSHIP_STYLES: Record<RelationshipType, LineStyle> = {
  composition: { sourceEnd: 'filledDiamond' },
  aggregation: { sourceEnd: 'hollowDiamond' },
  assignment: { sourceEnd: 'disc', targetEnd: 'filledArrow' },
  // Archi draws realization dotted, like access. The ArchiMate standard draws it dashed.
  realization: { dashArray: [5, 3], targetEnd: 'hollowTriangle' },
  serving: { targetEnd: 'openArrow' },
  access: { dashArray: DOTTED, targetEnd: 'openArrow' },
  influence: { dashArray: DASHED, targetEnd: 'openArrow' },
  triggering: { targetEnd: 'filledArrow' },
  flow: { dashArray: DASHED, targetEnd: 'filledArrow' },
  specialization: { targetEnd: 'hollowTriangle' },
  association: {},
};

const ACCESS_STYLES: Record<AccessType, LineStyle> = {
  write: RELATIONSHIP_STYLES.access,
  read: { dashArray: DOTTED, sourceEnd: 'openArrow' },
  readwrite: { dashArray: DOTTED, sourceEnd: 'openArrow', targetEnd: 'openArrow' },
  access: { dashArray: DOTTED },
};

const DIRECTED_ASSOCIATION_STYLE: LineStyle = { targetEnd: 'halfArrow' };

const PLAIN_DASH_ARRAYS = { dashed: [4, 4], dotted: [1, 4] };

const PLAIN_ENDS: Record<PlainLineEnd, LineEndName> = {
  filled: 'filledTriangle',
  hollow: 'hollowTriangle',
  open: 'wideOpenArrow',
};

/** The types whose ends a junction cannot hide. */
const FIXED_END_TYPES: readonly RelationshipType[] = [
  'composition',
  'aggregation',
  'specialization',
  'association',
];

export function getPlainStyle({ lineStyle, sourceEnd, targetEnd }: DiagramConnection): LineStyle {
  return {
    dashArray: lineStyle && PLAIN_DASH_ARRAYS[lineStyle],
    sourceEnd: sourceEnd && PLAIN_ENDS[sourceEnd],
    targetEnd: targetEnd && PLAIN_ENDS[targetEnd],
  };
}

function getFullStyle({ type, accessType, isDirected }: Relationship): LineStyle {
  if (type === 'access') return ACCESS_STYLES[accessType ?? 'write'];
  if (type === 'association' && isDirected) return DIRECTED_ASSOCIATION_STYLE;
  return RELATIONSHIP_STYLES[type];
}

/** `sourceHidesEnds` and `targetHidesEnds` are true at a junction with `hidesJunctionArrows`. */
export function getRelationshipStyle(
  relationship: Relationship,
  sourceHidesEnds: boolean,
  targetHidesEnds: boolean,
): LineStyle {
  const style = getFullStyle(relationship);
  if (!(sourceHidesEnds || targetHidesEnds) || FIXED_END_TYPES.includes(relationship.type)) return style;
  return {
    dashArray: style.dashArray,
    sourceEnd: sourceHidesEnds && relationship.type === 'assignment' ? undefined : style.sourceEnd,
    targetEnd: targetHidesEnds ? undefined : style.targetEnd,
  };
}
