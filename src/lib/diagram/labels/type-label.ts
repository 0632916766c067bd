import { isJunction } from '@/lib/model/element-types';
import type { Concept } from '@/lib/model/model';

/** Returns the English type name that Archi draws in labels and legends, such as "Business Actor". */
export function getTypeLabel(concept: Concept): string {
  if (concept.kind === 'relationship') {
    return `${concept.type[0].toUpperCase()}${concept.type.slice(1)} relation`;
  }
  if (isJunction(concept.type)) return 'Junction';
  if (concept.type === 'CourseOfAction') return 'Course of Action';
  return (concept.unknownTypeName ?? concept.type).replace(/([a-z])([A-Z])/g, '$1 $2');
}
