import { MAX_GAP_HOURS, type DoseLog } from '@rare/core/contract/records/medications';
import { errors } from '@rare/core/contract/errors';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import type { Regimen } from '@rare/core/rules/medications/regimen';
import type { Dose, DoseOutcome } from '@rare/core/rules/medications/schedule';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';
import { confirm, toast } from '../../lib/feedback';
import { dotted } from '../../lib/i18n/format';
import { currentLanguage } from '../../lib/i18n/text';
import { markDoses, newUnplannedDose, removeLog, stillUnlogged } from '../../lib/records/doses';
import { loadRegimens } from '../../lib/records/regimens';
import { untilShown } from '../../lib/records/use-records';
import { toastWithUndo } from '../../lib/undo';
import { doseText } from '../../locales/doses';
import { namesOf, wordPassedLimits } from './wording';

async function save(doses: Dose[], outcome: DoseOutcome, whose?: string): Promise<void> {
  const t = doseText.in(currentLanguage());
  const undo = await markDoses(doses, outcome);
  if (Platform.OS !== 'web')
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  toastWithUndo(t(`did.${outcome.state}`, { name: dotted(whose, namesOf(doses)) }), undo);
  await untilShown();
}

/** Records scheduled doses, other than any that were recorded or dropped since they were shown. */
export async function recordDoses(
  shown: Dose[],
  outcome: DoseOutcome,
  whose?: string,
): Promise<void> {
  const doses = await stillUnlogged(shown, new Date());
  if (doses.length > 0) await save(doses, outcome, whose);
  else toast(doseText.in(currentLanguage())('noLongerOpen'));
}

export async function clearLog(log: DoseLog): Promise<void> {
  toastWithUndo(doseText.in(currentLanguage())('cleared'), await removeLog(log));
}

/** A medicine with every log that its limits could reach from a moment. */
export async function loadForLimits(medicationId: string, at: Date): Promise<Regimen> {
  const reach = MAX_GAP_HOURS / 24 + 1;
  const from = shiftDay(dayOf(at), -reach);
  const [regimen] = await loadRegimens({ medicationId, from, to: shiftDay(dayOf(at), reach) });
  if (!regimen) throw errors.not_found();
  return regimen;
}

/**
 * Records an as-needed or extra dose, with Undo. It asks first if that passes a limit, or follows
 * another within minutes, so close any sheet before calling it. Null if the member said no.
 */
export async function takeAsNeeded(
  medicationId: string,
  { at = new Date(), whose }: { at?: Date; whose?: string } = {},
): Promise<Dose | null> {
  const t = doseText.in(currentLanguage());
  const regimen = await loadForLimits(medicationId, at);
  const passed = wordPassedLimits(regimen, at);
  const question = {
    title: t('anotherDose', { name: dotted(whose, regimen.medication.name) }),
    body: passed.join('\n'),
    confirmLabel: t('recordAnyway'),
  };
  if (passed.length > 0 && !(await confirm(question))) return null;
  const dose = newUnplannedDose(regimen, at);
  await save([dose], { state: 'taken', at }, whose);
  return dose;
}
