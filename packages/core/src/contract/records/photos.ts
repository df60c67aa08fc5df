import * as z from 'zod';
import { HOUR_MS } from '../../rules/local-time';
import { instant } from '../fields';
import { defineKind } from './define-kind';

export const PHOTO_PARENTS = ['medication', 'visit', 'symptomEntry', 'measurement'] as const;
export type PhotoParent = (typeof PHOTO_PARENTS)[number];

/** What the app offers for one record. Two devices together may add more. */
export const MOST_PHOTOS = 20;

/** How long the picture of a deleted photo is kept out of reach, so that Undo can bring it back. */
export const PHOTO_GRACE_MS = HOUR_MS;

const pixels = z.int().min(1).max(100_000);

/** That a record has a photo. The picture travels apart, by `photoRoutes`, under the same id. */
export const photoKind = defineKind({
  body: z.object({
    parentKind: z.enum(PHOTO_PARENTS),
    parentId: z.string().regex(/^[\w:-]{1,200}$/),
    addedAt: instant,
    width: pixels,
    height: pixels,
  }),
  time: 'addedAt',
  arrives: 'byAge',
  parent: { kinds: PHOTO_PARENTS, field: 'parentId' },
  person: 'parent',
  merge: {},
  exportAs: 'photos',
  summary: null,
});
