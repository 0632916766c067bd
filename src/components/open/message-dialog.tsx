import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Dialog } from '@/components/ui/dialog';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Radius, Spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/store/theme-store';

interface MessageDialogProps {
  icon: IconName;
  title: string;
  /** The name of the file or model that the message is about. An empty one is not shown. */
  subject: string;
  message: string;
  onClose: () => void;
  /** The buttons. */
  children: ReactNode;
}

export function MessageDialog({
  icon,
  title,
  subject,
  message,
  onClose,
  children,
}: MessageDialogProps): ReactNode {
  const { colors } = useTheme();
  const isIconVisible = useLayout() !== 'landscape';
  return (
    <Dialog size="small" label={title} onClose={onClose}>
      <ScrollView bounces={false} showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {isIconVisible && <IconTile name={icon} size={48} color="accent" background="accentContainer" />}
          <AppText role="heading" variant="title" style={styles.centered}>
            {title}
          </AppText>
          {subject !== '' && (
            <View style={[styles.subject, { backgroundColor: colors.controlFill }]}>
              <AppText variant="captionStrong" numberOfLines={3} style={styles.centered}>
                {subject}
              </AppText>
            </View>
          )}
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        </View>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.lg, padding: Spacing.lg, paddingTop: Spacing.md },
  summary: { alignItems: 'center', gap: Spacing.md, paddingBottom: Spacing.xs },
  centered: { maxWidth: '100%', textAlign: 'center' },
  subject: {
    maxWidth: '100%',
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.sm,
  },
  buttons: { gap: Spacing.sm },
});
