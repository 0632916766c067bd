import type { Checkpoint } from '../batching';
import type { DiagramConnection, DiagramNode } from '../model/diagram-content';
import type { Element, Folder, ModelItem, ModelWarning, Relationship, View } from '../model/model';
import type { XmlElement } from './xml/xml-element';

export type Mutable<T> = { -readonly [Key in keyof T]: T[Key] };
export type DraftConcept = Mutable<Element> | Mutable<Relationship>;

export interface DraftNode extends Mutable<DiagramNode> {
  children: DraftNode[];
}

export interface DraftView extends Mutable<View> {
  nodes: DraftNode[];
  connections: DiagramConnection[];
}

/** Reads one file format into a `ModelDraft`. */
export interface FormatReader {
  readonly format: 'archimate' | 'exchange';
  readonly formatVersion: string | null;
  /** Receives each `element`, `relationship` and `view` tag, in file order. */
  readRecord(record: XmlElement): void;
  /** Runs when the root is complete. Applies what can follow its uses in the file, and returns the model's own fields. */
  finish(checkpoint: Checkpoint): Promise<ModelItem>;
}

/** The number of items that a pass over the draft handles between two checkpoints. */
export const ITEM_BATCH_SIZE = 1000;

const LARGE_MODEL_ELEMENT_COUNT = 20_000;

/** The content of a file while it is read. Its references are not checked yet. */
export class ModelDraft {
  readonly folders = new Map<string, Mutable<Folder>>();
  readonly elements = new Map<string, Mutable<Element>>();
  readonly relationships = new Map<string, Mutable<Relationship>>();
  readonly views = new Map<string, DraftView>();
  readonly duplicateIds = new Set<string>();
  private readonly countByUnknownType = new Map<string, number>();
  private generatedIdCount = 0;

  /** Returns `false` for a repeated ID, of which the first declaration wins. */
  addItem(item: DraftConcept | DraftView): boolean {
    if (this.findItem(item.id)) {
      this.duplicateIds.add(item.id);
      return false;
    }
    if (item.kind === 'view') this.views.set(item.id, item);
    else if (item.kind === 'element') this.elements.set(item.id, item);
    else this.relationships.set(item.id, item);
    if (item.kind !== 'view' && item.unknownTypeName !== undefined)
      this.reportUnknownType(item.unknownTypeName);
    return true;
  }

  findItem(id: string): DraftConcept | DraftView | undefined {
    return this.elements.get(id) ?? this.relationships.get(id) ?? this.views.get(id);
  }

  /** Only the nesting refers to a folder, so an absent or repeated ID is replaced. */
  addFolder(item: ModelItem, parentId: string | null): Mutable<Folder> {
    const id = item.id === '' || this.folders.has(item.id) ? this.generateId() : item.id;
    const folder = { ...item, id, parentId };
    this.folders.set(id, folder);
    return folder;
  }

  /** Returns an ID for an item that has none in the file. */
  generateId(): string {
    return `generated-id-${++this.generatedIdCount}`;
  }

  reportUnknownType(typeName: string): void {
    this.countByUnknownType.set(typeName, (this.countByUnknownType.get(typeName) ?? 0) + 1);
  }

  listWarnings(): ModelWarning[] {
    const elementCount = this.elements.size;
    return [
      ...[...this.countByUnknownType].map(
        ([typeName, count]) => ({ kind: 'unknownType', typeName, count }) as const,
      ),
      ...[...this.duplicateIds].map((id) => ({ kind: 'duplicateId', id }) as const),
      ...(elementCount > LARGE_MODEL_ELEMENT_COUNT ? [{ kind: 'largeModel', elementCount } as const] : []),
    ];
  }
}

/** Visits each node before its children. */
export function forEachNode(
  nodes: readonly DraftNode[],
  visitNode: (node: DraftNode, parent: DraftNode | null) => void,
  parent: DraftNode | null = null,
): void {
  for (const node of nodes) {
    visitNode(node, parent);
    if (node.children.length > 0) forEachNode(node.children, visitNode, node);
  }
}
