export type XmlAttributes = Readonly<Record<string, string | undefined>>;

export interface XmlElement {
  /** The tag name as written, such as `archimate:model`. */
  readonly qualifiedName: string;
  /** The tag name without its namespace prefix. */
  readonly name: string;
  readonly attributes: XmlAttributes;
  readonly parent: XmlElement | null;
  readonly children: XmlElement[];
  text: string;
}

export function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Returns the value of `xsi:type` without its prefix, whatever prefix the attribute itself has. */
export function getSchemaType({ attributes }: XmlElement): string {
  const typeName =
    attributes['xsi:type'] ??
    attributes[Object.keys(attributes).find((name) => /^(?!xmlns:).+:type$/.test(name)) ?? ''];
  return removePrefix(typeName ?? '');
}

export function getRootNamespace({ qualifiedName, name, attributes }: XmlElement): string {
  const prefix = qualifiedName.slice(0, -name.length - 1);
  return attributes[prefix ? `xmlns:${prefix}` : 'xmlns'] ?? '';
}
