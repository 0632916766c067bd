import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Spacing } from '@/constants/theme';
import { type Shortcut, SHORTCUT_NAMES, SHORTCUTS } from '@/lib/shortcuts';
import type { Translate } from '@/locales/translator';
import type { HardwareKeys } from '@/services/input';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';

import { SettingsGroup } from './settings-group';
import { SettingsPage } from './settings-page';

const GROUPS = [...new Set(SHORTCUT_NAMES.map((name) => SHORTCUTS[name].group))];

export function ShortcutsScreen(): ReactNode {
  const { t } = useTranslator();
  return (
    <SettingsPage isSubpage title={t('settings.shortcuts')}>
      {GROUPS.map((group) => {
        const names = SHORTCUT_NAMES.filter((name) => SHORTCUTS[name].group === group);
        return (
          <SettingsGroup key={group} title={t(`settings.shortcutGroups.${group}`)}>
            {names.map((name) => (
              <ListRow
                key={name}
                title={t(`settings.shortcutNames.${name}`)}
                trailing={<KeyCaps shortcut={SHORTCUTS[name]} />}
                hasDivider={name !== names.at(-1)}
              />
            ))}
          </SettingsGroup>
        );
      })}
    </SettingsPage>
  );
}

function KeyCaps({ shortcut }: { shortcut: Shortcut }): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const { hardwareKeys } = useServices();
  return (
    <View style={styles.keyCaps}>
      {listKeyLabels(shortcut, hardwareKeys.commandKeyLabel, t).map((label) => (
        <View
          key={label}
          style={[styles.keyCap, { backgroundColor: colors.controlFill, borderColor: colors.border }]}
        >
          <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function listKeyLabels(
  { keys: [key], hasCommand, hasShift }: Shortcut,
  commandKeyLabel: HardwareKeys['commandKeyLabel'],
  t: Translate,
): string[] {
  const namedKeyLabels: Partial<Record<string, string>> = {
    Escape: t('settings.keys.escape'),
    PageUp: t('settings.keys.pageUp'),
    PageDown: t('settings.keys.pageDown'),
    ArrowLeft: '←',
    ArrowRight: '→',
    ArrowUp: '↑',
    ArrowDown: '↓',
  };
  const isAppleKeyboard = commandKeyLabel === '⌘';
  const labels: string[] = [];
  if (hasCommand) labels.push(isAppleKeyboard ? commandKeyLabel : t('settings.keys.control'));
  if (hasShift) labels.push(isAppleKeyboard ? '⇧' : t('settings.keys.shift'));
  return [...labels, namedKeyLabels[key] ?? key.toUpperCase()];
}

const styles = StyleSheet.create({
  keyCaps: {
    maxWidth: '60%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: Spacing.xs,
  },
  keyCap: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: Radius.sm,
  },
});
