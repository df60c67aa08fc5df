import type { Language } from '@rare/core/contract/fields';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { usePreferences } from '../preferences';

/** A phrase in both languages, with `{{name}}` for values. `enOne` is i18next's `one` form. */
interface Phrase {
  en: string;
  enOne?: string;
  ko: string;
  /** Said of an injection or infusion, which is 투여 and not 복용. */
  koGiven?: string;
}

export type Values = Record<string, string | number>;
export type Translate<Key extends string> = (key: Key, values?: Values) => string;

export interface Text<Key extends string> {
  /** `given` is what `isGiven` says of the medicines that the phrases are about. */
  in(language: Language, given?: boolean): Translate<Key>;
}

/** The phrase keys of a `Text`, for props and tables that name one. */
export type KeyOf<T> = T extends Text<infer Key> ? Key : never;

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

function translator<Key extends string>(ns: string, lng: Language, given = false): Translate<Key> {
  const keysOf = (key: string): string[] => (given ? [`${key}_given`, key] : [key]);
  // Hermes lacks Intl.PluralRules. i18next then uses its own rule of one and other, which is right
  // for English and Korean, so no polyfill is shipped.
  return (key, values = {}) =>
    i18n.t(keysOf(key), { ns, lng, count: values.count as number | undefined, replace: values });
}

/** Declares a feature's phrases. They load with the first screen that imports them. */
export function defineText<Key extends string>(
  name: string,
  phrases: Record<Key, Phrase>,
): Text<Key> {
  for (const [key, { en, enOne, ko, koGiven }] of Object.entries<Phrase>(phrases)) {
    i18n.addResource('en', name, key, en);
    i18n.addResource('ko', name, key, ko);
    if (enOne) i18n.addResource('en', name, `${key}_one`, enOne);
    if (koGiven) i18n.addResource('ko', name, `${key}_given`, koGiven);
  }
  return { in: (language, given) => translator(name, language, given) };
}

/** Declares the words for refusals (`error.<code>`) and for fields' issues (`issue.<code>`). */
export function defineCodes<Key extends `${'error' | 'issue'}.${string}`>(
  phrases: Record<Key, Phrase>,
): Text<Key> {
  return defineText(CODES, phrases);
}

export function currentLanguage(): Language {
  return usePreferences.getState().language;
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}

export function useText<Key extends string>(text: Text<Key>, given?: boolean): Translate<Key> {
  const language = useLanguage();
  return useMemo(() => text.in(language, given), [text, language, given]);
}

/** The wording of an `error.` or `issue.` key, if it has one. */
export function wordCode(key: string, values?: Values): string | undefined {
  const lng = currentLanguage();
  return i18n.exists(key, { ns: CODES, lng }) ? translator(CODES, lng)(key, values) : undefined;
}
