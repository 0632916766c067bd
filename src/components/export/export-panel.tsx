import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { ModalPanel } from '@/components/ui/modal-panel';
import { PanelHeader } from '@/components/ui/panel-header';
import { useExport } from '@/hooks/use-export';
import { createExportJob, type ExportSource } from '@/lib/export/export-job';
import { useTranslator } from '@/store/language-store';
import { useShortcuts } from '@/store/shortcut-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { CaptureStage } from './capture-stage';
import { type ExportChoice, ExportChoices } from './export-choices';
import { ExportError } from './export-error';
import { ExportProgress } from './export-progress';

const DEFAULT_CHOICE: ExportChoice = { kind: 'png', pngScale: 2 };

export function ExportPanel(): ReactNode {
  const { model, modelName, view, scene } = useWorkspace();
  return view && scene && <ExportFlow source={{ model, modelName, view, scene }} />;
}

function ExportFlow({ source }: { source: ExportSource }): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const { openPanels, visiblePanels } = useWorkspace();
  const { openPanel, closePanel } = useWorkspaceActions();
  const [choice, setChoice] = useState(DEFAULT_CHOICE);
  const close = (): void => closePanel('export');
  const { attempt, captureRequest, start, cancel, reset } = useExport(close);
  const status = attempt?.status;
  const isBusy = status?.phase === 'rendering' || status?.phase === 'delivering';

  // An export ends with its panel, whatever closes that.
  const isOpen = openPanels.includes('export');
  const resetAttempt = useEffectEvent(reset);
  useEffect(() => (isOpen ? () => resetAttempt() : undefined), [isOpen]);

  function startExport({ kind, pngScale }: ExportChoice): void {
    void start(createExportJob(kind, pngScale, source, translator));
  }

  function changeChoice(nextChoice: ExportChoice): void {
    setChoice(nextChoice);
    reset();
  }

  useShortcuts({
    exportView: () => openPanel('export'),
    printView() {
      if (isBusy) return;
      const printChoice = { ...choice, kind: 'print' } as const;
      setChoice(printChoice);
      openPanel('export');
      startExport(printChoice);
    },
  });

  function renderPanel(): ReactNode {
    if (attempt && status?.phase === 'rendering') {
      return (
        <ExportProgress job={attempt.job} completedPageCount={status.completedPageCount} onCancel={cancel} />
      );
    }
    if (attempt && status?.phase === 'delivering') {
      return (
        <ExportProgress
          job={attempt.job}
          completedPageCount={attempt.job.viewNames.length}
          onCancel={close}
        />
      );
    }
    const keptPath = status?.phase === 'sharingUnavailable' ? status.path : undefined;
    const cancellationKey =
      attempt?.job.kind === 'print' ? 'exporting.printCancelled' : 'exporting.exportCancelled';
    return (
      <ModalPanel
        height="content"
        label={t('exporting.title')}
        onClose={close}
        header={<PanelHeader title={t('exporting.title')} onClose={close} />}
      >
        {attempt && (status?.phase === 'failed' || keptPath !== undefined) ? (
          <ExportError attempt={attempt} onRetry={() => void start(attempt.job, keptPath)} onBack={reset} />
        ) : (
          <ExportChoices
            source={source}
            choice={choice}
            notice={status?.phase === 'cancelled' ? t(cancellationKey) : undefined}
            onChange={changeChoice}
            onSubmit={() => startExport(choice)}
          />
        )}
      </ModalPanel>
    );
  }

  return (
    <>
      {captureRequest && <CaptureStage {...captureRequest} />}
      {visiblePanels.includes('export') && renderPanel()}
    </>
  );
}
