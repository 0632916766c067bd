import { XMLParser, type MatcherView } from 'fast-xml-parser';

import { MAX_NESTING_DEPTH } from '../read-error';
import { decodeReferences } from './decode-references';
import { normalizeMarkup } from './normalize-markup';
import { createErrorAt, type XmlBatch } from './split-xml';
import { removePrefix, type XmlAttributes, type XmlElement } from './xml-element';

/** These tags are the bulk of a model file. */
const RECORD_NAMES = new Set(['element', 'relationship', 'view']);

/**
 * Builds the element tree of a document from consecutive batches.
 * Records are handed to the caller and left out of their parent's `children`, which bounds the memory use.
 */
export class RecordParser {
  /** Set by the first batch. */
  root: XmlElement | undefined;
  private readonly openElements: XmlElement[] = [];
  private completedRecords: XmlElement[] = [];
  private reopenedTagCount = 0;
  private pendingAttributes: Record<string, string> = {};

  // Each callback takes its input and tells fast-xml-parser to discard it, so the library builds no tree of its own.
  private readonly parser = new XMLParser({
    preserveOrder: true,
    trimValues: false,
    processEntities: false,
    jPath: false,
    maxNestedTags: MAX_NESTING_DEPTH,
    // Runs for each attribute of a tag, before `updateTag`.
    ignoreAttributes: (name, path) => {
      const value = (path as MatcherView).getAttrValue(name);
      if (typeof value === 'string') this.pendingAttributes[name] = decodeReferences(value);
      return true;
    },
    updateTag: (qualifiedName, path) => {
      if (this.reopenedTagCount > 0) this.reopenedTagCount--;
      else this.openElement(qualifiedName, this.pendingAttributes, (path as MatcherView).getDepth());
      this.pendingAttributes = {};
      return false;
    },
    tagValueProcessor: (_tagName, text, path) => {
      this.openElements[(path as MatcherView).getDepth() - 1].text += decodeReferences(text);
      return '';
    },
  });

  /** Returns the records that end in `batch`, in file order. */
  parseBatch(text: string, batch: XmlBatch): XmlElement[] {
    const startTags = batch.openTagsAtStart.map((name) => `<${name}>`);
    const endTags = batch.openTagsAtEnd.map((name) => `</${name}>`).reverse();
    const content = normalizeMarkup(text.slice(batch.start, batch.end));
    this.completedRecords = [];
    this.reopenedTagCount = startTags.length;
    try {
      this.parser.parse([...startTags, content, ...endTags].join(''));
    } catch {
      // The library rejects tag names such as `__proto__` and `constructor`.
      throw createErrorAt('malformed', text, batch.start);
    }
    this.closeElements(endTags.length);
    return this.completedRecords;
  }

  /** `depth` is 1 for the root. */
  private openElement(qualifiedName: string, attributes: XmlAttributes, depth: number): void {
    this.closeElements(depth - 1);
    const parent = depth > 1 ? this.openElements[depth - 2] : null;
    const name = removePrefix(qualifiedName);
    const element: XmlElement = { qualifiedName, name, attributes, parent, children: [], text: '' };
    this.openElements.push(element);
    if (!parent) this.root = element;
    else if (!RECORD_NAMES.has(name)) parent.children.push(element);
  }

  private closeElements(remainingDepth: number): void {
    while (this.openElements.length > remainingDepth) {
      const element = this.openElements.pop()!;
      if (RECORD_NAMES.has(element.name)) this.completedRecords.push(element);
    }
  }
}
