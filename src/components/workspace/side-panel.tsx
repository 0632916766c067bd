import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Overlay } from '@/components/ui/overlay';
import type { PanelProps } from '@/components/ui/panel-props';
import { PanelSurface } from '@/components/ui/panel-surface';
import { Shadows, Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useDismiss } from '@/hooks/use-dismiss';
import { useLayout } from '@/hooks/use-layout';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import { clamp } from '@/lib/geometry';
import { useKeyboardHeight } from '@/store/keyboard-store';
import { useTheme } from '@/store/theme-store';

const WIDTH_LIMITS = { left: [272, 320], right: [300, 360] } as const;
const WIDTH_RATIO = 0.27;

interface SidePanelProps extends PanelProps {
  /** The left panel is the browser's sidebar, which Escape and Android's Back leave open. */
  side: 'left' | 'right';
}

/** A panel that floats beside the canvas: below the toolbar if the layout is wide, and at full height otherwise. */
export function SidePanel({ side, header, children, ...surfaceProps }: SidePanelProps): ReactNode {
  const { colors } = useTheme();
  const margins = useScreenMargins();
  const keyboardHeight = useKeyboardHeight();
  const [minWidth, maxWidth] = WIDTH_LIMITS[side];
  const width = Math.round(clamp(useWindowDimensions().width * WIDTH_RATIO, minWidth, maxWidth));
  const top = margins.top + (useLayout() === 'wide' ? Sizes.toolbar + Spacing.md : 0);
  const bottom = Math.max(margins.bottom, keyboardHeight + Spacing.sm);
  useCanvasInset(`${side}-panel`, side, margins[side] + width);
  useDismiss(surfaceProps.onClose, side === 'right');

  return (
    <Overlay>
      <PanelSurface
        {...surfaceProps}
        style={[styles.panel, { [side]: margins[side], top, bottom, width, borderColor: colors.border }]}
      >
        {header}
        {children}
      </PanelSurface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', paddingTop: Spacing.md, borderWidth: 1, boxShadow: Shadows.floating },
});
