import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { Primitives } from '@/components/diagram/scene-items';
import { Radius, Shadows } from '@/constants/theme';
import { getViewBox } from '@/lib/export/svg-elements';
import type { ElementType } from '@/lib/model/element-types';
import { useTheme } from '@/store/theme-store';

import { drawIllustrationDiagram, ILLUSTRATION_BOUNDS } from './illustration-diagram';

const SHEET_WIDTH = 208;
const SHEET_HEIGHT = (SHEET_WIDTH * ILLUSTRATION_BOUNDS.height) / ILLUSTRATION_BOUNDS.width;

// prettier-ignore
const BACK_TYPES: readonly ElementType[] = [
  'ApplicationService', 'ApplicationService', 'ApplicationService',
  'ApplicationComponent', 'ApplicationComponent', 'ApplicationComponent',
  'Node', 'SystemSoftware', 'Device',
];
// prettier-ignore
const FRONT_TYPES: readonly ElementType[] = [
  'BusinessService', 'BusinessService', 'Capability',
  'BusinessProcess', 'BusinessProcess', 'BusinessProcess',
  'ApplicationService', 'ApplicationComponent', 'ApplicationService',
];

/** Two tilted sheets with a small view on each. */
export function HomeIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.illustration}>
      <DiagramSheet types={BACK_TYPES} style={styles.backSheet} />
      <DiagramSheet types={FRONT_TYPES} style={styles.frontSheet} />
    </View>
  );
}

function DiagramSheet({
  types,
  style,
}: {
  types: readonly ElementType[];
  style: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.sheet, { backgroundColor: colors.diagramBackground, borderColor: colors.border }, style]}
    >
      <Svg width={SHEET_WIDTH} height={SHEET_HEIGHT} viewBox={getViewBox(ILLUSTRATION_BOUNDS)}>
        <Primitives primitives={drawIllustrationDiagram(types)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 276, height: 190 },
  sheet: { position: 'absolute', borderWidth: 1, borderRadius: Radius.lg, boxShadow: Shadows.panel },
  backSheet: { left: 8, top: 32, transform: [{ rotate: '-8deg' }] },
  frontSheet: { right: 6, top: 14, transform: [{ rotate: '4deg' }] },
});
