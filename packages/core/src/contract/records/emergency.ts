import * as z from 'zod';
import { phoneNumber } from '../auth';
import { optionalText } from '../fields';
import { defineKind } from './define-kind';
import { personId } from './people';

export const emergencyCard = z.object({
  personId,
  fullName: optionalText(60),
  diagnosis: optionalText(300),
  allergies: optionalText(1000),
  cautions: optionalText(2000),
  hospital: optionalText(200),
  hospitalPhone: phoneNumber,
  contactName: optionalText(60),
  contactPhone: phoneNumber,
});
export type EmergencyCard = z.infer<typeof emergencyCard>;

/** A person has one card, so every phone gives it the same id. */
export function emergencyCardId(owner: string | null): string {
  return `emergency:${owner ?? 'me'}`;
}

export const emergencyCardKind = defineKind({
  body: emergencyCard,
  time: null,
  arrives: 'first',
  parent: null,
  person: 'own',
  merge: { startsBlank: true },
  exportAs: null,
  summary: 'person',
});
