// A new post's draft is named for how it was begun, so that Write can begin it that way again.
import { draftsNamed } from '../../../lib/forms/drafts';
import type { ComposeParams } from '../../../navigation/screens/community';
import type { PostValues } from './values';

export const NEW_POST = 'new-post:';

export function newPostDraft(feedId: string, params: ComposeParams): string {
  const { kind, title, newsId, shareId, board } = params;
  const origin = newsId ?? shareId ?? title ?? board;
  return `${NEW_POST}${feedId}:${origin ? JSON.stringify({ kind, title, newsId, shareId, board }) : ''}`;
}

export interface PostDraft {
  params: ComposeParams;
  /** Begun from a share, a news summary, a search or the shared board. */
  begunElsewhere: boolean;
  words: string;
}

export function postDrafts(): PostDraft[] {
  return draftsNamed<PostValues>(NEW_POST).map(({ name, values, whole }) => {
    const words = values.title || values.body || '';
    const rest = name.slice(NEW_POST.length);
    if (whole) {
      // The first format named only the subject, and kept the rest among its values.
      const field = (['shareId', 'newsId'] as const).find((one) => values[one] === rest) ?? 'title';
      const params = { diseaseId: values.diseaseId, [field]: rest || undefined };
      return { params, words, begunElsewhere: rest !== '' };
    }
    const [, diseaseId, origin] = /^([^:]*):(\{.*\})?/s.exec(rest) ?? [];
    const params = { diseaseId, ...JSON.parse(origin ?? '{}') };
    return { params, words, begunElsewhere: origin !== undefined };
  });
}
