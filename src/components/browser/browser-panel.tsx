import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ModalPanel } from '@/components/ui/modal-panel';
import { PanelHeader } from '@/components/ui/panel-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SidePanel } from '@/components/workspace/side-panel';
import { Spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useKeyboardHeight } from '@/store/keyboard-store';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { BrowserList } from './browser-list';
import { useBrowserState } from './use-browser-state';

const TABS = ['views', 'elements'] as const;

export function BrowserPanel(): ReactNode {
  const { t } = useTranslator();
  const layout = useLayout();
  const keyboardHeight = useKeyboardHeight();
  const { model, modelName, visiblePanels } = useWorkspace();
  const { closePanel, deselectItem, showProperties } = useWorkspaceActions();
  const state = useBrowserState();
  if (!visiblePanels.includes('browser')) return null;

  const { tab, setTab, tabState } = state;
  const closeBrowser = (): void => closePanel('browser');
  const openModelProperties = (): void => {
    Keyboard.dismiss();
    deselectItem();
    showProperties({ kind: 'model' });
  };
  // In landscape, the keyboard leaves room for the filter and a few rows only.
  const hasTitle = layout !== 'landscape' || keyboardHeight === 0;
  const controlStyle = layout === 'landscape' && styles.column;

  const panelProps = {
    label: t('browser.label'),
    onClose: closeBrowser,
    header: hasTitle && (
      <PanelHeader
        title={modelName}
        titleAction={{
          label: t('browser.openModelProperties', { name: modelName }),
          onPress: openModelProperties,
        }}
        onClose={layout === 'wide' ? undefined : closeBrowser}
      />
    ),
    children: (
      <>
        <View style={[styles.controls, layout === 'landscape' && styles.columns]}>
          <View style={controlStyle}>
            <SegmentedControl
              role="tab"
              label={t('browser.tabsLabel')}
              segments={TABS.map((value) => ({
                value,
                label: t(`browser.tabs.${value}`, { total: model[value].size }),
              }))}
              value={tab}
              onChange={setTab}
            />
          </View>
          {model[tab].size > 0 && (
            <SearchField
              label={t(`browser.filter.${tab}`)}
              value={tabState.query}
              onChangeText={tabState.setQuery}
              style={controlStyle}
            />
          )}
        </View>
        <BrowserList key={tab} state={state} />
      </>
    ),
  };
  return layout === 'wide' ? (
    <SidePanel {...panelProps} side="left" />
  ) : (
    <ModalPanel {...panelProps} height="full" />
  );
}

const styles = StyleSheet.create({
  controls: { gap: Spacing.sm, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.xs },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
