import type { RefObject } from 'react';
import { AccessibilityInfo, type Text, type View } from 'react-native';

/** A phone's navigator moves the screen reader to each new screen by itself. */
export function useScreenFocus(_title: RefObject<Text | null>): void {}

/** Only a browser has a window to name. */
export function usePageTitle(_title: string): void {}

/** A phone's modal gives the focus back by itself. */
export function useFocusReturn(): void {}

/** Leads to the field that this error is under. */
export function focusWrongField(error: View): void {
  AccessibilityInfo.sendAccessibilityEvent(error, 'focus');
}
