import { fireEvent, render, screen } from '@testing-library/react-native';
import Svg, { Path, Stop } from 'react-native-svg';

import { countPrimitiveElements } from '@/lib/export/svg-elements';
import { createImage, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { Primitives, SceneItems } from '../scene-items';

function createNodeScene(overrides) {
  return createScene([createNode(overrides)], [], { images: { logo: createImage() } });
}

function renderInSvg(items, onImageLoad?) {
  return (
    <Svg>
      <SceneItems items={items} onImageLoad={onImageLoad} />
    </Svg>
  );
}

function getNativeViews(name) {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.type.startsWith(name));
}

describe('SceneItems', () => {
  it('mounts as many elements as countPrimitiveElements reports', () => {
    const [node] = createNodeScene({ gradientEdge: 'top', label: 'a\nb\nc\nd\ne', imagePath: 'logo' }).nodes;
    render(renderInSvg([]));
    const rootViewCount = getNativeViews('RNSVG').length;
    screen.rerender(renderInSvg([node]));
    const stopCount = screen.UNSAFE_getAllByType(Stop).length;
    expect(getNativeViews('RNSVG').length - rootViewCount + stopCount).toBe(
      countPrimitiveElements(node.primitives),
    );
  });

  it('passes one font family without a weight to the native text', () => {
    render(renderInSvg(createNodeScene({ label: 'Name', isBold: true }).nodes));
    expect(getNativeViews('RNSVGText')[0].props.font).toEqual({
      fontFamily: 'Arimo_700Bold',
      fontSize: 12,
      textAnchor: 'middle',
    });
    expect(getNativeViews('RNSVGTSpan')[0].props).toMatchObject({ content: 'Name', x: [60], y: [16] });
  });

  it('gives each Svg root its own gradient ID', () => {
    const { nodes } = createNodeScene({ gradientEdge: 'top' });
    render(
      <>
        {renderInSvg(nodes)}
        {renderInSvg(nodes)}
      </>,
    );
    const ids = getNativeViews('RNSVGLinearGradient').map((view) => view.props.name);
    expect(new Set(ids).size).toBe(2);
    expect(getNativeViews('RNSVGPath').map((view) => view.props.fill.brushRef)).toEqual(ids);
  });

  it('stretches an image and reports its load', () => {
    const onImageLoad = jest.fn();
    render(renderInSvg(createNodeScene({ kind: 'image', imagePath: 'logo' }).nodes, onImageLoad));
    const [image] = getNativeViews('RNSVGImage');
    fireEvent(image, 'load');
    expect(image.props).toMatchObject({ align: 'none', width: 120, height: 55 });
    expect(onImageLoad).toHaveBeenCalledTimes(1);
  });

  it('does not render an item again when the list changes', () => {
    const { nodes } = createNodeScene({});
    render(renderInSvg(nodes));
    const { props } = getNativeViews('RNSVGPath')[0];
    screen.rerender(renderInSvg([...createNodeScene({ id: 'other' }).nodes, ...nodes]));
    expect(getNativeViews('RNSVGPath')[1].props).toBe(props);
  });
});

describe('Primitives', () => {
  it('mounts a new path when a line loses its dash pattern', () => {
    const renderLine = (dashArray) => (
      <Svg>
        <Primitives primitives={[{ kind: 'path', data: 'M0,0L9,9', stroke: '#000000', dashArray }]} />
      </Svg>
    );
    render(renderLine([2, 2]));
    const dashedPath = screen.UNSAFE_getByType(Path).instance;
    screen.rerender(renderLine(undefined));
    expect(screen.UNSAFE_getByType(Path).instance === dashedPath).toBe(false);
  });
});
