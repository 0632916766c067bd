import type { Language } from '../../language';
import type { ModelItem, Property } from '../../model/model';
import type { ModelDraft, Mutable } from '../model-draft';
import { findChild, listChildren, type XmlElement } from '../xml/xml-element';

export interface ExchangeContext {
  readonly draft: ModelDraft;
  readonly language: Language;
  /** Collects every property. Until the definitions are read, `key` holds the ID of its definition. */
  readonly properties: Mutable<Property>[];
}

/** Reads the fields that the model, folders, concepts and views share. `id` is empty if the tag has none. */
export function readExchangeItem(xml: XmlElement, context: ExchangeContext): ModelItem {
  const { language } = context;
  return {
    id: xml.attributes.identifier ?? '',
    name: readName(xml, language),
    documentation: readText(xml, 'documentation', language),
    properties: listChildren(findChild(xml, 'properties'), 'property').map((propertyXml) => {
      const { propertyDefinitionRef, identifierref } = propertyXml.attributes;
      const property = {
        key: propertyDefinitionRef ?? identifierref ?? '',
        value: collapseXmlWhitespace(readText(propertyXml, 'value', language)),
      };
      context.properties.push(property);
      return property;
    }),
  };
}

/** Schema 2.1, folders and groups have `label` in place of `name`. */
export function readName(xml: XmlElement, language: Language): string {
  return collapseXmlWhitespace(readText(xml, 'name', language) || readText(xml, 'label', language));
}

/** Returns the text of the child `tagName` in `language`, or else in the first language that has any. */
export function readText(xml: XmlElement, tagName: string, language: Language): string {
  let firstText = '';
  for (const child of xml.children) {
    if (child.name !== tagName || child.text === '') continue;
    const languageTag = child.attributes['xml:lang'];
    if (languageTag === language || languageTag?.toLowerCase().split(/[-_]/)[0] === language)
      return child.text;
    firstText ||= child.text;
  }
  return firstText;
}

/** Replaces the definition IDs in `context.properties` by the names of the definitions. */
export function resolvePropertyKeys(root: XmlElement, { language, properties }: ExchangeContext): void {
  const definitions =
    (findChild(root, 'propertyDefinitions') ?? findChild(root, 'propertydefs'))?.children ?? [];
  const nameById = new Map(
    definitions.map((xml) => [xml.attributes.identifier, xml.attributes.name ?? readName(xml, language)]),
  );
  for (const property of properties) property.key = nameById.get(property.key) ?? property.key;
}

function collapseXmlWhitespace(text: string): string {
  return text.replace(/[ \t\n]{2,}|[\t\n]/g, ' ').trim();
}
