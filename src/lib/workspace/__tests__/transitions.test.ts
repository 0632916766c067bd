import { describe, expect, it } from 'vitest';

import { createElement, createModel, createNode, createView } from '@/test/fixtures/model-builder';

import { toScreenRect } from '../../diagram/viewport';
import { containsRect } from '../../geometry';
import { canStep, getCurrentEntry } from '../history';
import { bindTransitions } from '../transitions';
import { createWorkspaceState, getCanvasFrame, getCurrentScene, getVisiblePanels } from '../workspace-state';

const PHONE_SIZE = { width: 390, height: 844 };
const WIDE_SIZE = { width: 1280, height: 860 };
const SHEET_INSET = { edge: 'bottom', extent: 422 };

const model = createModel({
  elements: [createElement({ id: 'customer' })],
  views: [
    createView({ id: 'empty' }),
    createView({
      id: 'a',
      nodes: [
        createNode({ id: 'link', kind: 'viewRef', refId: 'b' }),
        createNode({ id: 'shape', refId: 'customer', x: 200, y: 700 }),
      ],
    }),
    createView({ id: 'b', nodes: [createNode({ id: 'note' })] }),
  ],
});

function createWorkspace({ size = PHONE_SIZE, lastViewId = null } = {}) {
  let state = createWorkspaceState(model, lastViewId, size);
  return {
    ...bindTransitions((update) => (state = update(state))),
    getState: () => state,
    getEntry: () => getCurrentEntry(state.history),
    getViewport: () => getCurrentEntry(state.history).camera.viewport,
    getVisiblePanels: () => getVisiblePanels(state),
    isItemVisible(itemId) {
      const { size: canvasSize, visibleRect } = getCanvasFrame(state);
      const { bounds } = getCurrentScene(state).itemsById.get(itemId);
      return containsRect(visibleRect, toScreenRect(bounds, this.getViewport(), canvasSize));
    },
  };
}

describe('the initial view', () => {
  it('is the first with shapes', () => {
    expect(createWorkspace().getEntry().viewId).toBe('a');
  });

  it('is the last opened one', () => {
    expect(createWorkspace({ lastViewId: 'b' }).getEntry().viewId).toBe('b');
  });

  it('ignores a last opened view that the model lacks', () => {
    expect(createWorkspace({ lastViewId: 'missing' }).getEntry().viewId).toBe('a');
  });

  it('gives way to the browser in a model without views', () => {
    expect(createWorkspaceState(createModel(), null, PHONE_SIZE).openPanels).toEqual(['browser']);
  });
});

describe('history', () => {
  it('restores the viewport and the selection on Back', () => {
    const workspace = createWorkspace();
    workspace.activateItem('shape');
    workspace.moveViewport({ x: 10, y: 20, zoom: 3 });
    workspace.openView('b');
    workspace.stepHistory(-1);
    expect(workspace.getEntry()).toMatchObject({
      viewId: 'a',
      selectedItemId: 'shape',
      camera: { viewport: { x: 10, y: 20, zoom: 3 } },
    });
  });

  it('drops the forward entries when a view opens', () => {
    const workspace = createWorkspace();
    workspace.openView('b');
    workspace.stepHistory(-1);
    workspace.openView('empty');
    expect(workspace.getState().history.entries.map(({ viewId }) => viewId)).toEqual(['a', 'empty']);
  });

  it('adds no entry for the current view', () => {
    const workspace = createWorkspace();
    workspace.openView('a');
    expect(canStep(workspace.getState().history, -1)).toBe(false);
  });

  it('keeps the latest 100 entries', () => {
    const workspace = createWorkspace();
    for (let count = 0; count < 150; count += 1) workspace.openView(count % 2 === 0 ? 'b' : 'a');
    expect(workspace.getState().history).toMatchObject({ entries: { length: 100 }, index: 99 });
  });

  it('steps back when a panel returns to the previous view', () => {
    const workspace = createWorkspace();
    workspace.openView('b');
    workspace.returnToView('a');
    expect(workspace.getState().history).toMatchObject({ entries: { length: 2 }, index: 0 });
  });

  it('stays put at either end', () => {
    const workspace = createWorkspace();
    workspace.stepHistory(-1);
    workspace.stepHistory(1);
    expect(workspace.getState().history.index).toBe(0);
  });
});

describe('a tap', () => {
  it('on a shape opens its element', () => {
    const workspace = createWorkspace();
    workspace.activateItem('shape');
    expect(workspace.getState()).toMatchObject({
      openPanels: ['properties'],
      subjects: [{ kind: 'concept', id: 'customer' }],
    });
  });

  it('on a view reference opens its view', () => {
    const workspace = createWorkspace();
    workspace.activateItem('link');
    expect(workspace.getEntry().viewId).toBe('b');
  });

  it('opens no panel while presenting', () => {
    const workspace = createWorkspace();
    workspace.startPresenting();
    workspace.activateItem('shape');
    expect([workspace.getEntry().selectedItemId, workspace.getVisiblePanels()]).toEqual(['shape', []]);
  });
});

describe('the camera', () => {
  it('keeps the selection clear of the panel that opens', () => {
    const workspace = createWorkspace();
    workspace.activateItem('shape');
    workspace.setInset('sheet', SHEET_INSET);
    expect(workspace.isItemVisible('shape')).toBe(true);
  });

  it('keeps the zoom when a panel opens for a tapped shape', () => {
    const workspace = createWorkspace();
    const { zoom } = workspace.getViewport();
    workspace.activateItem('shape');
    workspace.setInset('sheet', SHEET_INSET);
    expect(workspace.getViewport().zoom).toBe(zoom);
  });

  it('refits a fitted view beside a side panel', () => {
    const workspace = createWorkspace({ size: WIDE_SIZE });
    workspace.activateItem('shape');
    workspace.setInset('panel', { edge: 'right', extent: 1100 });
    expect(workspace.isItemVisible('link')).toBe(true);
  });

  it('returns to the fit when that panel closes', () => {
    const workspace = createWorkspace();
    const fittedViewport = workspace.getViewport();
    workspace.activateItem('shape');
    workspace.setInset('sheet', SHEET_INSET);
    workspace.closePanel('properties');
    workspace.setInset('sheet', null);
    expect(workspace.getViewport()).toEqual(fittedViewport);
  });

  it('refits a fitted view on rotation', () => {
    const workspace = createWorkspace();
    workspace.selectItem('shape');
    workspace.resizeCanvas({ width: 844, height: 390 });
    expect([workspace.isItemVisible('link'), workspace.isItemVisible('shape')]).toEqual([true, true]);
  });

  it('keeps the center of a moved view on rotation', () => {
    const workspace = createWorkspace();
    workspace.moveViewport({ x: 10, y: 20, zoom: 3 });
    workspace.resizeCanvas({ width: 844, height: 390 });
    expect(workspace.getViewport()).toEqual({ x: 10, y: 20, zoom: 3 });
  });

  it('zooms a fitted view to 100% on a double-tap', () => {
    const workspace = createWorkspace({ lastViewId: 'b' });
    workspace.toggleFit({ x: 100, y: 100 });
    expect(workspace.getViewport().zoom).toBe(1);
  });

  it('fits a moved view on a double-tap', () => {
    const workspace = createWorkspace();
    const fittedViewport = workspace.getViewport();
    workspace.stepZoom(1);
    workspace.toggleFit({ x: 100, y: 100 });
    expect(workspace.getViewport()).toEqual(fittedViewport);
  });
});

describe('Present', () => {
  it('starts with the view fitted', () => {
    const workspace = createWorkspace();
    const fittedViewport = workspace.getViewport();
    workspace.stepZoom(1);
    workspace.startPresenting();
    expect(workspace.getViewport()).toEqual(fittedViewport);
  });

  it('hides the sidebar until it ends', () => {
    const workspace = createWorkspace({ size: WIDE_SIZE });
    workspace.startPresenting();
    expect(workspace.getVisiblePanels()).toEqual([]);
    workspace.stopPresenting();
    expect(workspace.getVisiblePanels()).toEqual(['browser']);
  });
});

describe('panels', () => {
  it.each([
    [PHONE_SIZE, ['properties']],
    [{ width: 900, height: 700 }, ['properties']],
    [WIDE_SIZE, ['browser', 'properties']],
  ])('at the size %j shows %j of the browser and the properties', (size, expected) => {
    const workspace = createWorkspace({ size });
    workspace.openPanel('browser');
    workspace.showProperties({ kind: 'model' });
    expect(workspace.getVisiblePanels()).toEqual(expected);
  });

  it('closes the sidebar when the window narrows', () => {
    const workspace = createWorkspace({ size: WIDE_SIZE });
    workspace.resizeCanvas(PHONE_SIZE);
    expect(workspace.getVisiblePanels()).toEqual([]);
  });

  it('brings back the sheet below the one that closes', () => {
    const workspace = createWorkspace();
    workspace.openPanel('browser');
    workspace.showProperties({ kind: 'model' });
    workspace.closePanel('properties');
    expect(workspace.getVisiblePanels()).toEqual(['browser']);
  });

  it.each([
    [PHONE_SIZE, []],
    [WIDE_SIZE, ['browser']],
  ])('at the size %j leaves %j open after a view is chosen in the browser', (size, expected) => {
    const workspace = createWorkspace({ size });
    workspace.openPanel('browser');
    workspace.openView('b');
    expect(workspace.getVisiblePanels()).toEqual(expected);
  });
});
