import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressPanel } from '@/components/ui/progress-panel';
import type { OpenProgress } from '@/lib/library/open-flow';
import { formatNameAndSize } from '@/locales/formatting';
import { useTranslator } from '@/store/language-store';
import { useOpenModel, useOpenStatus } from '@/store/open-model-store';

import { OpenFailureDialog } from './open-failure-dialog';

/** Shows the progress or the failure of the open flow above `children`. */
export function OpenStatusLayer({ children }: { children: ReactNode }): ReactNode {
  const status = useOpenStatus();
  return (
    <View style={styles.container}>
      <View aria-hidden={status !== null} collapsable={false} style={styles.container}>
        {children}
      </View>
      {status?.kind === 'progress' && <OpenProgressPanel progress={status} />}
      {status?.kind === 'failure' && <OpenFailureDialog failure={status} />}
    </View>
  );
}

function OpenProgressPanel({ progress: { target, phase, fraction } }: { progress: OpenProgress }): ReactNode {
  const translator = useTranslator();
  const { t, formatPercent } = translator;
  const { dismissOpenStatus } = useOpenModel();
  return (
    <ProgressPanel
      icon="file-text"
      title={t('home.opening')}
      subtitle={formatNameAndSize(translator, target)}
      fraction={fraction}
      stepLabel={t(`home.phases.${phase}`)}
      progressLabel={formatPercent(fraction)}
      onCancel={dismissOpenStatus}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
