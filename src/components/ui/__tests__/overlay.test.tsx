import { fireEvent, render, screen } from '@testing-library/react-native';

import { Overlay } from '../overlay';

function countBackdropPresses(eventNames) {
  const onBackdropPress = jest.fn();
  render(
    <Overlay isModal onBackdropPress={onBackdropPress}>
      {null}
    </Overlay>,
  );
  const backdrop = screen.getByTestId('backdrop', { includeHiddenElements: true });
  eventNames.forEach((eventName) => fireEvent(backdrop, eventName));
  return onBackdropPress.mock.calls.length;
}

it('reports a tap on the backdrop', () => {
  expect(countBackdropPresses(['pressIn', 'pressOut', 'press'])).toBe(1);
});

it("ignores a touch that the system cancels, as Android's Back gesture does", () => {
  expect(countBackdropPresses(['pressIn', 'pressOut'])).toBe(0);
});

it('ignores a press that began before the backdrop appeared', () => {
  expect(countBackdropPresses(['press'])).toBe(0);
});
