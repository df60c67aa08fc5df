import * as z from 'zod';
import { day, optionalText, text } from '../fields';
import { defineKind } from './define-kind';
import { personId } from './people';

/** A registration, certificate or approval that runs out, such as 산정특례. */
export const renewal = z.object({
  personId,
  name: text(60),
  /** Its last valid day, as the member entered it. */
  endDate: day,
  note: optionalText(2000),
});

export const renewalKind = defineKind({
  body: renewal,
  time: 'endDate',
  arrives: 'first',
  parent: null,
  person: 'own',
  merge: {},
  exportAs: 'renewals',
  summary: null,
});
