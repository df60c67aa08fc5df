import type { DoseLog } from '@rare/core/contract/records/medications';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { Round } from '@rare/core/rules/medications/today';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';
import { dotted } from '../../lib/i18n/format';
import { currentLanguage } from '../../lib/i18n/text';
import { logUnplannedDose, markDoses, type Undo } from '../../lib/records/doses';
import { toastWithUndo } from '../../lib/undo';
import { doseText } from '../../locales/doses';

const SECOND_TAP_MS = 700;

/** Keeps a control busy a moment longer, so that a trembling second tap cannot log another dose. */
export async function steadily(work: Promise<void>): Promise<void> {
  await Promise.all([work, new Promise((resolve) => setTimeout(resolve, SECOND_TAP_MS))]);
}

function confirmLogged(state: DoseLog['state'], name: string, undo: Undo): void {
  if (Platform.OS !== 'web')
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  toastWithUndo(doseText.in(currentLanguage())(`did.${state}`, { name }), undo);
}

/** What a tap on Taken or Skip does. */
export async function markNow(
  doses: Round,
  state: DoseLog['state'],
  whose?: string,
): Promise<void> {
  const undo = await markDoses(doses, { state, at: new Date() });
  const count = doses.length;
  const name = count > 1 ? doseText.in(currentLanguage())('medicines', { count }) : doses[0].name;
  confirmLogged(state, dotted(whose, name), undo);
}

export async function takeAsNeeded(regimen: Regimen, whose?: string): Promise<void> {
  confirmLogged(
    'taken',
    dotted(whose, regimen.medication.name),
    await logUnplannedDose(regimen, new Date()),
  );
}
