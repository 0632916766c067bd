import type { ModelItem, Property } from '../../model/model';
import type { XmlElement } from '../xml/xml-element';

/** The `feature` children of a tag, by name. */
export type Features = ReadonlyMap<string, string>;

const NO_FEATURES: Features = new Map();

/** Reads the fields that the model, folders, concepts and views share. `id` is empty if the tag has none. */
export function readNativeItem({ attributes, children }: XmlElement): ModelItem {
  let documentation = attributes.documentation ?? '';
  const properties: Property[] = [];
  for (const child of children) {
    if (child.name === 'property') {
      properties.push({ key: child.attributes.key ?? '', value: child.attributes.value ?? '' });
    } else if (child.name === 'documentation' || child.name === 'purpose' || child.name === 'notes') {
      documentation = child.text;
    }
  }
  return { id: attributes.id ?? '', name: attributes.name ?? '', documentation, properties };
}

export function readFeatures({ children }: XmlElement): Features {
  let features: Map<string, string> | undefined;
  for (const { name, attributes } of children) {
    if (name === 'feature') (features ??= new Map()).set(attributes.name ?? '', attributes.value ?? '');
  }
  return features ?? NO_FEATURES;
}
