import type { NewsDraft } from '@rare/core/contract/news-content';
import type { DeskSummary } from '@rare/core/contract/news-desk';
import { confirm } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { refetchDeskCoverage } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';

type Sent = Pick<NewsDraft, 'allDiseases' | 'diseaseIds'> & { publishAt?: string };

/**
 * The question before publishing, which says who the summary will really reach. Scheduling can be
 * undone, so it asks only where there is something to warn of.
 */
export function useAskToPublish({ review }: DeskSummary): (sent: Sent) => Promise<boolean> {
  const t = useText(newsDeskText);
  const formats = useFormats();
  return async ({ allDiseases, diseaseIds, publishAt }) => {
    const reached = (await refetchDeskCoverage()).enabled
      .map(({ disease }) => disease)
      .filter(({ id }) => allDiseases || diseaseIds.includes(id));
    const names = reached.map(formats.disease).join(', ');
    const partly = !allDiseases && reached.length < diseaseIds.length;
    const shortfall =
      reached.length === 0 ? t('publishToNobody') : partly && t('publishToSome', { names });
    const unapproved = review !== null && review.state !== 'approved' && t('notApproved');
    if (publishAt && !shortfall && !unapproved) return true;
    const reach = shortfall || t(allDiseases ? 'publishToAll' : 'publishBody');
    return confirm({
      title: t(publishAt ? 'scheduleTitle' : 'publishTitle'),
      body: [unapproved, reach].filter(Boolean).join(' '),
      confirmLabel: t(publishAt ? 'scheduleAnyway' : 'publishNow'),
    });
  };
}
