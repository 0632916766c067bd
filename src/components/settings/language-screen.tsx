import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Spacing } from '@/constants/theme';
import { LANGUAGES, type LanguageSetting } from '@/lib/language';
import { useDeviceLanguage, useLanguageSetting, useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';

import { LANGUAGE_NAMES } from './language-names';
import { SettingsGroup } from './settings-group';
import { SettingsPage } from './settings-page';

const OPTIONS: readonly LanguageSetting[] = ['system', ...LANGUAGES];

export function LanguageScreen(): ReactNode {
  const { t } = useTranslator();
  const { appLocale } = useServices();
  const currentSetting = useLanguageSetting();
  const [hasChangeFailed, setHasChangeFailed] = useState(false);
  const deviceLanguage = useDeviceLanguage();

  function changeLanguage(setting: LanguageSetting): void {
    setHasChangeFailed(false);
    appLocale.setLanguageSetting(setting).catch(() => setHasChangeFailed(true));
  }

  return (
    <SettingsPage
      isSubpage
      title={t('settings.language')}
      notice={hasChangeFailed && <ErrorNotice message={t('settings.languageFailed')} />}
    >
      <SettingsGroup role="radiogroup" aria-label={t('settings.language')}>
        {OPTIONS.map((option) => {
          const isSystem = option === 'system';
          const name = isSystem ? t('settings.systemLanguage') : LANGUAGE_NAMES[option];
          return (
            <ListRow
              key={option}
              role="radio"
              aria-label={name}
              aria-checked={option === currentSetting}
              accessibilityLanguage={isSystem ? undefined : option}
              title={name}
              subtitle={isSystem && LANGUAGE_NAMES[deviceLanguage]}
              trailing={option === currentSetting && <Icon name="check" color="accent" />}
              hasDivider={option !== OPTIONS.at(-1)}
              onPress={() => changeLanguage(option)}
            />
          );
        })}
      </SettingsGroup>
      {appLocale.requiresRelaunch && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {t('settings.relaunchNote')}
        </AppText>
      )}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.md },
});
