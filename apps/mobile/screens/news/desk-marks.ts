import type { DeskSummary } from '@rare/core/contract/news-desk';
import type { Review, ReviewStep } from '@rare/core/contract/news-review';
import { useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import type { Tone } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { newsDeskText } from '../../locales/news-desk';
import { newsReviewText } from '../../locales/news-review';
import type { IconName } from '../common/basics/Icon';

type Mark = { label: string; icon: IconName; tone: Tone };

const LOOKS: Record<Review['state'], Omit<Mark, 'label'>> = {
  waiting: { icon: 'hourglass-half', tone: 'warning' },
  returned: { icon: 'rotate-left', tone: 'warning' },
  approved: { icon: 'circle-check', tone: 'accent' },
  changed: { icon: 'pen', tone: 'warning' },
  unanswered: { icon: 'circle-info', tone: 'soft' },
};

/** When a summary came to its present state, or is to be published. */
export function momentOfState({ retraction, publishedAt }: DeskSummary): string | null {
  return retraction?.at ?? publishedAt;
}

/** None of its diseases has news, so no reader can open it. */
export function isHidden({ status, content, diseases }: DeskSummary): boolean {
  const out = status === 'published' || status === 'scheduled';
  return out && !content.allDiseases && !diseases.some(({ newsEnabled }) => newsEnabled);
}

/** The names in a review's step, for its wording. */
export function useStepNames(): (step: ReviewStep) => { editor: string; reviewer: string } {
  const gone = useText(commonText)('withdrawnMember');
  return ({ editor, reviewer }) => ({ editor: editor ?? gone, reviewer: reviewer ?? gone });
}

/** What editors should know of a summary at a glance: its review, and who it has reached. */
export function useDeskMarks(summary: DeskSummary): Mark[] {
  const t = useText(newsDeskText);
  const reviewing = useText(newsReviewText);
  const formats = useFormats();
  const namesIn = useStepNames();
  const { review, status } = summary;
  const counts = {
    reads: formats.number(summary.reads),
    bookmarks: formats.number(summary.bookmarks),
  };
  const possible: (Mark | false | null)[] = [
    review && {
      ...LOOKS[review.state],
      label: reviewing(`state.${review.state}`, namesIn(review)),
    },
    isHidden(summary) && { icon: 'eye-slash', tone: 'warning', label: t('hidden') },
    (status === 'published' || status === 'retracted') && {
      icon: 'eye',
      tone: 'soft',
      label: t('counts', counts),
    },
  ];
  return possible.flatMap((mark) => mark || []);
}
