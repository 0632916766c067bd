import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ViewCanvas } from '@/components/canvas/view-canvas';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

interface CanvasAreaProps {
  showsGrid: boolean;
  showsMinimap: boolean;
}

/** The current view, or the reason why there is nothing to draw. */
export function CanvasArea(canvasProps: CanvasAreaProps): ReactNode {
  const { scene, camera } = useWorkspace();
  const { resizeCanvas } = useWorkspaceActions();
  // The toolbars declare their insets before the first layout event, so waiting for it draws the view only once.
  const [isMeasured, setIsMeasured] = useState(false);

  return (
    <View
      testID="canvas-area"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A route beneath another one can report an empty layout.
        if (layout.width === 0) return;
        resizeCanvas({ width: layout.width, height: layout.height });
        setIsMeasured(true);
      }}
    >
      {!scene || scene.nodes.length === 0 ? (
        <EmptyCanvas />
      ) : (
        isMeasured &&
        camera.viewport && (
          <ViewCanvas key={scene.viewId} scene={scene} viewport={camera.viewport} {...canvasProps} />
        )
      )}
    </View>
  );
}

function EmptyCanvas(): ReactNode {
  const { t } = useTranslator();
  const { view, frame, visiblePanels, isPresenting } = useWorkspace();
  const { openPanel } = useWorkspaceActions();
  const { x, y, width, height } = frame.visibleRect;
  return (
    <View style={[styles.emptyCanvas, { left: x, top: y, width, height }]}>
      <EmptyState
        icon="layout"
        title={t(view ? 'workspace.emptyViewTitle' : 'workspace.noViewsTitle')}
        message={t(view ? 'workspace.emptyViewMessage' : 'workspace.noViewsMessage')}
      >
        {!visiblePanels.includes('browser') && !isPresenting && (
          <Button
            label={t(view ? 'workspace.chooseView' : 'workspace.browseElements')}
            onPress={() => openPanel('browser')}
          />
        )}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  emptyCanvas: { position: 'absolute', justifyContent: 'center' },
});
