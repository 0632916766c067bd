import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useTranslator } from '@/store/language-store';
import { useOpenModel } from '@/store/open-model-store';

export default function HomeRoute(): ReactNode {
  const { t } = useTranslator();
  const { pickModel, openSample } = useOpenModel();
  return (
    <Screen>
      <EmptyState icon="folder" title={t('home.emptyTitle')}>
        <Button icon="folder" label={t('home.open')} onPress={pickModel} />
        <Button variant="text" label={t('home.trySample')} onPress={openSample} />
      </EmptyState>
    </Screen>
  );
}
