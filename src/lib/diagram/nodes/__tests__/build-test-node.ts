import { createElement, createModel, createNode, createView } from '@/test/fixtures/model-builder';

import { buildNodes } from '../build-nodes';

/** Builds a view with one node, and returns the node with its primitives by kind. */
export function buildTestNode(overrides, modelContent = {}, viewContent = {}) {
  const view = createView({ ...viewContent, nodes: [createNode(overrides), ...(viewContent.nodes ?? [])] });
  const { nodes, anchorNodes } = buildNodes(createModel(modelContent), view);
  const [node] = nodes;
  const filterByKind = (kind) => node.primitives.filter((primitive) => primitive.kind === kind);
  return {
    ...node,
    anchor: anchorNodes.get(node.id),
    paths: filterByKind('path'),
    texts: filterByKind('text'),
    image: filterByKind('image')[0],
  };
}

export function buildTestElement(type, overrides = {}, modelContent = {}) {
  const elements = [createElement({ type, name: 'Name' })];
  return buildTestNode({ refId: 'element', ...overrides }, { elements, ...modelContent });
}
