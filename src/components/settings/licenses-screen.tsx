import { type ReactNode, useState } from 'react';
import { ScrollView, SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ModalPanel } from '@/components/ui/modal-panel';
import { PanelHeader } from '@/components/ui/panel-header';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

import licenses from './licenses.generated.json';
import { GroupTitle } from './settings-group';
import { SettingsHeader, useSettingsContentStyle } from './settings-page';

type LicenseEntry = (typeof licenses.packages)[number];

export function LicensesScreen(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const contentStyle = useSettingsContentStyle();
  const [selectedEntry, setSelectedEntry] = useState<LicenseEntry | null>(null);
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <>
      <View aria-hidden={selectedEntry !== null} collapsable={false} style={styles.page}>
        <SettingsHeader isSubpage title={t('settings.licenses')} />
        <SectionList
          sections={[
            { title: t('settings.fonts'), data: licenses.fonts },
            { title: t('settings.packages'), data: licenses.packages },
          ]}
          keyExtractor={({ name }) => name}
          initialNumToRender={24}
          stickySectionHeadersEnabled={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={contentStyle}
          renderSectionHeader={({ section }) => <GroupTitle title={section.title} />}
          renderItem={({ item: entry, index, section }) => {
            const isLast = index === section.data.length - 1;
            return (
              <View
                style={[styles.row, cardColors, index === 0 && styles.firstRow, isLast && styles.lastRow]}
              >
                <ListRow
                  aria-label={`${entry.name}, ${entry.license}`}
                  title={entry.name}
                  subtitle={entry.license}
                  trailing={<Icon name="chevron-right" size={Sizes.smallIcon} color="textMuted" />}
                  hasDivider={!isLast}
                  onPress={() => setSelectedEntry(entry)}
                />
              </View>
            );
          }}
        />
      </View>
      {selectedEntry && <LicensePanel entry={selectedEntry} onClose={() => setSelectedEntry(null)} />}
    </>
  );
}

function LicensePanel({ entry, onClose }: { entry: LicenseEntry; onClose: () => void }): ReactNode {
  return (
    <ModalPanel
      height="full"
      label={entry.name}
      onClose={onClose}
      header={<PanelHeader title={entry.name} subtitle={entry.license} onClose={onClose} />}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.licenseText}
        style={styles.page}
      >
        {licenses.texts[entry.textIndex].split('\n\n').map((paragraph, index) => (
          <AppText key={index} selectable variant="caption">
            {paragraph}
          </AppText>
        ))}
      </ScrollView>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    paddingTop: Spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: Radius.lg,
    borderTopRightRadius: Radius.lg,
  },
  lastRow: {
    paddingBottom: Spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: Radius.lg,
    borderBottomRightRadius: Radius.lg,
  },
  licenseText: { gap: Spacing.md, padding: Spacing.lg, paddingTop: Spacing.sm },
});
