import type { ReactNode } from 'react';

import { ProgressPanel } from '@/components/ui/progress-panel';
import type { ExportJob } from '@/lib/export/export-job';
import { useTranslator } from '@/store/language-store';

import { EXPORT_ICONS } from './export-option';

interface ExportProgressProps {
  job: ExportJob;
  completedPageCount: number;
  onCancel: () => void;
}

export function ExportProgress({ job, completedPageCount, onCancel }: ExportProgressProps): ReactNode {
  const { t } = useTranslator();
  const total = job.viewNames.length;
  const currentIndex = Math.min(completedPageCount, total - 1);
  return (
    <ProgressPanel
      icon={EXPORT_ICONS[job.kind]}
      title={t(`exporting.progressTitles.${job.kind}`)}
      subtitle={job.kind === 'print' ? t('exporting.printDetail') : job.fileName}
      // The page in progress counts as half, so that a single view does not show an empty bar.
      fraction={Math.min((completedPageCount + 0.5) / total, 1)}
      stepLabel={job.viewNames[currentIndex]}
      progressLabel={total > 1 ? t('common.position', { index: currentIndex + 1, total }) : ''}
      onCancel={onCancel}
    />
  );
}
