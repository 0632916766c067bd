import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getOccurrences } from '@/lib/model/lookup';
import { listSubjectItemIds, type ResolvedSubject } from '@/lib/properties/resolve-subject';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import type { SubjectNavigation } from './use-subject-navigation';

interface OccurrenceBarProps {
  subject: ResolvedSubject;
  navigation: SubjectNavigation;
}

/** Says how the subject relates to the canvas, unless it is simply the selected shape or line. */
export function OccurrenceBar({ subject, navigation }: OccurrenceBarProps): ReactNode {
  const { t } = useTranslator();
  const { model, view, selectedItem } = useWorkspace();
  const { revealItem } = useWorkspaceActions();
  if (subject.kind === 'model' || subject.kind === 'view') return null;
  if (!view) return <Bar message={t('properties.occurrence.nowhere')} />;

  const itemIds = listSubjectItemIds(model, subject, view);
  if (itemIds.length === 0) {
    const otherView =
      subject.kind === 'item'
        ? subject.view
        : model.views.get(getOccurrences(model, subject.id).at(0)?.viewId ?? '');
    if (!otherView) return <Bar message={t('properties.occurrence.nowhere')} />;
    const action = {
      label: t('properties.occurrence.openFirst'),
      onPress: () => navigation.showOnView(otherView),
    };
    return <Bar message={t('properties.occurrence.elsewhere')} action={action} />;
  }

  const selectedIndex = itemIds.findIndex((id) => id === selectedItem?.id);
  const revealNext = (): void => revealItem(view.id, itemIds[(selectedIndex + 1) % itemIds.length]);
  if (selectedIndex < 0) {
    const action = { label: t('properties.occurrence.select'), onPress: revealNext };
    return <Bar message={t('properties.occurrence.unselected')} action={action} />;
  }
  if (itemIds.length > 1) {
    const message = t('properties.occurrence.position', { index: selectedIndex + 1, total: itemIds.length });
    return <Bar message={message} action={{ label: t('properties.occurrence.next'), onPress: revealNext }} />;
  }
  const isShownByNesting = subject.kind === 'relationship' && selectedItem?.refId !== subject.id;
  return isShownByNesting ? <Bar message={t('properties.occurrence.nested')} /> : null;
}

interface BarProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

function Bar({ message, action }: BarProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={[styles.bar, { backgroundColor: action ? colors.accentContainer : colors.controlFill }]}>
      <AppText variant="label" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable aria-label={action.label} feedback="fade" onPress={action.onPress} style={styles.action}>
          <AppText
            variant="heading"
            color="accent"
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
          <Icon name="chevron-right" size={Sizes.smallIcon} color="accent" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Spacing.lg,
    marginBottom: Spacing.sm,
    paddingLeft: Spacing.md,
    borderRadius: Radius.md,
  },
  message: { flex: 1, paddingVertical: Spacing.xs },
  action: {
    maxWidth: '65%',
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xxs,
    paddingHorizontal: Spacing.sm,
    borderRadius: Radius.md,
  },
  actionLabel: { flexShrink: 1, textAlign: 'right' },
});
