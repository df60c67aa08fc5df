import { emergencyCardId, type EmergencyCard } from '@rare/core/contract/records/emergency';
import { statusOf } from '@rare/core/rules/medications/regimen';
import { loadRegimens, type LocalRegimen } from './regimens';
import type { Local } from './rows';
import { listRecords, saveRecords } from './store';

export async function loadEmergencyCard(
  personId: string | null,
): Promise<Local<'emergencyCard'> | null> {
  return (await listRecords('emergencyCard', { personId }))[0] ?? null;
}

/** `from` is the card that the form showed, blank if there was none. */
export async function saveEmergencyCard(from: EmergencyCard, to: EmergencyCard): Promise<void> {
  const id = (await loadEmergencyCard(to.personId))?.id ?? emergencyCardId(to.personId);
  await saveRecords([{ kind: 'emergencyCard', id, from, to }]);
}

/** What a person takes now. A paused medicine is among them, since it may still be in the body. */
export async function loadMedicinesInUse(
  personId: string | null,
  today: string,
): Promise<LocalRegimen[]> {
  const regimens = await loadRegimens({ personId, from: today, to: today });
  return regimens.filter((regimen) => ['active', 'paused'].includes(statusOf(regimen, today)));
}
