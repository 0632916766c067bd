import type { Scene, SceneNode } from '@/lib/diagram/scene';
import type { Model } from '@/lib/model/model';
import { type FindMatch, getNodeName } from '@/lib/search/find-in-view';
import { createSnippet, joinSnippets, type Snippet } from '@/lib/search/snippet';
import { getSceneItemTypeName } from '@/locales/item-names';
import type { Translate } from '@/locales/translator';

interface MatchDescription {
  readonly title: Snippet;
  /** The matched ID if there is one, the type and the container. */
  readonly subtitle: Snippet;
  /** Such as "2 of 4, Order intake, Business Process". */
  readonly accessibilityLabel: string;
}

export interface MatchContext {
  readonly model: Model;
  readonly scene: Scene;
  readonly matches: readonly FindMatch[];
  readonly query: string;
  readonly t: Translate;
}

const ID_COLUMN_COUNT = 20;
const ID_TRAILING_LENGTH = 6;

/** `titleColumnCount` is the number of Latin characters for which the title has room. */
export function describeMatch(
  context: MatchContext,
  index: number,
  titleColumnCount: number,
): MatchDescription {
  const { model, matches, query, t } = context;
  const { node, field, text } = matches[index];
  const typeName = getSceneItemTypeName(model, node, t);
  const name = getNodeTitle(context, node);
  const title = field === 'id' ? name : createSnippet(text, query, titleColumnCount);
  const container = findContainer(context, node);
  const idSnippet =
    field === 'id' &&
    joinSnippets([t('find.matchedId'), createSnippet(text, query, ID_COLUMN_COUNT, ID_TRAILING_LENGTH)], ' ');

  return {
    title,
    subtitle: joinSnippets([
      idSnippet,
      typeName,
      container && t('find.container', { name: getNodeTitle(context, container).text }),
    ]),
    accessibilityLabel: t('workspace.shapeAnnouncement', {
      index: index + 1,
      total: matches.length,
      name: title.text,
      type: typeName,
    }),
  };
}

/** An unnamed node is shown by its displayed text, or else by its type. */
function getNodeTitle({ model, scene, t }: MatchContext, node: SceneNode): Snippet {
  const name = getNodeName(model, scene.viewId, node).trim() || node.label.trim();
  return createSnippet(name || getSceneItemTypeName(model, node, t), '', Infinity);
}

function findContainer({ scene }: MatchContext, { parentId }: SceneNode): SceneNode | undefined {
  const parent = parentId === null ? undefined : scene.itemsById.get(parentId);
  return parent?.kind === 'node' ? parent : undefined;
}
