import { type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Spacing } from '@/constants/theme';
import type { ExportAttempt } from '@/hooks/use-export';
import type { Translate } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';

interface ExportErrorProps {
  attempt: ExportAttempt;
  onRetry: () => void;
  onBack: () => void;
}

function describeError({ job, status }: ExportAttempt, t: Translate): { title: string; message: string } {
  if (status.phase === 'sharingUnavailable') {
    return {
      title: t('exporting.sharingUnavailableTitle'),
      message: t('exporting.sharingUnavailableMessage', { fileName: job.fileName }),
    };
  }
  return job.kind === 'print'
    ? { title: t('exporting.printFailedTitle'), message: t('exporting.printFailedMessage') }
    : { title: t('exporting.exportFailedTitle'), message: t(`exporting.${job.format}FailedMessage`) };
}

export function ExportError({ attempt, onRetry, onBack }: ExportErrorProps): ReactNode {
  const { t } = useTranslator();
  const { screenReader } = useServices();
  const { title, message } = describeError(attempt, t);
  useEffect(() => screenReader.announce(title), [screenReader, title]);

  return (
    <>
      <ScrollView showsVerticalScrollIndicator={false}>
        <EmptyState icon="alert-circle" title={title} message={message} />
      </ScrollView>
      <View style={styles.actions}>
        <Button label={t('common.retry')} icon="refresh-cw" onPress={onRetry} />
        <Button variant="text" label={t('exporting.backToChoices')} onPress={onBack} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: Spacing.xs, paddingHorizontal: Spacing.lg, paddingBottom: Spacing.md },
});
