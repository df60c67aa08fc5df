import { MINUTE_MS } from '@rare/core/rules/local-time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the app comes to the front. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription?.remove();
}

/** The time, renewed at the turn of each minute and when the app comes back to the front. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const tick = (): void => setNow(new Date());
    const timer = setTimeout(tick, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const stop = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [now]);
  return now;
}
