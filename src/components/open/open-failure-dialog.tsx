import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { OpenFailure } from '@/lib/library/open-flow';
import type { Catalog } from '@/locales/catalog';
import type { Translate } from '@/locales/translator';
import { useTranslator } from '@/store/language-store';
import { useOpenModel } from '@/store/open-model-store';

import { MessageDialog } from './message-dialog';
import { RemoveButton } from './remove-button';

type NextStep = keyof Catalog['home']['nextSteps'];

const NEXT_STEPS: Record<OpenFailure['reason'], NextStep> = {
  unsupported: 'chooseModelFile',
  archiveWithoutModel: 'chooseModelFile',
  empty: 'saveAgain',
  malformed: 'saveAgain',
  damagedArchive: 'saveAgain',
  entityDefinitions: 'saveAgain',
  nestingTooDeep: 'saveAgain',
  textTooLong: 'saveAgain',
  unsupportedEncoding: 'saveAgain',
  tooLarge: 'exportPart',
  archiveTooLarge: 'exportPart',
  readFailed: 'checkFile',
  writeFailed: 'freeStorage',
  missingCopy: 'openOriginal',
  unexpected: 'restartApp',
};

export function OpenFailureDialog({ failure }: { failure: OpenFailure }): ReactNode {
  const { t } = useTranslator();
  const { pickModel, dismissOpenStatus } = useOpenModel();
  const { fileName, recentFile } = failure.target;
  // A file in Recent was readable when it was imported, so the cause lies in the app's copy.
  const damagedFile = failure.reason === 'unexpected' ? undefined : recentFile;

  function chooseFile(): void {
    dismissOpenStatus();
    pickModel();
  }

  return (
    <MessageDialog
      icon="alert-circle"
      title={getFailureTitle(failure, t)}
      subject={fileName}
      message={t(`home.nextSteps.${damagedFile ? 'openOriginal' : NEXT_STEPS[failure.reason]}`)}
      onClose={dismissOpenStatus}
    >
      {damagedFile ? (
        <RemoveButton fileId={damagedFile.id} onRemoved={dismissOpenStatus} />
      ) : (
        <Button label={t('home.chooseFile')} onPress={chooseFile} />
      )}
      <Button variant="secondary" label={t('common.close')} onPress={dismissOpenStatus} />
    </MessageDialog>
  );
}

function getFailureTitle({ reason, line }: OpenFailure, t: Translate): string {
  switch (reason) {
    case 'readFailed':
    case 'writeFailed':
    case 'missingCopy':
    case 'unexpected':
      return t(`home.errors.${reason}`);
    case 'malformed':
    case 'nestingTooDeep':
    case 'textTooLong':
      return t(`readErrors.${reason}`, { line: String(line) });
    default:
      return t(`readErrors.${reason}`);
  }
}
