import { SHARED_TOPICS } from '@rare/core/contract/posts';
import type { Badge, PostDetail, PostKind, PostTopic } from '@rare/core/contract/posts';
import { draftsOf, type DraftFile } from '../../../lib/images/use-uploads';

/** A post as it is typed, and as its draft is kept. */
export interface PostValues {
  diseaseId: string;
  kind: PostKind;
  topic: PostTopic | null;
  title: string;
  body: string;
  badge: Badge | null;
  photos: DraftFile[];
  shareId: string | null;
  newsId: string | null;
  sharedBoard: boolean;
}

export const suitsSharedBoard = (topic: PostTopic | null): boolean =>
  SHARED_TOPICS.some((shared) => shared === topic);

export function toPostInput({ photos, title, ...values }: PostValues): unknown {
  return {
    ...values,
    title: values.kind === 'question' ? title : null,
    sharedBoard: values.sharedBoard && suitsSharedBoard(values.topic),
    imageIds: photos.map(({ id }) => id),
    imageDescriptions: photos.map(({ description }) => description),
  };
}

export function valuesOf(post: PostDetail): PostValues {
  const { diseaseId, kind, topic, body, badge, shareId, newsId, sharedBoard } = post;
  const photos = draftsOf(post.images);
  return {
    diseaseId,
    kind,
    topic,
    title: post.title ?? '',
    body,
    badge,
    photos,
    shareId,
    newsId,
    sharedBoard,
  };
}
