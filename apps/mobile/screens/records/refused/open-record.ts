import type { RecordKind } from '@rare/core/contract/records/kinds';
import { setActivePerson } from '../../../lib/records/people';
import type { RefusedRecord } from '../../../lib/sync/ledger';
import { go } from '../../../navigation/go';

/** Opens the screen on which a record is corrected or deleted. */
export function openRecord({ id, kind, body }: RefusedRecord): void {
  const medicationId = String(body?.medicationId ?? id);
  const screens: Record<RecordKind, () => void> = {
    person: () => go('People'),
    medication: () => go('EditMedication', { medicationId }),
    schedule: () => go('EditMedication', { medicationId }),
    scheduleChange: () => go('Medication', { medicationId }),
    refill: () => go('Medication', { medicationId }),
    dose: () => go('Doses', { date: String(body?.date) }),
    visit: () => go('EditVisit', { visitId: id }),
    symptom: () => go('SymptomList'),
    symptomEntry: () => go('SymptomEntry', { entryId: id }),
    emergencyCard: () => go('EmergencyCard'),
  };
  if (body && 'personId' in body) setActivePerson(body.personId as string | null);
  screens[kind]();
}
