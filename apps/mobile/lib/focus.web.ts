import { NavigationContext, useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, type RefObject } from 'react';

/** A new screen takes the focus at its title. One that is come back to has it where it was left. */
export function useScreenFocus(title: RefObject<HTMLElement | null>): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const heading = title.current;
    const screen = heading?.closest('main');
    if (!heading || !screen) return undefined;
    heading.tabIndex = -1;
    let last = heading;
    const remember = (event: FocusEvent): void => void (last = event.target as HTMLElement);
    const arrive = (): void => {
      const taken = document.activeElement?.closest('main, [role=dialog]');
      if (taken === screen || taken?.role === 'dialog') return;
      // Focusing a text field would open a phone browser's keyboard unasked.
      const back = last.isConnected && !last.matches('input, textarea');
      (back ? last : heading).focus({ preventScroll: true });
    };
    screen.addEventListener('focusin', remember);
    if (navigation?.isFocused()) arrive();
    const stop = navigation?.addListener('focus', arrive);
    return () => {
      screen.removeEventListener('focusin', remember);
      stop?.();
    };
  }, [navigation, title]);
}

/** Names the browser's tab after the screen in front. */
export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => void (document.title = title), [title]));
}

/** Gives the focus back to what opened a dialog, even if a field of the dialog took it at once. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(
    () => () =>
      queueMicrotask(() => {
        if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
      }),
    [opener],
  );
}

export function focusWrongField(error: HTMLElement): void {
  const field = error.parentElement;
  const control =
    field?.querySelector<HTMLElement>('[aria-invalid=true]') ??
    field?.querySelector<HTMLElement>('input, textarea, [tabindex="0"]');
  control?.focus();
}
