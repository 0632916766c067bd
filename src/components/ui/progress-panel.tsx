import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { ModalPanel } from './modal-panel';
import { PanelHeader } from './panel-header';

interface ProgressPanelProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** From 0 to 1. */
  fraction: number;
  /** The step that is running. */
  stepLabel: string;
  /** Such as "62%" or "5 of 12". */
  progressLabel: string;
  onCancel: () => void;
}

export function ProgressPanel({
  icon,
  title,
  subtitle,
  fraction,
  stepLabel,
  progressLabel,
  onCancel,
}: ProgressPanelProps): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const percent = Math.round(fraction * 100);
  return (
    <ModalPanel
      height="content"
      label={title}
      closesOnBackdrop={false}
      onClose={onCancel}
      header={<PanelHeader title={title} subtitle={subtitle} leading={<IconTile name={icon} />} />}
    >
      <View style={styles.body}>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.track, { backgroundColor: colors.controlFill }]}
        >
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
        <View style={styles.labels}>
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.stepLabel}>
            {stepLabel}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {progressLabel}
          </AppText>
        </View>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  body: { gap: Spacing.sm, padding: Spacing.lg, paddingTop: Spacing.xs },
  track: { height: 6, borderRadius: 3 },
  labels: { flexDirection: 'row', gap: Spacing.lg, marginBottom: Spacing.xs },
  stepLabel: { flex: 1 },
});
