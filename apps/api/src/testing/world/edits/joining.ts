import type { World } from '../world';
import { creates, edits, exempt, itemWith, SETS_A_STATE } from './rows';

export default ({ things: { association: id, guarded, joinRequest, notice } }: World) => [
  edits('PUT /associations/:id/joining', 'manager', {
    id,
    read: [`/associations/${id}`, (page) => page.joining],
    body: { approvesJoins: true },
    change: { joinQuestion: 'Who are you?' },
  }),
  edits('PUT /join-requests/:id/decision', 'rival', {
    id: joinRequest,
    read: [`/associations/${guarded}/join-requests`, itemWith(joinRequest)],
    body: { approved: true },
    meanwhile: ['owner', `PUT /associations/${guarded}/membership`, { answer: 'A journalist.' }],
  }),
  creates('POST /associations/:id/invitations', 'manager', {
    id,
    body: { days: 7 },
    change: { days: null },
  }),
  creates('POST /notices/:id/comments', 'peer', {
    id: notice,
    body: { body: 'We will come.' },
    change: { body: 'We cannot.' },
  }),
  ...exempt(SETS_A_STATE, 'PUT /applications/:id/agreement'),
];
