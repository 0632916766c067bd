import type { AccessType, Concept, Element, Relationship } from '../../model/model';
import { resolveElementType, resolveRelationshipType } from '../concept-types';
import { getSchemaType, type XmlElement } from '../xml/xml-element';
import { readExchangeItem, type ExchangeContext } from './exchange-item';

// The schemas have no construct for these two, so Archi writes them as properties with fixed definition IDs.
const SPECIALIZATION_DEFINITION_ID = 'specialization';
const JUNCTION_TYPE_DEFINITION_ID = 'propid-junctionType';

const ACCESS_TYPES: readonly AccessType[] = ['write', 'read', 'readwrite'];

export function readExchangeElement(xml: XmlElement, context: ExchangeContext): Element {
  const fields = readConceptFields(xml, context);
  const typeName = getSchemaType(xml);
  const isOrJunction =
    typeName === 'Junction' &&
    fields.properties.some(({ key, value }) => key === JUNCTION_TYPE_DEFINITION_ID && value === 'OR');
  return Object.assign(
    fields,
    { kind: 'element' } as const,
    resolveElementType(isOrJunction ? 'OrJunction' : typeName),
  );
}

export function readExchangeRelationship(xml: XmlElement, context: ExchangeContext): Relationship {
  const { source = '', target = '', accessType, modifier, isDirected } = xml.attributes;
  const { type, unknownTypeName } = resolveRelationshipType(getSchemaType(xml));
  return Object.assign(readConceptFields(xml, context), {
    kind: 'relationship' as const,
    type,
    unknownTypeName,
    sourceId: source,
    targetId: target,
    accessType: type === 'access' ? parseAccessType(accessType) : undefined,
    influenceStrength: (type === 'influence' && modifier) || undefined,
    isDirected: (type === 'association' && (isDirected === 'true' || isDirected === '1')) || undefined,
  });
}

function readConceptFields(xml: XmlElement, context: ExchangeContext): Omit<Concept, 'kind' | 'type'> {
  const { id, name, documentation, properties } = readExchangeItem(xml, context);
  const specialization = properties.find(({ key }) => key === SPECIALIZATION_DEFINITION_ID);
  return {
    id,
    name,
    documentation,
    properties: specialization ? properties.filter((property) => property !== specialization) : properties,
    specialization: specialization?.value || null,
    folderId: null,
  };
}

/** The schema's default is unspecified access. */
function parseAccessType(text: string | undefined): AccessType {
  return ACCESS_TYPES.find((accessType) => accessType === text?.toLowerCase()) ?? 'access';
}
