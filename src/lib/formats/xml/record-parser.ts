import { XMLParser, type MatcherView } from 'fast-xml-parser';

import { MAX_NESTING_DEPTH } from '../read-error';
import { decodeReferences } from './decode-references';
import { CDATA, COMMENT_OR_INSTRUCTION, createErrorAt, type XmlBatch } from './split-xml';
import { removePrefix, type XmlAttributes, type XmlElement } from './xml-element';

/** These tags are the bulk of a model file. */
const RECORD_NAMES = new Set(['element', 'relationship', 'view']);

// fast-xml-parser copies text one character at a time, so indentation and comments are removed first.
const IGNORABLE_REGEX = new RegExp(String.raw`(${CDATA})|${COMMENT_OR_INSTRUCTION}|(>)\s+(?=<[^!?])`, 'g');

const doNothing = (): void => {};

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

  // `updateTag` and `tagValueProcessor` discard their input, so fast-xml-parser builds no tree of its own.
  private readonly parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    trimValues: false,
    jPath: false,
    maxNestedTags: MAX_NESTING_DEPTH,
    entityDecoder: {
      decode: decodeReferences,
      setExternalEntities: doNothing,
      addInputEntities: doNothing,
      setXmlVersion: doNothing,
      reset: doNothing,
    },
    // `null` keeps a value as it is, and skips the library's conversions.
    attributeValueProcessor: () => null,
    updateTag: (qualifiedName, path, attributes) => {
      if (this.reopenedTagCount > 0) this.reopenedTagCount--;
      else this.openElement(qualifiedName, attributes, (path as MatcherView).getDepth());
      return false;
    },
    tagValueProcessor: (_tagName, text, path) => {
      this.openElements[(path as MatcherView).getDepth() - 1].text += text;
      return '';
    },
  });

  /** Returns the records that end in `batch`, in file order. */
  parseBatch(text: string, batch: XmlBatch): XmlElement[] {
    const startTags = batch.openTagsAtStart.map((name) => `<${name}>`);
    const endTags = batch.openTagsAtEnd.map((name) => `</${name}>`).reverse();
    const content = text.slice(batch.start, batch.end).replace(IGNORABLE_REGEX, '$1$2');
    this.completedRecords = [];
    this.reopenedTagCount = startTags.length;
    try {
      this.parser.parse([...startTags, content, ...endTags].join(''));
    } catch {
      // The library rejects names such as `__proto__` and `constructor` for tags and attributes.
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
