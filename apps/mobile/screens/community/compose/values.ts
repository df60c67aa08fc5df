import { POST_LIMITS } from '@rare/core/contract/posts';
import type { Badge, Post, PostDetail, PostKind, PostTopic } from '@rare/core/contract/posts';
import { tidyText } from '@rare/core/rules/text/text';

export interface DraftPhoto {
  id: string;
  description: string;
}

/** A post as it is typed, and as its draft is kept. */
export interface PostValues {
  /** Given at the first try to post, so that every later try names the same post. */
  id?: string;
  diseaseId: string;
  kind: PostKind;
  topic: PostTopic | null;
  title: string;
  body: string;
  badge: Badge | null;
  photos: DraftPhoto[];
  shareId: string | null;
  newsId: string | null;
}

export function toPostInput({ photos, title, ...values }: PostValues): unknown {
  return {
    ...values,
    title: values.kind === 'question' ? title : null,
    imageIds: photos.map(({ id }) => id),
    imageDescriptions: photos.map(({ description }) => description),
  };
}

export function valuesOf(post: PostDetail): PostValues {
  const { diseaseId, kind, topic, body, badge, shareId, newsId } = post;
  const photos = post.images.map(({ id, description }) => ({ id, description: description ?? '' }));
  return { diseaseId, kind, topic, title: post.title ?? '', body, badge, photos, shareId, newsId };
}

/** Whether the draft holds nothing that this post lacks. A list's copy may be cut short. */
export function isDraftOf({ id, title, body, photos }: PostValues, post: Post): boolean {
  const whole = [...post.body].length < POST_LIMITS.preview;
  return (
    id === post.id &&
    (post.title === null || post.title === tidyText(title)) &&
    (whole ? tidyText(body) === post.body : tidyText(body).startsWith(post.body)) &&
    photos.every((photo) => post.imageIds.includes(photo.id))
  );
}
