import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Toolbar } from '@/components/ui/toolbar';
import { Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import { useSideMargins } from '@/hooks/use-side-margins';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { HistoryToolbar, PanelButton, PresentButton } from './toolbar-buttons';
import type { CanvasToggles } from './use-canvas-toggles';
import { ZoomIndicator } from './zoom-indicator';

/** On a narrower bar, Present is only in the view's properties. */
const MIN_WIDTH_FOR_PRESENT_BUTTON = 328;

export function BottomBar({ toggles }: { toggles: CanvasToggles }): ReactNode {
  const layout = useLayout();
  const { bottom } = useScreenMargins();
  const { left, right } = useSideMargins();
  const { scene, insets, frame } = useWorkspace();
  const hasShapes = scene !== null && scene.nodes.length > 0;
  const hasOwnRow = hasShapes && layout === 'portrait';
  const isInMainRow = hasShapes && layout === 'landscape' && !insets['right-panel'];
  useCanvasInset(
    'bottom-bar',
    'bottom',
    bottom + Sizes.toolbar + (hasOwnRow ? Spacing.sm + Sizes.toolbar : 0),
  );

  if (layout === 'wide') {
    return (
      <View style={[styles.bar, styles.row, { bottom, left }]}>
        {hasShapes && <WideCanvasToolbar toggles={toggles} />}
      </View>
    );
  }
  return (
    <View style={[styles.bar, { bottom, left, right }]}>
      {hasOwnRow && (
        <View style={styles.row}>
          <CompactCanvasToolbar toggles={toggles} />
        </View>
      )}
      <View style={styles.row}>
        <HistoryToolbar />
        {isInMainRow && <CompactCanvasToolbar toggles={toggles} />}
        <Toolbar>
          <PanelButton panel="browser" />
          <PanelButton panel="find" />
          <PanelButton panel="palette" />
          {frame.size.width - left - right >= MIN_WIDTH_FOR_PRESENT_BUTTON && <PresentButton />}
          <PanelButton panel="export" />
        </Toolbar>
      </View>
    </View>
  );
}

function CompactCanvasToolbar({ toggles }: { toggles: CanvasToggles }): ReactNode {
  return (
    <Toolbar>
      <ZoomIndicator hasIcon />
      <ToggleButtons toggles={toggles} />
    </Toolbar>
  );
}

function WideCanvasToolbar({ toggles }: { toggles: CanvasToggles }): ReactNode {
  const { t } = useTranslator();
  const { stepZoom, fitView } = useWorkspaceActions();
  return (
    <Toolbar>
      <IconButton icon="minus" label={t('workspace.zoomOut')} onPress={() => stepZoom(-1)} />
      <ZoomIndicator />
      <IconButton icon="plus" label={t('workspace.zoomIn')} onPress={() => stepZoom(1)} />
      <IconButton icon="maximize" label={t('workspace.fit')} onPress={fitView} />
      <ToggleButtons toggles={toggles} />
    </Toolbar>
  );
}

function ToggleButtons({ toggles }: { toggles: CanvasToggles }): ReactNode {
  const { t } = useTranslator();
  return (
    <>
      <IconButton
        icon="grid"
        size={18}
        label={t('workspace.grid')}
        isActive={toggles.showsGrid}
        onPress={toggles.toggleGrid}
      />
      <IconButton
        icon="map"
        size={18}
        label={t('workspace.minimap')}
        isActive={toggles.showsMinimap}
        onPress={toggles.toggleMinimap}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', gap: Spacing.sm, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
});
