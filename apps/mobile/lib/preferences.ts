import type { Language } from '@rare/core/contract/fields';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { readStored, writeStored } from './storage/stored';

/** Choices that belong to the device, whoever is signed in. */
export interface Preferences {
  language: Language;
  theme: 'system' | 'light' | 'dark';
}

const KEY = 'preferences';

export const usePreferences = create<Preferences>(() => ({
  language: getLocales()[0]?.languageCode === 'ko' ? 'ko' : 'en',
  theme: 'system',
  ...readStored<Partial<Preferences>>(KEY),
}));

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
  writeStored(KEY, { ...readStored<Partial<Preferences>>(KEY), ...change });
}
