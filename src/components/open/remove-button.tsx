import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useTranslator } from '@/store/language-store';
import { useModelLibrary } from '@/store/recent-models-store';

/** Removes the entry `fileId` from Recent, and shows a failure above itself. */
export function RemoveButton({ fileId, onRemoved }: { fileId: string; onRemoved: () => void }): ReactNode {
  const { t } = useTranslator();
  const library = useModelLibrary();
  const [hasFailed, setHasFailed] = useState(false);
  const removeFile = (): void => void library.removeFile(fileId).then(onRemoved, () => setHasFailed(true));

  return (
    <>
      {hasFailed && <ErrorNotice message={t('home.removeFailed')} />}
      <Button variant="destructive" label={t('home.remove')} onPress={removeFile} />
    </>
  );
}
