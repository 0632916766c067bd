import type { DiagramConnection, DiagramItem, DiagramNode } from '@/lib/model/diagram-content';
import { isJunction } from '@/lib/model/element-types';
import type { Model, View } from '@/lib/model/model';

import { evaluateExpression } from './expression';
import { createPrefixResolver, isPrefix } from './prefixes';
import { getItemConcept } from './subject';
import { readToken } from './tokens';

/** Gives the displayed text before wrapping. An expression that does not converge gives the plain name. */
interface LabelResolver {
  getNodeLabel(node: DiagramNode): string;
  getConnectionLabel(connection: DiagramConnection): string;
}

export function createLabelResolver(model: Model, view: View): LabelResolver {
  const resolvePrefix = createPrefixResolver(model, view);

  function evaluateLabel(item: DiagramItem): string | null {
    if (!item.labelExpression) return null;
    return evaluateExpression(item.labelExpression, (prefix, token) =>
      isPrefix(prefix) ? readToken(prefix, token, resolvePrefix(item, prefix), view) : null,
    );
  }

  function getNodeLabel(node: DiagramNode): string {
    switch (node.kind) {
      case 'image':
      case 'legend':
        return '';
      case 'element': {
        const element = model.elements.get(node.refId ?? '');
        return !element || isJunction(element.type) ? '' : (evaluateLabel(node) ?? element.name);
      }
      case 'viewRef':
        return evaluateLabel(node) ?? model.views.get(node.refId ?? '')?.name ?? '';
      default:
        return evaluateLabel(node) ?? node.label ?? '';
    }
  }

  function getConnectionLabel(connection: DiagramConnection): string {
    if (connection.isLabelHidden) return '';
    const concept = getItemConcept(model, connection);
    const text = evaluateLabel(connection) ?? (concept?.name ?? connection.label ?? '').trim();
    const strength = concept?.type === 'influence' ? (concept.influenceStrength ?? '') : '';
    if (text.includes(strength)) return text;
    return text === '' ? strength : `${text} ${strength}`;
  }

  return { getNodeLabel, getConnectionLabel };
}
