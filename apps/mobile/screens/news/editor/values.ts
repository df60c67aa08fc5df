import { EMPTY_DRAFT, type NewsDraft } from '@rare/core/contract/news-content';
import type { DiseaseName } from '@rare/core/contract/diseases';
import type { DeskSummary, NewsEdition } from '@rare/core/contract/news-desk';
import { toDayAndTime, type DayAndTime } from '../../common/forms/WhenField';

/** A summary's content as the form holds it: with names in place of ids. */
export type Written = Omit<NewsDraft, 'diseaseIds' | 'trialIds'> & {
  diseases: DiseaseName[];
  trials: NewsEdition['trials'];
};

export type Notes = { noteKo: string; noteEn: string };
export type Values = Written & Notes & { when: 'now' | 'later'; publishAt: DayAndTime };

export const draftNameOf = (id: string): string => `news:${id}`;

export function writtenOf({ content, diseases, trials }: NewsEdition): Written {
  const { diseaseIds, trialIds, ...typed } = content;
  return { ...typed, diseases, trials };
}

export function valuesOf(summary: DeskSummary): Values {
  const scheduledAt = summary.status === 'scheduled' && summary.publishedAt;
  return {
    ...writtenOf(summary),
    noteKo: '',
    noteEn: '',
    when: scheduledAt ? 'later' : 'now',
    publishAt: scheduledAt ? toDayAndTime(scheduledAt) : { day: '', time: '' },
  };
}

export function contentOf(values: Values): NewsDraft {
  const { diseases, trials, noteKo, noteEn, when, publishAt, ...typed } = values;
  const idOf = ({ id }: { id: string }): string => id;
  // Laid over the empty draft, so that equal contents also have their keys in one order.
  return { ...EMPTY_DRAFT, ...typed, diseaseIds: diseases.map(idOf), trialIds: trials.map(idOf) };
}

/** A summary that the server does not have until its first save. */
export function blankSummary(id: string, reviewerCredential = ''): DeskSummary {
  return {
    id,
    status: 'draft',
    version: 0,
    content: { ...EMPTY_DRAFT, reviewerCredential },
    diseases: [],
    trials: [],
    editor: null,
    savedAt: '',
    publishedAt: null,
    corrections: [],
    retraction: null,
    review: null,
    reads: 0,
    bookmarks: 0,
  };
}
