import { randomUUID } from 'node:crypto';
import { errors } from '@rare/core/contract/errors';
import { trialErrors, type Trial, type TrialInput } from '@rare/core/contract/trials';
import { eq } from 'drizzle-orm';
import { isoNow, type Context, type Viewer } from '../../context';
import { found, onViolation } from '../../db/results';
import { requireRetry } from '../../db/versions';
import { requireDiseases } from '../diseases/diseases.service';
import { retitleNotifications, withdrawFromAll } from '../notifications/revising.service';
import { notifyOfTrials } from './alerts.service';
import { COUNTRIES } from './countries';
import { isSameFact } from './merge';
import { emptyTrial, putTrials, withDerived, type TrialRow } from './store';
import { EDITED_FIELDS, trialVersions, getTrial } from './trials.service';
import { trials } from './trials.tables';

const registryIdTaken = onViolation({
  trials_one_registry_id: () => trialErrors.registry_id_taken({ registryId: 'registry_id_taken' }),
});

/** Only what the editor changed gets today's date, so imports go on updating the rest. */
function edit(
  stored: TrialRow,
  { registryId, diseaseIds, ...facts }: TrialInput,
  now: string,
): TrialRow {
  const row = {
    ...stored,
    registryId: registryId.toUpperCase(),
    edited: true,
    fieldDates: { ...stored.fieldDates },
  };
  for (const [field, value] of Object.entries({
    ...facts,
    countries: [...new Set(facts.countries)].sort(),
  })) {
    if (value === undefined || isSameFact(value, Reflect.get(stored, field))) continue;
    Object.assign(row, { [field]: value });
    row.fieldDates[field] = now;
  }
  const chosen = [...new Set(diseaseIds)].sort();
  return withDerived(
    isSameFact(chosen, stored.diseaseIds)
      ? row
      : { ...row, diseaseIds: chosen, diseasesFixed: true },
  );
}

/** Adds a trial, or changes the one with `trialId`, and alerts those whom it concerns. */
export async function saveTrial(
  ctx: Context,
  viewer: Viewer,
  { id: newId, version, ...input }: TrialInput & { id?: string; version?: number },
  trialId?: string,
): Promise<Trial> {
  await requireDiseases(ctx, input.diseaseIds);
  if (!input.countries.every((code) => COUNTRIES.some((known) => known.code === code)))
    throw errors.invalid_input({ countries: 'unknown_country' });
  return ctx.transaction(async () => {
    const id = trialId ?? newId ?? randomUUID();
    const rows = await ctx.db.select().from(trials).where(eq(trials.id, id)).for('update');
    const stored = trialId ? found(rows) : (rows[0] ?? { ...emptyTrial('', isoNow(ctx)), id });
    const edited = edit(stored, input, isoNow(ctx));
    const content = Object.fromEntries(EDITED_FIELDS.map((field) => [field, edited[field]]));
    if (!trialId && rows.length > 0) requireRetry(stored, content);
    if (!trialVersions.isChange(stored, content, version)) return getTrial(ctx, viewer, id);
    await putTrials(ctx, [edited]).catch(registryIdTaken);
    await retitleNotifications(ctx, 'trial', [{ id, title: input.title }]);
    await notifyOfTrials(ctx, stored.id);
    return getTrial(ctx, viewer, stored.id);
  });
}

export function deleteTrial(ctx: Context, id: string, version?: number): Promise<void> {
  return ctx.transaction(async () => {
    const [stored] = await ctx.db.select().from(trials).where(eq(trials.id, id)).for('update');
    if (!stored) return;
    trialVersions.requireCurrent(stored, version);
    await withdrawFromAll(ctx, 'trial', [id]);
    await ctx.db.delete(trials).where(eq(trials.id, id));
  });
}
