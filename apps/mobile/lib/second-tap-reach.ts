/** How long after a tap another on the same spot may be the same gesture, from a shaking hand too. */
export const SECOND_TAP_MS = 600;

/** How far the finger may have drifted by then. */
const DRIFT = 44;

export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * Where the second half of a double tap can land. It ends at the tapped control's edges, so it
 * never covers a neighbour that has stayed in its place.
 */
export function reachOf(x: number, y: number, control: Area): Area {
  return {
    left: Math.max(control.left, x - DRIFT),
    top: Math.max(control.top, y - DRIFT),
    right: Math.min(control.right, x + DRIFT),
    bottom: Math.min(control.bottom, y + DRIFT),
  };
}
