import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { Scroll } from './Scroll';

test.each([
  ['under the keyboard', 500, Platform.OS === 'ios'],
  ['still in view', 100, false],
])('a focused field that is %s', (_where, top, scrolls) => {
  const measureLayout = (_content, found) => found(0, top, 300, 48);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout });
  render(<Scroll />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.spyOn(scroller.instance, 'scrollTo').mockClear();
  for (const height of [600, 300])
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });
  expect(scrollTo.mock.calls).toEqual(scrolls ? [[{ y: 264 }]] : []);
});
