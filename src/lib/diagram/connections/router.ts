import type { Point } from '@/lib/geometry';
import type { DiagramConnection } from '@/lib/model/diagram-content';

import type { AnchorShape } from './anchors';

/**
 * Returns the polyline from the source anchor to the target anchor.
 * A router serves one view: each route depends on the routes before it.
 */
export type Router = (connection: DiagramConnection, source: AnchorShape, target: AnchorShape) => Point[];
