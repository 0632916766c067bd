import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ErrorNotice } from '@/components/ui/error-notice';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Spacing } from '@/constants/theme';
import type { Settings } from '@/lib/settings';
import { useLanguageSetting, useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useSettings } from '@/store/settings-store';

import { LANGUAGE_NAMES } from './language-names';
import { GroupTitle, SettingsGroup } from './settings-group';
import { SettingsPage } from './settings-page';
import { LinkRow, SwitchRow } from './settings-rows';
import { ThemePicker } from './theme-picker';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslator();
  const { appVersion } = useServices();
  const { settings, updateSettings } = useSettings();
  const languageSetting = useLanguageSetting();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function saveChanges(changes: Partial<Settings>): void {
    updateSettings(changes).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return (
    <SettingsPage
      title={t('common.settings')}
      notice={
        hasSaveFailed && <ErrorNotice message={t('settings.saveFailed')} onRetry={() => saveChanges({})} />
      }
    >
      <GroupTitle title={t('settings.theme')} />
      <ThemePicker value={settings.theme} onChange={(theme) => saveChanges({ theme })} />

      <SettingsGroup title={t('settings.general')}>
        <LinkRow
          icon="globe"
          title={t('settings.language')}
          value={
            languageSetting === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[languageSetting]
          }
          href="/settings/language"
        />
        <LinkRow
          icon="command"
          title={t('settings.shortcuts')}
          href="/settings/shortcuts"
          hasDivider={false}
        />
      </SettingsGroup>

      <SettingsGroup title={t('settings.canvas')}>
        <SwitchRow
          icon="grid"
          title={t('settings.showGrid')}
          isOn={settings.showGrid}
          onChange={(showGrid) => saveChanges({ showGrid })}
        />
        <SwitchRow
          icon="map"
          title={t('settings.showMinimap')}
          isOn={settings.showMinimap}
          onChange={(showMinimap) => saveChanges({ showMinimap })}
          hasDivider={false}
        />
      </SettingsGroup>

      <SettingsGroup title={t('settings.about')}>
        <ListRow
          title={t('settings.privacyTitle')}
          subtitle={t('settings.privacyMessage')}
          leading={<IconTile name="shield" />}
        />
        <LinkRow
          icon="file-text"
          title={t('settings.licenses')}
          href="/settings/licenses"
          hasDivider={false}
        />
      </SettingsGroup>

      <AppText variant="caption" color="textMuted" style={styles.version}>
        {t('settings.version', { version: appVersion })}
      </AppText>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: Spacing.lg, textAlign: 'center' },
});
