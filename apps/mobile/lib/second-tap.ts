import type { GestureResponderEvent } from 'react-native';
import { reachOf, SECOND_TAP_MS, type Area } from './second-tap-reach';

let last: { control: unknown; action?: string; at: number; reach: Area } | undefined;

/**
 * Whether to act on a tap. The second half of a double tap is refused if it lands on something
 * else, which has moved or appeared under the finger. `action` tells apart what one control does
 * at different times, such as Pause and Resume.
 */
export function acceptTap(event: GestureResponderEvent | undefined, action?: string): boolean {
  // A keyboard or a screen reader presses a control, and not a place.
  if (!event?.nativeEvent?.pageX) return true;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  const control = event.currentTarget;
  if (last && at - last.at < SECOND_TAP_MS) {
    const { left, top, right, bottom } = last.reach;
    const isSameSpot = x > left && x < right && y > top && y < bottom;
    if (isSameSpot && (control !== last.control || action !== last.action)) return false;
  }
  control.measure((_x, _y, width, height, left, top) => {
    const reach = reachOf(x, y, { left, top, right: left + width, bottom: top + height });
    last = { control, action, at, reach };
  });
  return true;
}
