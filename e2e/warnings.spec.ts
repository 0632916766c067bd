import {
  writeNativeConnection,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
  writeViewsFolder,
} from '@/test/fixtures/native-file';

import { getButton, getLabel, openFile } from './support/actions';
import { expect, test } from './support/test';

const writeFlow = (name, target) =>
  writeNativeItem('FlowRelationship', { id: name, name, source: 'Quay', target });
const writeLine = (name, target) =>
  writeNativeConnection({ id: `${name} line`, archimateRelationship: name, source: 'Quay node', target });
const writeShape = (name, x, y, ...children) =>
  writeNativeNode('DiagramObject', { id: `${name} node`, archimateElement: name, x, y }, ...children);

const content = writeNativeModel(
  {},
  writeTag(
    'folder',
    { id: 'business', type: 'business' },
    ...['Quay', 'Ferry', 'Depot'].map((name) => writeNativeItem('BusinessActor', { id: name, name })),
  ),
  writeTag(
    'folder',
    { id: 'relations', type: 'relations' },
    writeFlow('Cars', 'Ferry'),
    writeFlow('Mail', 'missing-id'),
    writeFlow('Cargo', 'Depot'),
  ),
  writeViewsFolder(
    writeNativeView(
      { id: 'harbor', name: 'Harbor' },
      writeShape(
        'Quay',
        0,
        0,
        writeLine('Cars', 'Ferry node'),
        writeLine('Mail', 'Ferry node'),
        writeLine('Cargo', 'Depot node'),
      ),
      writeShape('Ferry', 240, 0),
      writeShape('Depot', 0, 160),
    ),
  ),
);

test('acceptance check 4: a relationship to a missing ID is reported, and the other connections are drawn', async ({
  page,
}) => {
  await openFile(page, { name: 'harbor.archimate', content });
  await expect(
    page.getByTestId('warning-banner').getByText('1 broken reference', { exact: true }),
  ).toBeVisible();
  await expect(getLabel(page, 'Cars')).toBeVisible();
  await expect(getLabel(page, 'Cargo')).toBeVisible();

  await getButton(page, 'Details').click();
  await expect(page.getByText('It refers to the missing item missing-id.')).toBeVisible();
});
