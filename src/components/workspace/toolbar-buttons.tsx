import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Toolbar } from '@/components/ui/toolbar';
import type { PanelName } from '@/lib/workspace/workspace-state';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

const PANEL_ICONS = {
  browser: 'sidebar',
  find: 'search',
  palette: 'command',
  export: 'share',
} as const satisfies Partial<Record<PanelName, IconName>>;

export function PanelButton({ panel }: { panel: keyof typeof PANEL_ICONS }): ReactNode {
  const { t } = useTranslator();
  const { view, visiblePanels } = useWorkspace();
  const { openPanel, togglePanel } = useWorkspaceActions();
  const isToggle = panel === 'browser';
  return (
    <IconButton
      icon={PANEL_ICONS[panel]}
      label={t(`workspace.${panel}`)}
      isActive={isToggle ? visiblePanels.includes(panel) : undefined}
      isDisabled={!view && (panel === 'find' || panel === 'export')}
      onPress={() => (isToggle ? togglePanel(panel) : openPanel(panel))}
    />
  );
}

export function HomeButton(): ReactNode {
  const { t } = useTranslator();
  return <IconButton icon="home" label={t('workspace.home')} onPress={() => router.dismissTo('/')} />;
}

export function SettingsButton(): ReactNode {
  const { t } = useTranslator();
  return (
    <IconButton icon="settings" label={t('common.settings')} onPress={() => router.navigate('/settings')} />
  );
}

export function PresentButton(): ReactNode {
  const { t } = useTranslator();
  const { view } = useWorkspace();
  const { startPresenting } = useWorkspaceActions();
  return (
    <IconButton icon="play" label={t('workspace.present')} isDisabled={!view} onPress={startPresenting} />
  );
}

export function HistoryToolbar(): ReactNode {
  const { t } = useTranslator();
  const { canGoBack, canGoForward } = useWorkspace();
  const { stepHistory } = useWorkspaceActions();
  return (
    <Toolbar>
      <IconButton
        icon="chevron-left"
        label={t('workspace.back')}
        isDisabled={!canGoBack}
        onPress={() => stepHistory(-1)}
      />
      <IconButton
        icon="chevron-right"
        label={t('workspace.forward')}
        isDisabled={!canGoForward}
        onPress={() => stepHistory(1)}
      />
    </Toolbar>
  );
}
