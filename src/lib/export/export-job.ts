import { buildScene } from '@/lib/diagram/build-scene';
import type { Scene } from '@/lib/diagram/scene';
import { formatFolderPath } from '@/lib/model/lookup';
import type { Model, View } from '@/lib/model/model';
import { listViewsInBrowserOrder } from '@/lib/model/view-tree';
import { getDisplayName, getTypeName } from '@/locales/item-names';
import type { Translator } from '@/locales/translator';

import { createFileName, type ExportFormat } from './file-name';
import { getPngSize, type PngScale, type PngSize } from './png-size';
import { createPaperPage, createViewPage, type PrintPage } from './print-page';

export type ExportKind = 'png' | 'pdf' | 'allViews' | 'print';

export interface ExportSource {
  readonly model: Model;
  readonly modelName: string;
  readonly view: View;
  readonly scene: Scene;
}

interface JobFields {
  readonly kind: ExportKind;
  readonly format: ExportFormat;
  readonly fileName: string;
  /** The name of the view on each page. */
  readonly viewNames: readonly string[];
}

export interface PngJob extends JobFields {
  readonly format: 'png';
  readonly scene: Scene;
  readonly size: PngSize;
}

export interface PdfJob extends JobFields {
  readonly format: 'pdf';
  readonly title: string;
  readonly createPage: (index: number) => PrintPage;
}

/** Describes one export completely, so that it can run again whatever the workspace shows by then. */
export type ExportJob = PngJob | PdfJob;

function createAllViewsJob({ model, modelName }: ExportSource, { t, language }: Translator): PdfJob {
  const views = listViewsInBrowserOrder(model, language);
  const viewNames = views.map((view) => getDisplayName(view, t));
  return {
    kind: 'allViews',
    format: 'pdf',
    fileName: createFileName(modelName, t('common.untitledModel'), 'pdf'),
    viewNames,
    title: modelName,
    createPage: (index) =>
      createPaperPage(buildScene(model, views[index]), {
        heading: {
          title: viewNames[index],
          folderPath: formatFolderPath(model, views[index]),
          pageLabel: t('common.position', { index: index + 1, total: views.length }),
        },
        emptyMessage: t('workspace.emptyViewTitle'),
        idPrefix: `page-${index}`,
      }),
  };
}

export function createExportJob(
  kind: ExportKind,
  pngScale: PngScale,
  source: ExportSource,
  translator: Translator,
): ExportJob {
  if (kind === 'allViews') return createAllViewsJob(source, translator);
  const { t } = translator;
  const { view, scene } = source;
  const title = getDisplayName(view, t);
  const fileName = createFileName(title, getTypeName(view, t), kind === 'png' ? 'png' : 'pdf');
  const fields = { kind, fileName, viewNames: [title] };
  if (kind === 'png') return { ...fields, format: 'png', scene, size: getPngSize(scene.bounds, pngScale) };
  return {
    ...fields,
    format: 'pdf',
    title,
    createPage: () =>
      kind === 'pdf'
        ? createViewPage(scene)
        : createPaperPage(scene, { emptyMessage: t('workspace.emptyViewTitle'), idPrefix: 'page' }),
  };
}
