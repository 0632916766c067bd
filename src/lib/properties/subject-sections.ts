import { getScene } from '../diagram/build-scene';
import type { Scene, SceneItem } from '../diagram/scene';
import type { Language } from '../language';
import { formatFolderPath } from '../model/lookup';
import type { Model, View } from '../model/model';
import { getNodesInReadingOrder } from '../search/reading-order';
import {
  createIdSection,
  createListSection,
  createNameSection,
  createPropertiesSection,
  createTextSection,
} from './common-sections';
import { buildConceptSections } from './concept-sections';
import { type DiagramItemSubject, hasBodyText, type ResolvedSubject } from './resolve-subject';
import type { EndRole, RowContent, Section } from './rows';

export function buildSections(
  model: Model,
  subject: ResolvedSubject,
  currentView: View | null,
  language: Language,
): Section[] {
  switch (subject.kind) {
    case 'model':
      return buildModelSections(model);
    case 'view':
      return buildViewSections(model, subject);
    case 'item':
      return buildItemSections(model, subject);
    case 'element':
    case 'relationship':
      return buildConceptSections(model, subject, currentView, language);
  }
}

function buildModelSections(model: Model): Section[] {
  const details = (['views', 'elements', 'relationships'] as const).map((name): RowContent => ({
    kind: 'detail',
    name,
    value: model[name].size,
  }));
  if (model.warnings.length > 0) details.push({ kind: 'warnings', count: model.warnings.length });
  return [
    createTextSection('documentation', model.documentation),
    { name: 'details', rows: details },
    createPropertiesSection(model.properties),
    createNameSection(model.name),
    createIdSection(model.id),
  ];
}

function buildViewSections(model: Model, view: View): Section[] {
  const scene = getScene(model, view);
  const folderPath = formatFolderPath(model, view);
  const details: RowContent[] = [];
  if (folderPath) details.push({ kind: 'detail', name: 'folder', value: folderPath });
  if (view.viewpoint) details.push({ kind: 'viewpoint', viewpoint: view.viewpoint });
  const shapes = getNodesInReadingOrder(scene).map((node) => createItemRow(scene, node));
  return [
    createTextSection('documentation', view.documentation),
    { name: 'details', rows: details },
    createPropertiesSection(view.properties),
    shapes.length > 0
      ? createListSection('shapes', shapes)
      : { name: 'shapes', rows: [{ kind: 'noShapes' }] },
    createNameSection(view.name),
    createIdSection(view.id),
  ];
}

function buildItemSections(model: Model, { view, sceneItem, diagramItem }: DiagramItemSubject): Section[] {
  const scene = getScene(model, view);
  const createRows = (itemId: string, role?: EndRole): RowContent[] => {
    const item = scene.itemsById.get(itemId);
    return item ? [createItemRow(scene, item, role)] : [];
  };
  const ends =
    sceneItem.kind === 'connection'
      ? [...createRows(sceneItem.sourceId, 'source'), ...createRows(sceneItem.targetId, 'target')]
      : [];
  const connectedIds = scene.connections.flatMap(({ sourceId, targetId }) => {
    if (sourceId === sceneItem.id) return [targetId];
    return targetId === sceneItem.id ? [sourceId] : [];
  });
  const nestedNodes = getNodesInReadingOrder(scene).filter((node) => node.parentId === sceneItem.id);

  return [
    createTextSection('text', hasBodyText(sceneItem) ? sceneItem.label : ''),
    createTextSection('documentation', diagramItem.documentation ?? ''),
    { name: 'ends', rows: ends },
    createPropertiesSection(diagramItem.properties ?? []),
    createListSection(
      'nestedShapes',
      nestedNodes.map((node) => createItemRow(scene, node)),
    ),
    createListSection(
      'connectedShapes',
      [...new Set(connectedIds)].flatMap((id) => createRows(id)),
    ),
    { name: 'views', rows: [{ kind: 'view', view, occurrenceCount: 1 }] },
    createNameSection(hasBodyText(sceneItem) ? '' : sceneItem.label),
    createIdSection(sceneItem.id),
  ];
}

function createItemRow({ viewId }: Scene, item: SceneItem, role?: EndRole): RowContent {
  return { kind: 'item', item, viewId, role };
}
