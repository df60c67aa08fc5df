import { newId } from '../../../lib/ids';
import { FABRY } from '../../../testing/app';

const writing = () => ({
  id: newId(),
  authorId: newId(),
  nickname: 'maple',
  badge: null,
  status: 'visible',
  createdAt: '2027-01-01T00:00:00.000Z',
  editedAt: null,
});

export const postOf = (overrides = {}) => ({
  ...writing(),
  ...{ diseaseId: FABRY.id, disease: FABRY, kind: 'question', topic: 'other' },
  ...{ title: 'Heat', body: 'How do you cope?', imageIds: [], images: [] },
  ...{ shareId: null, share: null, newsId: null, acceptedCommentId: null, version: 1 },
  ...{
    cheerCount: 0,
    commentCount: 0,
    answerCount: 0,
    following: false,
    pinned: false,
    cheered: false,
    bookmarked: false,
  },
  ...overrides,
});

export const commentOf = (overrides = {}) => ({
  ...writing(),
  ...{ postId: newId(), parentId: null, byAuthor: false, version: 1, body: 'Try a vest' },
  ...overrides,
});
