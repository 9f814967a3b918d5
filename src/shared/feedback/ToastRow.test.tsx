import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ToastRow } from './ToastRow';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressUndoAfter(delayMs) {
  const onPress = jest.fn();
  render(<ToastRow toast={{ message: 'Deleted', action: { label: 'Undo', onPress } }} />);
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByText('Undo'));
  return onPress;
}

test('ignores a tap that arrives as the toast appears', () => {
  expect(pressUndoAfter(500)).not.toHaveBeenCalled();
});

test('runs the action for a later tap', () => {
  expect(pressUndoAfter(600)).toHaveBeenCalledTimes(1);
});
