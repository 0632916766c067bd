import type { AccessType } from '../../model/model';
import { resolveElementType, resolveRelationshipType } from '../concept-types';
import type { DraftConcept } from '../model-draft';
import type { XmlElement } from '../xml/xml-element';
import { readNativeItem } from './native-item';
import { selectByIndex } from './native-style';
import type { VersionRules } from './native-version';

const ACCESS_TYPES: readonly AccessType[] = ['write', 'read', 'access', 'readwrite'];

export function readNativeConcept(xml: XmlElement, typeName: string, rules: VersionRules): DraftConcept {
  const { attributes } = xml;
  const { id, name, documentation, properties } = readNativeItem(xml);
  const fields = { id, name, documentation, properties, specialization: null, folderId: null };

  if (!typeName.endsWith('Relationship') && !(attributes.source && attributes.target)) {
    const isOrJunction = typeName === 'Junction' && attributes.type?.toLowerCase() === 'or';
    return Object.assign(
      fields,
      { kind: 'element' } as const,
      resolveElementType(isOrJunction ? 'OrJunction' : typeName),
    );
  }

  const { type, unknownTypeName } = resolveRelationshipType(typeName);
  if (rules.hasDefaultNames && isDefaultName(name, typeName)) fields.name = '';
  return Object.assign(fields, {
    kind: 'relationship' as const,
    type,
    unknownTypeName,
    sourceId: attributes.source ?? '',
    targetId: attributes.target ?? '',
    accessType:
      type === 'access' ? (selectByIndex(ACCESS_TYPES, attributes.accessType) ?? 'write') : undefined,
    influenceStrength: (type === 'influence' && attributes.strength) || undefined,
    isDirected: (type === 'association' && attributes.directed === 'true') || undefined,
  });
}

/** The default name of a `UsedByRelationship` is "Used By relation". */
function isDefaultName(name: string, typeName: string): boolean {
  return `${name.replace(/ /g, '')}ship`.toLowerCase() === typeName.toLowerCase();
}
