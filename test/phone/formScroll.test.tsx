import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';

import { space } from '../../src/theme';
import { FormScroll } from '../../src/ui/keyboard';

const VIEWPORT_HEIGHT = 400;
const CONTENT_HEIGHT = 2000;
const ROW_HEIGHT = 48;

afterEach(() => jest.restoreAllMocks());

/** Adds one row to a form whose focused input then starts at `inputTop`. Returns the scrollTo mock. */
function addRow(inputTop: number) {
  render(<FormScroll contentStyle={null}>{null}</FormScroll>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent(scrollView, 'contentSizeChange', 0, CONTENT_HEIGHT);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_parent, onSuccess) => onSuccess(0, inputTop, 0, ROW_HEIGHT),
  });
  const scrollTo = scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'contentSizeChange', 0, CONTENT_HEIGHT + ROW_HEIGHT);
  return scrollTo;
}

test('scrolls to a focused input that a new row pushed under the keyboard', () => {
  expect(addRow(VIEWPORT_HEIGHT)).toHaveBeenCalledWith({ y: ROW_HEIGHT + space.xxl });
});

test('does not scroll to a focused input that was already out of view', () => {
  expect(addRow(3 * VIEWPORT_HEIGHT)).not.toHaveBeenCalled();
});
