import * as z from 'zod';
import { id, text } from '../fields';
import { defineKind } from './define-kind';

/** Whose record it is: a person in the member's care, or null for the member. */
export const personId = id.nullable().default(null);

export const person = z.object({ name: text(30) });

export const personKind = defineKind({
  body: person,
  time: null,
  arrives: 'first',
  parent: null,
  person: 'self',
  merge: {},
  exportAs: 'people',
  summary: 'person',
});
