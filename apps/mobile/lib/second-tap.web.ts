import type { MouseEvent } from 'react';
import { reachOf, SECOND_TAP_MS } from './second-tap-reach';

/**
 * Once something else is under the finger, the spot is covered until a double tap would be over.
 * A cover also holds for links and inputs, which the browser presses without asking the kit.
 */
export function acceptTap(event: MouseEvent<HTMLElement> | undefined, action?: string): boolean {
  // A keyboard presses a control, and not a place.
  if (!event?.detail) return true;
  const { currentTarget: control, clientX: x, clientY: y } = event;
  const { left, top, right, bottom } = reachOf(x, y, control.getBoundingClientRect());
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 99999; left: ${left}px; top: ${top}px;
    width: ${right - left}px; height: ${bottom - top}px`;
  // The focus stays where the first tap has put it.
  cover.onmousedown = (press) => press.preventDefault();

  const changes = new MutationObserver(() => {
    const isSameAction = action === undefined || action === control.getAttribute('aria-label');
    if (isSameAction && control.contains(document.elementFromPoint(x, y))) return;
    changes.disconnect();
    document.body.append(cover);
  });
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  // An empty animation keeps the screen's own time, which goes on while timers are held back.
  document.body.animate(null, SECOND_TAP_MS).onfinish = () => {
    changes.disconnect();
    cover.remove();
  };
  return true;
}
