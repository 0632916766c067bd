import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { getScrollPosition, VirtualList } from '@/components/ui/virtual-list';
import { Sizes, Spacing } from '@/constants/theme';
import type { View } from '@/lib/model/model';
import type { ResolvedSubject } from '@/lib/properties/resolve-subject';
import {
  findSectionStart,
  flattenSections,
  type PropertiesRow,
  type SectionName,
} from '@/lib/properties/rows';
import { buildSections } from '@/lib/properties/subject-sections';
import type { Subject } from '@/lib/workspace/workspace-state';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { PropertiesListRow } from './properties-list-row';
import { getSubjectState, type SubjectNavigation, updateSubjectState } from './use-subject-navigation';

interface PropertiesListProps {
  subject: Subject;
  resolvedSubject: ResolvedSubject;
  navigation: SubjectNavigation;
}

/** Reads the saved state of `subject` on mount, so it needs a `key` per subject. */
export function PropertiesList({ subject, resolvedSubject, navigation }: PropertiesListProps): ReactNode {
  const { language } = useTranslator();
  const { model, view } = useWorkspace();
  const list = useRef<FlashListRef<PropertiesRow>>(null);
  const [expandedSections, setExpandedSections] = useState(
    () => getSubjectState(subject).expandedSections ?? [],
  );
  const sections = buildSections(model, resolvedSubject, view, language);
  const rows = flattenSections(sections, expandedSections);

  function toggleSection(section: SectionName): void {
    const isCollapsing = expandedSections.includes(section);
    const nextSections = isCollapsing
      ? expandedSections.filter((name) => name !== section)
      : [...expandedSections, section];
    setExpandedSections(nextSections);
    updateSubjectState(subject, { expandedSections: nextSections });
    // Without this, the viewport would stay far below the collapsed section.
    const sectionTop = list.current?.getLayout(findSectionStart(rows, section))?.y;
    if (
      isCollapsing &&
      list.current &&
      sectionTop !== undefined &&
      sectionTop < list.current.getAbsoluteLastScrollOffset()
    ) {
      list.current.scrollToOffset({ offset: sectionTop, animated: false });
    }
  }

  /** The pressed row keeps its position on the screen, so that the user can go from view to view. */
  function openViewRow(targetView: View, index: number): void {
    navigation.showOnView(targetView, list.current ? getScrollPosition(list.current, index) : undefined);
  }

  return (
    <VirtualList
      ref={list}
      testID="properties-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      getInitialPosition={() => getSubjectState(subject).scrollPosition}
      onPositionChange={(scrollPosition) => updateSubjectState(subject, { scrollPosition })}
      ListHeaderComponent={
        resolvedSubject.kind === 'view' ? <ViewButton view={resolvedSubject} navigation={navigation} /> : null
      }
      renderItem={({ item, index }) => (
        <PropertiesListRow
          row={item}
          navigation={navigation}
          onToggleSection={toggleSection}
          onOpenView={(targetView) => openViewRow(targetView, index)}
        />
      )}
    />
  );
}

/** The subject is not the current view if it was reached through a view reference. */
function ViewButton({ view, navigation }: { view: View; navigation: SubjectNavigation }): ReactNode {
  const { t } = useTranslator();
  const { startPresenting } = useWorkspaceActions();
  return useWorkspace().view === view ? (
    <Button icon="play" label={t('properties.present')} onPress={startPresenting} style={styles.button} />
  ) : (
    <Button
      icon="layout"
      label={t('properties.openView')}
      onPress={() => navigation.showView(view.id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.touchTarget,
    marginHorizontal: Spacing.lg,
    marginTop: Spacing.xs,
    marginBottom: Spacing.md,
  },
});
