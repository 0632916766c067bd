import { readFileSync } from 'node:fs';

import { createArchive } from '@/test/fixtures/archive-file';
import {
  writeNativeConnection,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
  writeTextTag,
  writeViewsFolder,
} from '@/test/fixtures/native-file';

const repeat = (count, createItem) =>
  Array.from({ length: count }, (_, index) => createItem(index)).join('\n');
const writeFolder = (name, ...children) => writeTag('folder', { id: name, name }, ...children);

/** Long names, deep folders, unnamed items, an image, an empty view, an oversized view and warnings. */
export const IRREGULAR_FILE = {
  name: 'terminal.archimate',
  content: createArchive({
    'images/logo.png': readFileSync('assets/images/logo.png'),
    'model.xml': writeNativeModel(
      { name: 'Container terminal modernization program, target architecture for the northern quay' },
      writeFolder(
        'Elements',
        writeNativeItem('Equipment', { id: 'crane', name: 'Quay crane' }),
        writeNativeItem('Node', { id: 'unnamed' }),
        writeNativeItem('Drone', { id: 'drone', name: 'Inspection drone' }),
        writeNativeItem('FlowRelationship', { id: 'broken', source: 'crane', target: 'removed-element' }),
      ),
      writeViewsFolder(
        ['Northern quay', 'Phase two', 'Operations', 'Target state', 'Programs'].reduce(
          (content, name) => writeFolder(name, content),
          writeNativeView(
            { id: 'quay', name: 'Handling of refrigerated containers at the quay, variant B' },
            writeNativeNode('DiagramObject', { id: 'crane-node', archimateElement: 'crane' }),
            writeNativeNode('DiagramObject', { id: 'drone-node', archimateElement: 'drone', x: 240 }),
            writeNativeNode(
              'Note',
              { id: 'note', y: 160 },
              writeTextTag('content', 'Replaced in spring'),
              writeNativeConnection({ id: 'line', name: 'concerns', source: 'note', target: 'crane-node' }),
            ),
            writeNativeNode('DiagramModelImage', {
              id: 'logo-image',
              imagePath: 'images/logo.png',
              x: 270,
              y: 155,
              width: 64,
              height: 64,
            }),
          ),
        ),
        writeNativeView({ id: 'empty', name: 'Draft' }),
        writeNativeView(
          { id: 'site', name: 'Site plan' },
          writeNativeNode('Group', { id: 'site-group', name: 'Site', width: 9000, height: 6000 }),
        ),
      ),
    ),
  }),
};

export const NO_VIEWS_FILE = {
  name: 'catalog.archimate',
  content: writeNativeModel(
    { name: 'Data catalog' },
    writeFolder(
      'Application',
      repeat(12, (index) =>
        writeNativeItem('DataObject', { id: `data-${index}`, name: `Data set ${index + 1}` }),
      ),
    ),
  ),
};

/** Large enough for the progress states and the warning about more than 20,000 elements. */
export function createLargeFile() {
  const writeView = (viewIndex) =>
    writeNativeView(
      { id: `view-${viewIndex}`, name: `Data center ${viewIndex + 1}` },
      repeat(48, (index) =>
        writeNativeNode('DiagramObject', {
          id: `node-${index}`,
          archimateElement: `server-${viewIndex * 48 + index}`,
          x: (index % 6) * 150,
          y: Math.floor(index / 6) * 90,
        }),
      ),
    );
  const servers = repeat(150_000, (index) =>
    writeNativeItem('Node', { id: `server-${index}`, name: `Server ${index + 1}` }),
  );
  return {
    name: 'enterprise.archimate',
    content: writeNativeModel(
      { name: 'Enterprise' },
      writeFolder('Technology', servers),
      writeViewsFolder(repeat(300, writeView)),
    ),
  };
}
