import { inArray } from 'drizzle-orm';
import { isoNow, type Context } from '../../context';
import type { Importer, Outcome } from '../imports/importer';
import { retitleNotifications } from '../notifications/revising.service';
import { notifyOfTrials } from './alerts.service';
import { conditionLinker, diseasesOf, noteUnlinked, type Linker } from './linking.service';
import { isSameFact, mergeFacts } from './merge';
import { readStudies } from './read-file';
import { emptyTrial, putTrials, withDerived, type TrialRow } from './store';
import type { Study } from './study';
import { trials } from './trials.tables';

function updated(stored: TrialRow, { registryId, facts, date }: Study, link: Linker): TrialRow {
  const row = mergeFacts(stored, facts, date);
  row.link ??= `https://clinicaltrials.gov/study/${registryId}`;
  if (!row.diseasesFixed) row.diseaseIds = diseasesOf(row.conditions, link);
  return row;
}

function differs(row: TrialRow, stored: TrialRow): boolean {
  const { fieldDates, ...values } = row;
  return (
    Object.entries(fieldDates).some(([field, date]) => date !== stored.fieldDates[field]) ||
    Object.entries(values).some(([field, value]) => !isSameFact(value, Reflect.get(stored, field)))
  );
}

async function storeStudies(ctx: Context, studies: Study[], link: Linker): Promise<Outcome> {
  const registryIds = studies.map(({ registryId }) => registryId);
  const rows = await ctx.db
    .select()
    .from(trials)
    .where(inArray(trials.registryId, registryIds))
    .for('update');
  const known = new Map(rows.map((row) => [row.registryId, row]));
  const writes = studies.flatMap((study) => {
    const stored = known.get(study.registryId);
    const row = updated(stored ?? emptyTrial(study.registryId, isoNow(ctx)), study, link);
    return stored && !differs(row, stored) ? [] : withDerived({ ...row, importedAt: isoNow(ctx) });
  });
  await putTrials(ctx, writes);
  const renamed = writes.filter(
    ({ registryId, title }) => title !== (known.get(registryId)?.title ?? title),
  );
  await retitleNotifications(ctx, 'trial', renamed);
  await noteUnlinked(ctx, writes, link);
  const added = studies.length - rows.length;
  return { added, changed: writes.length - added, unchanged: studies.length - writes.length };
}

export const trialImporter: Importer<Study> = {
  kind: 'trials',
  chunkSize: 100,
  read: readStudies,
  keysOf: ({ registryId }) => [registryId],
  async start(ctx) {
    const link = await conditionLinker(ctx);
    return {
      apply: (studies) => storeStudies(ctx, studies, link),
      finish: () => notifyOfTrials(ctx),
    };
  },
};
