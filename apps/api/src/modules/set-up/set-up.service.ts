import { catalogueKind } from '@rare/core/contract/catalogues';
import type { SetUp } from '@rare/core/contract/set-up';
import { trialRoutes } from '@rare/core/contract/trials';
import type { Context } from '../../context';
import { listSources } from '../catalogues/sources.service';
import { newsEnabledDiseases } from '../diseases/diseases.service';
import { listIntroductions } from '../guides/introductions.service';
import { serverStatus } from '../system/status.service';
import { listTrials } from '../trials/trials.service';

/** Read from what is stored, so a step that was done by a command or a colleague counts too. */
export async function setUpState(ctx: Context): Promise<SetUp> {
  const imported = (await listSources(ctx)).items.map(({ catalogue }) => catalogue);
  const trials = await listTrials(ctx, null, trialRoutes.list.query.parse({ limit: 1 }));
  const drafts = (await listIntroductions(ctx)).filter(({ status }) => status === 'draft');
  return {
    unimported: catalogueKind.options.filter((kind) => !imported.includes(kind)),
    hasTrials: trials.items.length > 0,
    uncheckedIntroductions: drafts.filter(({ wanted }) => wanted).length,
    hasNews: (await newsEnabledDiseases(ctx)).length > 0,
    hasBackup: (await serverStatus(ctx)).lastBackup !== null,
  };
}
