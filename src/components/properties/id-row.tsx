import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';

const FEEDBACK_DURATION_MS = 2500;

const FEEDBACK = {
  copied: { icon: 'check', color: 'accent', messageKey: 'properties.idCopied' },
  failed: { icon: 'alert-circle', color: 'error', messageKey: 'properties.copyFailed' },
} as const;

type Feedback = (typeof FEEDBACK)[keyof typeof FEEDBACK];

/** A list has one row of this kind, so recycling cannot move its state to another row. */
export function IdRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslator();
  const { clipboard, screenReader } = useServices();
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  useEffect(() => {
    if (!feedback) return;
    const timeoutId = setTimeout(() => setFeedback(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [feedback]);

  async function copyId(): Promise<void> {
    const result = await clipboard.copyText(id).then(
      () => FEEDBACK.copied,
      () => FEEDBACK.failed,
    );
    setFeedback(result);
    screenReader.announce(t(result.messageKey));
  }

  return (
    <View style={styles.row}>
      <AppText selectable variant="caption" color={feedback?.color ?? 'textMuted'} style={styles.id}>
        {feedback ? t(feedback.messageKey) : id}
      </AppText>
      <IconButton
        icon={feedback?.icon ?? 'copy'}
        size={18}
        color={feedback?.color ?? 'textMuted'}
        label={t('properties.copyId')}
        onPress={copyId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: Spacing.lg, paddingRight: Spacing.sm },
  id: { flex: 1 },
});
