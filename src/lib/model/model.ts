import type { DiagramConnection, DiagramNode } from './diagram-content';
import type { ElementType, Layer, RelationshipType } from './element-types';

export type ModelFormat = 'archimate' | 'archive' | 'exchange';

export interface Property {
  readonly key: string;
  readonly value: string;
}

/** The fields that everything with a properties panel has. Absent text is an empty string. */
export interface ModelItem {
  readonly id: string;
  readonly name: string;
  readonly documentation: string;
  readonly properties: readonly Property[];
}

export interface Folder extends ModelItem {
  /** `null` for a top-level folder. */
  readonly parentId: string | null;
}

interface ConceptFields extends ModelItem {
  /** The name of the specialization. */
  readonly specialization: string | null;
  readonly folderId: string | null;
}

export interface Element extends ConceptFields {
  readonly kind: 'element';
  readonly type: ElementType;
  readonly layer: Layer;
  /** The type name in the file, if `type` is `Unknown`. */
  readonly unknownTypeName?: string;
}

export type AccessType = 'write' | 'read' | 'access' | 'readwrite';

export interface Relationship extends ConceptFields {
  readonly kind: 'relationship';
  readonly type: RelationshipType;
  /** The ID of an element or of another relationship. */
  readonly sourceId: string;
  /** The ID of an element or of another relationship. */
  readonly targetId: string;
  readonly accessType?: AccessType;
  readonly influenceStrength?: string;
  readonly isDirected?: boolean;
  /** The type name in the file, if it is unknown. `type` is then `association`. */
  readonly unknownTypeName?: string;
}

export type Concept = Element | Relationship;

export interface View extends ModelItem {
  readonly kind: 'view';
  readonly type: 'archimate' | 'sketch' | 'canvas';
  readonly folderId: string | null;
  /** The display name of the viewpoint, such as "Application Cooperation". */
  readonly viewpoint: string | null;
  readonly router: 'manual' | 'manhattan';
  /** The top-level nodes in paint order. */
  readonly nodes: readonly DiagramNode[];
  /** All connections in file order, including those that are not drawn. */
  readonly connections: readonly DiagramConnection[];
}

export interface ModelImage {
  readonly bytes: Uint8Array;
  readonly mimeType: string;
  readonly width: number;
  readonly height: number;
}

export type ModelWarning =
  | {
      readonly kind: 'brokenReference';
      /** What the reader skipped. */
      readonly itemKind: 'relationship' | 'node' | 'connection';
      readonly itemId: string;
      readonly missingId: string;
      /** The view that holds the skipped node or connection. */
      readonly viewId: string | null;
    }
  | { readonly kind: 'unknownType'; readonly typeName: string; readonly count: number }
  | { readonly kind: 'missingImage'; readonly imagePath: string }
  | { readonly kind: 'duplicateId'; readonly id: string }
  | { readonly kind: 'largeModel'; readonly elementCount: number };

/** An immutable model with no trace of its file format. Maps are in file order, and every ID reference resolves. */
export interface Model extends ModelItem {
  readonly folders: ReadonlyMap<string, Folder>;
  readonly elements: ReadonlyMap<string, Element>;
  readonly relationships: ReadonlyMap<string, Relationship>;
  readonly views: ReadonlyMap<string, View>;
  /** The decodable images by `imagePath`. */
  readonly images: ReadonlyMap<string, ModelImage>;
  readonly warnings: readonly ModelWarning[];
}
