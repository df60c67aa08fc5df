import { create } from 'zustand';
import type * as phone from './home-screen';

const { userAgent, maxTouchPoints } = navigator;
// An iPad calls itself a Mac.
const isApple =
  /iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1);

export const PHONE_BROWSER: typeof phone.PHONE_BROWSER = /Android/.test(userAgent)
  ? 'android'
  : isApple
    ? 'ios'
    : undefined;

export const useInstalling = create<phone.Installing>(() => ({
  possible: PHONE_BROWSER !== undefined && !matchMedia('(display-mode: standalone)').matches,
}));

// Chromium sends this once, soon after loading. The offer waits until there is something to keep.
addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  const ask = (): Promise<unknown> => {
    useInstalling.setState({ ask: undefined });
    return (event as Event & { prompt(): Promise<unknown> }).prompt();
  };
  useInstalling.setState({ possible: true, ask });
});
addEventListener('appinstalled', () => useInstalling.setState({ possible: false }));

export const keepStorage: typeof phone.keepStorage = () => {
  if (useInstalling.getState().hasRecords) return;
  useInstalling.setState({ hasRecords: true });
  navigator.storage?.persist?.().catch(() => undefined);
};
