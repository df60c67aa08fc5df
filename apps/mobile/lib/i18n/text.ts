import type { Language } from '@rare/core/contract/fields';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { usePreferences } from '../preferences';

/** A phrase in both languages, with `{{name}}` for values. `enOne` is used when `count` is 1. */
interface Phrase {
  en: string;
  enOne?: string;
  ko: string;
}

export type Values = Record<string, string | number>;
export type Translate<Key extends string> = (key: Key, values?: Values) => string;

export interface Text<Key extends string> {
  in(language: Language): Translate<Key>;
}

/** The phrase keys of a `Text`, for props and tables that name one. */
export type KeyOf<T> = T extends Text<infer Key> ? Key : never;

/** Keys that begin so word the API's codes, for every screen that may meet them. */
const CODE_KEY = /^(error|issue)\./;
const CODES = 'codes';

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

function translator<Key extends string>(ns: string, lng: Language): Translate<Key> {
  // The singular is chosen here, since Hermes may lack Intl.PluralRules.
  return (key, values) =>
    i18n.t(values?.count === 1 ? [`${key}#one`, key] : [key], { ns, lng, replace: values ?? {} });
}

/** Declares a feature's phrases. They load with the first screen that imports them. */
export function defineText<Key extends string>(
  name: string,
  phrases: Record<Key, Phrase>,
): Text<Key> {
  for (const [key, { en, enOne, ko }] of Object.entries<Phrase>(phrases)) {
    for (const ns of CODE_KEY.test(key) ? [name, CODES] : [name]) {
      i18n.addResource('en', ns, key, en);
      i18n.addResource('ko', ns, key, ko);
      if (enOne) i18n.addResource('en', ns, `${key}#one`, enOne);
    }
  }
  return { in: (language) => translator(name, language) };
}

export function currentLanguage(): Language {
  return usePreferences.getState().language;
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useText<Key extends string>(text: Text<Key>): Translate<Key> {
  const language = useLanguage();
  return useMemo(() => text.in(language), [text, language]);
}

/** The wording of an `error.` or `issue.` key, if a loaded text has one. */
export function wordCode(key: string, values?: Values): string | undefined {
  const lng = currentLanguage();
  return i18n.exists(key, { ns: CODES, lng }) ? translator(CODES, lng)(key, values) : undefined;
}
