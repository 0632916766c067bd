import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toolbar } from '@/components/ui/toolbar';
import { WarningBanner } from '@/components/warnings/warning-banner';
import { Sizes, Spacing } from '@/constants/theme';
import { useCanvasInset } from '@/hooks/use-canvas-inset';
import { useLayout } from '@/hooks/use-layout';
import { useScreenMargins } from '@/hooks/use-screen-margins';
import { useSideMargins } from '@/hooks/use-side-margins';
import { useWorkspace } from '@/store/workspace-store';

import { PaletteButton } from './palette-button';
import { HistoryToolbar, HomeButton, PanelButton, PresentButton, SettingsButton } from './toolbar-buttons';
import { ViewTitle } from './view-title';

/** The top toolbars and the warning banner. It stays mounted while hidden, so a dismissed banner stays dismissed. */
export function TopBar({ isHidden }: { isHidden: boolean }): ReactNode {
  const margins = useScreenMargins();
  const sideMargins = useSideMargins();
  const isWide = useLayout() === 'wide';
  const isFindVisible = useWorkspace().visiblePanels.includes('find');
  const [height, setHeight] = useState<number>(Sizes.toolbar);
  useCanvasInset('top-bar', 'top', isHidden ? 0 : margins.top + height);

  // In the wide layout the toolbars span the window above the side panels, and only the banner lies between them.
  const { left, right } = isWide ? margins : sideMargins;
  const bannerMargins = { marginLeft: sideMargins.left - left, marginRight: sideMargins.right - right };

  return (
    <View
      style={[styles.bar, { top: margins.top, left, right }, isHidden && styles.hidden]}
      onLayout={({ nativeEvent }) => setHeight(Math.max(Sizes.toolbar, nativeEvent.layout.height))}
    >
      <View style={styles.row}>{isWide ? <WideToolbars /> : <CompactToolbars />}</View>
      <View style={[styles.banner, bannerMargins, isFindVisible && styles.hidden]}>
        <WarningBanner />
      </View>
    </View>
  );
}

function CompactToolbars(): ReactNode {
  return (
    <>
      <Toolbar>
        <HomeButton />
      </Toolbar>
      <ViewTitle style={styles.compactTitle} />
      <Toolbar>
        <SettingsButton />
      </Toolbar>
    </>
  );
}

function WideToolbars(): ReactNode {
  return (
    <>
      <Toolbar>
        <HomeButton />
        <PanelButton panel="browser" />
      </Toolbar>
      <HistoryToolbar />
      <View style={styles.titleSlot}>
        <ViewTitle style={styles.wideTitle} />
      </View>
      <PaletteButton />
      <Toolbar>
        <PanelButton panel="find" />
        <PresentButton />
        <PanelButton panel="export" />
        <SettingsButton />
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', gap: Spacing.sm, pointerEvents: 'box-none' },
  compactTitle: { flex: 1 },
  titleSlot: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  wideTitle: { flexShrink: 1 },
  banner: { paddingTop: Spacing.sm, pointerEvents: 'box-none' },
});
