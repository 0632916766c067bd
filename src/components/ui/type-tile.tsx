import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { Primitives } from '@/components/diagram/scene-items';
import { Sizes, Themes } from '@/constants/theme';
import { createRelationshipIcon } from '@/lib/diagram/connections/relationship-icon';
import type { PathPrimitive, SceneItem } from '@/lib/diagram/scene';
import { getTypeIcon } from '@/lib/diagram/type-icons';
import type { NodeKind } from '@/lib/model/diagram-content';
import { getConcept } from '@/lib/model/lookup';
import type { Concept, Model, View as ModelView } from '@/lib/model/model';

import type { IconName } from './icon';
import { getTileRadius, IconTile } from './icon-tile';

const ICON_BOX = { x: 0, y: 0, width: 24, height: 24 };
const ICON_SIZE_RATIO = 0.8;

export const ITEM_ICONS = {
  element: 'square',
  group: 'folder',
  note: 'file-text',
  legend: 'list',
  viewRef: 'layout',
  image: 'image',
  sketchSticky: 'file-text',
  sketchActor: 'user',
  canvasBlock: 'square',
  canvasSticky: 'file-text',
  connection: 'minus',
} as const satisfies Record<NodeKind | 'connection', IconName>;

/** The icon of an element's, relationship's or view's type. Notation keeps its colors in every theme. */
export function TypeTile({
  item,
  size = Sizes.tile,
}: {
  item: Concept | ModelView;
  size?: number;
}): ReactNode {
  switch (item.kind) {
    case 'view':
      return <IconTile name={ITEM_ICONS.viewRef} size={size} />;
    case 'element':
      return <NotationTile {...getTypeIcon(item.type)} size={size} />;
    case 'relationship':
      return (
        <NotationTile
          primitives={createRelationshipIcon(item.type, ICON_BOX)}
          fillColor={Themes.light.background}
          lineColor={Themes.light.border}
          size={size}
        />
      );
  }
}

export function SceneItemTile({ model, item }: { model: Model; item: SceneItem }): ReactNode {
  const concept = item.refId === null ? undefined : getConcept(model, item.refId);
  return concept ? (
    <TypeTile item={concept} />
  ) : (
    <IconTile name={ITEM_ICONS[item.kind === 'node' ? item.nodeKind : 'connection']} />
  );
}

interface NotationTileProps {
  primitives: readonly PathPrimitive[];
  fillColor: string;
  lineColor: string;
  size: number;
}

function NotationTile({ primitives, fillColor, lineColor, size }: NotationTileProps): ReactNode {
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: getTileRadius(size),
    backgroundColor: fillColor,
    borderColor: lineColor,
  };
  return (
    <View aria-hidden style={[styles.tile, tileStyle]}>
      <Svg
        width={size * ICON_SIZE_RATIO}
        height={size * ICON_SIZE_RATIO}
        viewBox={`0 0 ${ICON_BOX.width} ${ICON_BOX.height}`}
      >
        <Primitives primitives={primitives} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
