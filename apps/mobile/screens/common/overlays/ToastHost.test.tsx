import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { toast } from '../../../lib/feedback';
import { toastWithUndo } from '../../../lib/undo';
import { ToastHost } from './ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['Saved', toast, 3000],
  ['Deleted', (message) => toastWithUndo(message, jest.fn()), 8000],
])('“%s” is announced, and goes when it has had its time', (message, say, shownMs) => {
  render(<ToastHost />);
  act(() => say(message));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  act(() => jest.advanceTimersByTime(shownMs - 1));
  expect(screen.getByText(message)).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText(message)).toBeNull();
});
