import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from '../virtual-list';

function renderList(data) {
  return (
    <VirtualList data={data} keyExtractor={String} renderItem={({ item }) => <Text>{String(item)}</Text>} />
  );
}

it('ignores the late layout event of a row that was removed', () => {
  render(renderList(['first', 'second', 'third']));
  let cell = screen.getByText('third');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(renderList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 88, width: 400, height: 44 } } })).not.toThrow();
});
