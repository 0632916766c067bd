import type { DiagramConnection } from '@/lib/model/diagram-content';
import { appendToMultimap } from '@/lib/multimap';

/**
 * Returns `connections` in file order, except that each follows the connections on which it ends.
 * It omits those that depend on a cycle, or on an ID that is neither a node nor in `connections`.
 */
export function sortForRouting(
  connections: readonly DiagramConnection[],
  nodeIds: { has(id: string): boolean },
): DiagramConnection[] {
  const sortedConnections: DiagramConnection[] = [];
  const sortedIds = new Set<string>();
  const dependentsById = new Map<string, DiagramConnection[]>();
  const isAvailable = (id: string): boolean => nodeIds.has(id) || sortedIds.has(id);

  const queue = [...connections];
  for (let index = 0; index < queue.length; index++) {
    const connection = queue[index];
    if (!isAvailable(connection.sourceId)) {
      appendToMultimap(dependentsById, connection.sourceId, connection);
    } else if (!isAvailable(connection.targetId)) {
      appendToMultimap(dependentsById, connection.targetId, connection);
    } else {
      sortedConnections.push(connection);
      sortedIds.add(connection.id);
      dependentsById.get(connection.id)?.forEach((dependent) => queue.push(dependent));
      dependentsById.delete(connection.id);
    }
  }
  return sortedConnections;
}
