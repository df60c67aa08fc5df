import { question } from '../inputs';
import type { World } from '../world';
import { creates, edits, exempt, itemWith, ONLY_READS, SETS_A_STATE } from './rows';

export default ({ things: { post, peerPost, comment, troll, looseImage } }: World) => {
  const change = { body: 'Something else' };
  const withPhoto = { ...question('Sleep'), imageIds: [looseImage], imageDescriptions: ['A'] };
  return [
    creates('POST /posts', 'owner', { body: question('Sleep'), change }),
    creates('POST /posts', 'owner', { body: withPhoto, change: { imageIds: [] } }),
    edits('PUT /posts/:id', 'owner', { id: post, body: question('Sleep'), change }),
    creates('POST /posts/:id/comments', 'owner', { id: peerPost, body: { body: 'Yes' }, change }),
    edits('PUT /comments/:id', 'owner', {
      id: comment,
      read: [`/posts/${peerPost}/comments`, itemWith(comment)],
      body: { body: 'Yes' },
      change,
    }),
    edits('PUT /me/introduction', 'owner', { body: { body: 'Hello', shown: true }, change }),
    edits('POST /moderation/decisions', 'editor', {
      read: ['/moderation/queue', itemWith(peerPost)],
      body: { targetType: 'post', targetId: peerPost, action: 'restore' },
      meanwhile: ['peer', `PUT /posts/${peerPost}`, question('Buy pills')],
    }),
    edits('PUT /moderation/suspensions/:id', 'editor', {
      id: troll,
      read: [`/moderation/suspensions/${troll}`, ({ suspension }) => suspension],
      body: { days: 30, reason: 'Again' },
      change: { days: 1 },
    }),
    ...exempt(
      SETS_A_STATE,
      'POST /posts/:id/cheer',
      'PUT /posts/:id/bookmark',
      'PUT /posts/:id/follow',
      'PUT /posts/:id/accepted-answer',
      'PUT /posts/:id/pin',
      'POST /moderation/bursts/undo',
      'PUT /me/blocks/:id',
    ),
    ...exempt(ONLY_READS, 'POST /posts/gone'),
    ...exempt('A member has one report on each thing, and the first stands.', 'POST /reports'),
    ...exempt('A file that nothing takes is swept away.', 'POST /images', 'POST /documents'),
  ];
};
