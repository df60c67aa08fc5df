import * as z from 'zod';
import { optionalText } from '../fields';
import { personId } from './people';

export const emergencyCard = z.object({
  personId,
  diagnosis: optionalText(300),
  allergies: optionalText(1000),
  cautions: optionalText(2000),
  hospital: optionalText(200),
  contactName: optionalText(60),
  contactPhone: optionalText(30),
});
export type EmergencyCard = z.infer<typeof emergencyCard>;
