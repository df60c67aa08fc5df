import type { Language } from '@rare/core/contract/fields';

export type Words = Record<Language, string>;

export interface Guide {
  /** The end of its link, `/help/<id>`. */
  id: string;
  title: Words;
  steps: Words[];
  /** What is good to know, under the steps. */
  notes: Words[];
}
