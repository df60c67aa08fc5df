import { fireEvent, screen } from '@testing-library/react-native';
import { show } from '../../../testing/app';
import { Touch } from './Touch';

let clock = 0;
let pressed;

/** Controls are 100 wide, side by side. Each is a view of the phone's that can be measured. */
const viewAt = (left) => ({ measure: (report) => report(0, 0, 100, 50, left, 200) });

function tap(label, view, pageX, afterMs) {
  clock += afterMs;
  const nativeEvent = { pageX, pageY: 225, timestamp: clock };
  fireEvent.press(screen.getByLabelText(label), { currentTarget: view, nativeEvent });
}

beforeEach(() => {
  pressed = [];
  clock += 10_000;
  const control = (label, checked) => (
    <Touch label={label} checked={checked} onPress={() => void pressed.push(label)} />
  );
  show(
    <>
      {control('Skip')}
      {control('Take all')}
      {control('Cheer 1', false)}
      {control('Cheer 2', true)}
    </>,
  );
});

it('ignores a second tap on a control that has slid under the finger, for a moment', () => {
  tap('Skip', viewAt(0), 50, 0);
  tap('Take all', viewAt(20), 58, 180);
  expect(pressed).toEqual(['Skip']);
  tap('Take all', viewAt(20), 58, 500);
  expect(pressed).toEqual(['Skip', 'Take all']);
});

it('takes quick taps on neighbours that have not moved, even at their shared edge', () => {
  tap('Skip', viewAt(0), 98, 0);
  tap('Take all', viewAt(100), 102, 80);
  expect(pressed).toEqual(['Skip', 'Take all']);
});

it('takes repeated taps on one control, unless it now does something else', () => {
  const view = viewAt(0);
  tap('Skip', view, 50, 0);
  tap('Skip', view, 50, 100);
  tap('Take all', view, 50, 100);
  tap('Cheer 1', view, 50, 1000);
  tap('Cheer 2', view, 50, 100);
  expect(pressed).toEqual(['Skip', 'Skip', 'Cheer 1', 'Cheer 2']);
});
