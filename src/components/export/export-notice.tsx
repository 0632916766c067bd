import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';

const TONES = {
  info: { icon: 'info', background: 'controlFill', foreground: 'text' },
  warning: { icon: 'alert-triangle', background: 'warningContainer', foreground: 'onWarningContainer' },
} as const;

interface ExportNoticeProps {
  tone: keyof typeof TONES;
  message: string;
}

export function ExportNotice({ tone, message }: ExportNoticeProps): ReactNode {
  const { colors } = useTheme();
  const { screenReader } = useServices();
  const { icon, background, foreground } = TONES[tone];
  useEffect(() => screenReader.announce(message), [screenReader, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Sizes.smallIcon} color={foreground} />
      <AppText variant="caption" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.md,
  },
  message: { flex: 1 },
});
