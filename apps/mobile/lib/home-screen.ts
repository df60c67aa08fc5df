import { create } from 'zustand';

/** The phone or tablet whose browser runs the web app. The app itself has nothing to install. */
export const PHONE_BROWSER = undefined as 'ios' | 'android' | undefined;

export interface Installing {
  /** It could be added to the Home Screen, and has not been opened from there. */
  possible: boolean;
  /** Records have been saved here since the page opened. */
  hasRecords?: boolean;
  /** Shows the browser's own question. Without it, the member adds the app from a menu. */
  ask?(): Promise<unknown>;
}

export const useInstalling = create<Installing>(() => ({ possible: false }));

/** Asks a browser not to clear the records when it is short of space or the app is left unused. */
export function keepStorage(): void {}
