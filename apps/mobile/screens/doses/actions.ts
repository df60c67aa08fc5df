import { MAX_GAP_HOURS, type DoseLog } from '@rare/core/contract/records/medications';
import { errors } from '@rare/core/contract/errors';
import type { RecordEdit, RecordWrite } from '@rare/core/contract/records/kinds';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { isGiven } from '@rare/core/rules/medications/given';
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

/** What is saved with a dose, all or none, and what the toast says of it. */
interface AlongWith {
  writes: (RecordWrite | RecordEdit)[];
  message: string;
}

async function save(
  doses: Dose[],
  outcome: DoseOutcome,
  whose?: string,
  alongWith?: AlongWith,
): Promise<void> {
  const t = doseText.in(currentLanguage(), isGiven(...doses));
  const undo = await markDoses(doses, outcome, alongWith?.writes);
  if (Platform.OS !== 'web')
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  const done = t(`did.${outcome.state}`, { name: dotted(whose, namesOf(doses)) });
  toastWithUndo(dotted(alongWith?.message, done), undo);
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

interface Taking extends Partial<Pick<DoseOutcome, 'at' | 'details' | 'entryId'>> {
  whose?: string;
  alongWith?: AlongWith;
}

/**
 * Records an as-needed or extra dose, with Undo. It asks first if that passes a limit, or follows
 * another within minutes, so close any sheet before calling it. Null if the member said no.
 */
export async function takeAsNeeded(
  medicationId: string,
  { at = new Date(), whose, alongWith, ...given }: Taking = {},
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
  await save([dose], { state: 'taken', at, ...given }, whose, alongWith);
  return dose;
}
