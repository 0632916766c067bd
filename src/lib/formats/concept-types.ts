import {
  ELEMENT_TYPES,
  LAYER_BY_ELEMENT_TYPE,
  RELATIONSHIP_TYPES,
  type ElementType,
  type RelationshipType,
} from '../model/element-types';
import type { Element, Relationship } from '../model/model';

const ELEMENT_TYPE_BY_NAME = new Map<string, ElementType>([
  ...ELEMENT_TYPES.filter((type) => type !== 'Unknown').map((type) => [type, type] as const),
  ['Junction', 'AndJunction'],
  // The names of ArchiMate 1 and 2.
  ['BusinessActivity', 'BusinessProcess'],
  ['CommunicationPath', 'Path'],
  ['Network', 'CommunicationNetwork'],
  ['InfrastructureInterface', 'TechnologyInterface'],
  ['InfrastructureFunction', 'TechnologyFunction'],
  ['InfrastructureService', 'TechnologyService'],
]);

const RELATIONSHIP_TYPE_BY_NAME = new Map<string, RelationshipType>([
  ...RELATIONSHIP_TYPES.map((type) => [type, type] as const),
  // The names of ArchiMate 1 and 2.
  ['usedby', 'serving'],
  ['realisation', 'realization'],
  ['specialisation', 'specialization'],
]);

export function resolveElementType(typeName: string): Pick<Element, 'type' | 'layer' | 'unknownTypeName'> {
  const type = ELEMENT_TYPE_BY_NAME.get(typeName) ?? 'Unknown';
  return {
    type,
    layer: LAYER_BY_ELEMENT_TYPE[type],
    unknownTypeName: type === 'Unknown' ? typeName : undefined,
  };
}

/** Accepts `typeName` with or without the suffix `Relationship`. An unknown type is drawn as an association. */
export function resolveRelationshipType(typeName: string): Pick<Relationship, 'type' | 'unknownTypeName'> {
  const type = RELATIONSHIP_TYPE_BY_NAME.get(typeName.replace('Relationship', '').toLowerCase());
  return type ? { type } : { type: 'association', unknownTypeName: typeName };
}
