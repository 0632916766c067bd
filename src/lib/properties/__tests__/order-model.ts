import {
  createConnection,
  createElement,
  createFolder,
  createModel,
  createNode,
  createRelationship,
  createView,
} from '@/test/fixtures/model-builder';

/** "Packing" is on both views, and twice on "Detail". "Archive" is on no view. */
export const orderModel = createModel({
  name: 'Shop',
  folders: [
    createFolder({ id: 'views', name: 'Views' }),
    createFolder({ id: 'sales', name: 'Sales', parentId: 'views' }),
  ],
  elements: [
    createElement({
      id: 'packing',
      name: 'Packing',
      type: 'BusinessProcess',
      specialization: 'Manual step',
      documentation: 'Puts the books into a box.',
      properties: [{ key: 'Owner', value: 'Logistics' }],
    }),
    createElement({ id: 'shipping', name: 'Shipping', type: 'BusinessProcess' }),
    createElement({ id: 'wrapping', name: 'Wrapping', type: 'BusinessProcess' }),
    createElement({ id: 'stock', name: 'Stock', type: 'ApplicationService' }),
    createElement({ id: 'archive', name: 'Archive', type: 'BusinessObject' }),
  ],
  relationships: [
    createRelationship({
      id: 'flow',
      type: 'flow',
      name: 'Parcel',
      sourceId: 'packing',
      targetId: 'shipping',
    }),
    createRelationship({ id: 'serving', type: 'serving', sourceId: 'stock', targetId: 'packing' }),
    createRelationship({
      id: 'access',
      type: 'access',
      accessType: 'read',
      sourceId: 'packing',
      targetId: 'archive',
    }),
    createRelationship({ id: 'composition', type: 'composition', sourceId: 'packing', targetId: 'wrapping' }),
  ],
  views: [
    createView({
      id: 'overview',
      name: 'Overview',
      folderId: 'sales',
      viewpoint: 'Layered',
      nodes: [
        createNode({ id: 'shipping-node', refId: 'shipping', x: 400 }),
        createNode({
          id: 'packing-node',
          refId: 'packing',
          width: 200,
          height: 140,
          children: [createNode({ id: 'wrapping-node', refId: 'wrapping', x: 20, y: 50 })],
        }),
        createNode({
          id: 'group',
          kind: 'group',
          label: 'Remarks',
          y: 300,
          width: 200,
          height: 140,
          children: [createNode({ id: 'note', label: 'Closed on Sundays', x: 20, y: 50 })],
        }),
        createNode({ id: 'reference', kind: 'viewRef', refId: 'detail', y: 600 }),
      ],
      connections: [
        createConnection({
          id: 'flow-line',
          relationshipId: 'flow',
          sourceId: 'packing-node',
          targetId: 'shipping-node',
        }),
        createConnection({
          id: 'hidden-line',
          relationshipId: 'composition',
          sourceId: 'packing-node',
          targetId: 'wrapping-node',
        }),
        createConnection({ id: 'plain-line', sourceId: 'note', targetId: 'shipping-node' }),
      ],
    }),
    createView({
      id: 'detail',
      name: 'Detail',
      folderId: 'sales',
      nodes: [
        createNode({ id: 'packing-1', refId: 'packing' }),
        createNode({ id: 'packing-2', refId: 'packing', y: 200 }),
        createNode({ id: 'stock-1', refId: 'stock', x: 300 }),
        createNode({ id: 'stock-2', refId: 'stock', x: 300, y: 200 }),
        createNode({ id: 'shipping-1', refId: 'shipping', y: 400 }),
      ],
      connections: [
        createConnection({
          id: 'serving-1',
          relationshipId: 'serving',
          sourceId: 'stock-1',
          targetId: 'packing-1',
        }),
        createConnection({
          id: 'serving-2',
          relationshipId: 'serving',
          sourceId: 'stock-2',
          targetId: 'packing-2',
        }),
      ],
    }),
  ],
});
