import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrowserPanel } from '@/components/browser/browser-panel';
import { ExportPanel } from '@/components/export/export-panel';
import { FindPanel } from '@/components/find/find-panel';
import { PalettePanel } from '@/components/palette/palette-panel';
import { PropertiesPanel } from '@/components/properties/properties-panel';
import { WarningsPanel } from '@/components/warnings/warnings-panel';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { FindProvider } from '@/store/find-store';
import { PaletteProvider } from '@/store/palette-store';
import { useWorkspace } from '@/store/workspace-store';

import { BottomBar } from './bottom-bar';
import { CanvasArea } from './canvas-area';
import { PresentationBar } from './presentation-bar';
import { TopBar } from './top-bar';
import { useCanvasToggles } from './use-canvas-toggles';
import { WorkspaceShortcuts } from './workspace-shortcuts';

export function WorkspaceScreen(): ReactNode {
  const toggles = useCanvasToggles();
  const layout = useLayout();
  const { visiblePanels, hasModalPanel, isPresenting } = useWorkspace();
  useSafeAreaCanvasInsets();

  const isCompactFind =
    layout !== 'wide' && (visiblePanels.includes('find') || visiblePanels.includes('matchList'));
  const hasCompactDetail =
    layout !== 'wide' && (visiblePanels.includes('properties') || visiblePanels.includes('matchList'));
  const hidesToolbars = isPresenting || isCompactFind;

  return (
    <PaletteProvider>
      <FindProvider>
        <WorkspaceShortcuts toggles={toggles} />
        <View collapsable={false} aria-hidden={hasModalPanel} style={StyleSheet.absoluteFill}>
          <CanvasArea
            showsGrid={toggles.showsGrid}
            showsMinimap={toggles.showsMinimap && !isPresenting && !hasCompactDetail}
          />
          <TopBar isHidden={hidesToolbars} />
          {!hidesToolbars && !(hasCompactDetail && layout === 'portrait') && <BottomBar toggles={toggles} />}
          {isPresenting && <PresentationBar />}
          <FindPanel />
          <PropertiesPanel />
        </View>
        <View collapsable={false} aria-hidden={hasModalPanel && layout === 'wide'} style={styles.browserHost}>
          <BrowserPanel />
        </View>
        <PalettePanel />
        <ExportPanel />
        <WarningsPanel />
      </FindProvider>
    </PaletteProvider>
  );
}

function useSafeAreaCanvasInsets(): void {
  const safeArea = useSafeAreaInsets();
  useCanvasInset('safe-area-top', 'top', safeArea.top);
  useCanvasInset('safe-area-right', 'right', safeArea.right);
  useCanvasInset('safe-area-bottom', 'bottom', safeArea.bottom);
  useCanvasInset('safe-area-left', 'left', safeArea.left);
}

const styles = StyleSheet.create({
  browserHost: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
