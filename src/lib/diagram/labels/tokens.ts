import type { AccessType, Concept, Property, View } from '@/lib/model/model';

import type { LabelSubject } from './subject';

const ACCESS_TYPE_LABELS: Record<AccessType, string> = {
  write: 'Write',
  read: 'Read',
  access: 'Access',
  readwrite: 'Read/Write',
};

const PROPERTY_TOKEN = /^property:(.+)$/s;
const PROPERTY_LIST_TOKEN = /^properties:([^:]*):(.+)$/s;

function readPropertyList(token: string, properties: readonly Property[]): string | null {
  if (token === 'properties') return properties.map(({ key, value }) => `${key}: ${value}`).join('\n');
  if (token === 'propertiesvalues') return properties.map(({ value }) => value).join('\n');
  const match = PROPERTY_LIST_TOKEN.exec(token);
  if (!match) return null;
  const [, separator, listedKey] = match;
  return properties
    .filter(({ key }) => key === listedKey)
    .map(({ value }) => value)
    .join(separator);
}

function readUnprefixedToken(token: string, concept: Concept | undefined, view: View): string | null {
  if (token === 'viewpoint') return view.viewpoint ?? 'None';
  if (token === 'strength' && concept?.type === 'influence') return concept.influenceStrength ?? '';
  if (token === 'accessType' && concept?.type === 'access') {
    return ACCESS_TYPE_LABELS[concept.accessType ?? 'write'];
  }
  return null;
}

/** Returns the value of `$prefix{token}` for the `subject` of `prefix`, or `null` if the token stays literal. */
export function readToken(
  prefix: string,
  token: string,
  subject: LabelSubject | undefined,
  view: View,
): string | null {
  switch (token) {
    case 'name':
      return subject?.item.name ?? '';
    case 'doc':
    case 'documentation':
      return subject?.item.documentation ?? '';
    case 'type':
      return subject?.typeLabel ?? '';
    case 'specialization':
      return subject?.concept?.specialization ?? '';
    case 'content':
      return prefix === '' || prefix.startsWith('connection:') ? (subject?.content ?? '') : null;
  }
  const propertyKey = PROPERTY_TOKEN.exec(token)?.[1];
  if (propertyKey) return subject?.item.properties.find(({ key }) => key === propertyKey)?.value ?? '';
  if (!subject) return null;
  return (
    readPropertyList(token, subject.item.properties) ??
    (prefix === '' ? readUnprefixedToken(token, subject.concept, view) : null)
  );
}
