import { associationRequestRoutes as requests } from '@rare/core/contract/associations';
import { associationErrors, associationRoutes } from '@rare/core/contract/associations';
import { errors } from '@rare/core/contract/errors';
import { invitationRoutes, joiningErrors, joiningRoutes } from '@rare/core/contract/joining';
import { membershipErrors, membershipRoutes } from '@rare/core/contract/memberships';
import { noticeCommentRoutes, noticeRoutes } from '@rare/core/contract/notices';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { draftKeyOf } from '../../lib/forms/drafts';
import { newId } from '../../lib/ids';
import { queryClient } from '../../lib/queries/client';
import { writeStored } from '../../lib/storage/stored';
import {
  answer,
  FABRY,
  navigated,
  pageOf,
  press,
  sentTo,
  show,
  signIn,
  type,
} from '../../testing/app';
import { answerAssociation, associationOf, HOST, hostFor } from '../../testing/associations';
import EditScreen from './edit';
import InviteScreen from './invite';
import JoinScreen from './join';
import JoinRequestsScreen from './join-requests';
import AssociationsScreen from './list';
import MembersScreen from './members';
import NoticeScreen from './notice';
import EditNoticeScreen from './notice-form/Edit';
import NewNoticeScreen from './notice-form/New';
import AssociationScreen from './page';
import RegisterScreen from './register';
import RequestsScreen from './requests';

const associationId = HOST.id;
const NOTICE = {
  id: newId(),
  title: 'Treatment at home',
  body: 'Read it (https://example.org/a?b=1).',
  attachments: [],
  membersOnly: true,
  pinned: false,
  campaign: true,
  supportCount: 2,
  supported: false,
  version: 1,
  publishedAt: '2027-01-02T00:00:00.000Z',
  editedAt: null,
  association: hostFor('member'),
};
const REQUEST = {
  ...associationOf(null, { name: 'Pompe Circle' }),
  note: 'I chair it.',
  nickname: 'maple',
  status: 'pending',
  version: 1,
  reason: null,
  createdAt: NOTICE.publishedAt,
};
const cached = () => JSON.stringify(queryClient.getQueriesData({}));

beforeEach(async () => void (await signIn()));
beforeEach(() => void answer(noticeCommentRoutes.list, pageOf()));

test('the tab puts my diseases first, searches all, and offers a declined request again', async () => {
  const lists = {
    related: [associationOf(null)],
    all: [associationOf(null, { name: 'SMA Parents' })],
  };
  answer(associationRoutes.list, ({ query }) => pageOf(...(lists[query.scope ?? 'all'] ?? [])));
  answer(requests.mine, pageOf({ ...REQUEST, status: 'declined', reason: 'No contact' }));
  show(<AssociationsScreen />);
  await screen.findByText('For my diseases');
  await screen.findByText('Declined: No contact');
  await press('Actions for Pompe Circle');
  await press('Edit and ask again');
  expect(navigated()).toMatchObject([{ name: 'RegisterAssociation' }]);
  await type('Search all associations', 'sma');
  await screen.findByText('SMA Parents');
  expect(screen.queryByText('Fabry Families')).toBeNull();
});

test('joining says what managers see, and leaving drops members-only copies', async () => {
  let role = null;
  answer(associationRoutes.get, () => associationOf(role));
  answer(noticeRoutes.list, () => (role ? pageOf(NOTICE) : pageOf()));
  answer(membershipRoutes.join, () => associationOf((role = 'member')));
  answer(membershipRoutes.leave, () => associationOf((role = null)));
  show(<AssociationScreen associationId={associationId} />);
  await screen.findByText('+18');
  await press('About and contact');
  await screen.findByText('office@example.org');
  await press('Close');
  await press('Join');
  await screen.findByText('Managers will not see');
  await press('Join the association');
  await screen.findByText(NOTICE.title);

  await press('Leave');
  await screen.findByText('Leave Fabry Families?');
  await press('Leave');
  await screen.findByText('You have left');
  await waitFor(() => expect(cached()).not.toContain(NOTICE.title));
});

test('a former member takes back their support', async () => {
  let campaignsSupported = 1;
  answer(associationRoutes.get, () => associationOf(null, { campaignsSupported }));
  answer(noticeRoutes.list, pageOf());
  answer(noticeRoutes.withdrawSupport, () => void (campaignsSupported = 0));
  show(<AssociationScreen associationId={associationId} />);
  await press('Take back my campaign support');
  await press('Take it back');
  await screen.findByText('Your support was taken back');
  await waitFor(() => expect(screen.queryByText('Take back my campaign support')).toBeNull());
});

test('the last manager is led to hand over', async () => {
  answerAssociation('manager');
  answer(noticeRoutes.list, pageOf());
  answer(membershipRoutes.leave, () => Promise.reject(membershipErrors.last_manager()));
  show(<AssociationScreen associationId={associationId} />);
  await press('Leave');
  await screen.findByText('Leave Fabry Families?');
  await press('Leave');
  await press('Choose a manager');
  await waitFor(() => expect(navigated()).toMatchObject([{ name: 'AssociationMembers' }]));
});

test('an invitation is shared as a link and a QR code, and joins in one tap', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  answerAssociation(null);
  const join = answer(membershipRoutes.join, associationOf('member'));
  show(<InviteScreen associationId={associationId} />);
  await screen.findByLabelText('QR code of the invitation link');
  await press('Share the link');
  expect(share.mock.lastCall[0].message).toMatch(`/associations/${associationId}/join`);

  show(<JoinScreen associationId={associationId} />);
  await press('Join the association');
  await waitFor(() => expect(navigated()).toMatchObject([{ name: 'Association' }]));
  expect(join).toHaveBeenCalledTimes(1);
});

test('a taken name is marked beside its field, and what was typed stays', async () => {
  const taken = associationErrors.association_name_taken({ name: 'association_name_taken' });
  const ask = answer(requests.ask, () => Promise.reject(taken));
  show(<RegisterScreen />);
  await type('Name', 'Fabry Families');
  await type('Description', 'Together.');
  await type('Note to the editors', 'I chair it.');
  await press('Send request');
  await screen.findByText('An association has this name already');
  expect(sentTo(ask).body).toMatchObject({ diseaseIds: [FABRY.id], website: null });
  expect(screen.getByDisplayValue('Together.')).toBeTruthy();
});

test('a corrected retry of a request replaces the first, once its asker agrees', async () => {
  const ask = answer(requests.ask, ({ body }) => {
    answer(requests.mine, pageOf({ ...REQUEST, id: body.id }));
    return body.version === REQUEST.version ? REQUEST : Promise.reject(errors.id_taken());
  });
  show(<RegisterScreen />);
  await type('Name', 'Fabry Families');
  await type('Description', 'Corrected.');
  await type('Note to the editors', 'I chair it.');
  await press('Send request');
  await press('Replace it');
  await waitFor(() => expect(ask).toHaveBeenCalledTimes(2));
  const [first, second] = ask.mock.calls.map(([{ body }]) => body);
  expect(second).toEqual({ ...first, version: REQUEST.version });
});

test('an editor declines a request with a reason', async () => {
  answer(requests.waiting, pageOf(REQUEST));
  answer(associationRoutes.withEditors, pageOf(associationOf(null)));
  const decline = answer(requests.decline, {});
  show(<RequestsScreen />);
  await screen.findByText('Without a manager');
  await press('Decline');
  await type('Reason', 'No contact');
  await press('Decline request');
  await screen.findByText('Declined');
  expect(sentTo(decline).body).toEqual({ reason: 'No contact', version: 1 });
});

test('a manager edits the page and appoints another manager', async () => {
  answerAssociation('manager');
  const edit = answer(associationRoutes.edit, associationOf('manager'));
  show(<EditScreen associationId={associationId} />);
  await type('Website', 'https://example.org');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(edit).body).toMatchObject({ name: HOST.name, website: 'https://example.org' });

  const member = { id: newId(), nickname: 'maple', role: 'member', mine: false };
  answer(membershipRoutes.list, pageOf({ ...member, joinedAt: NOTICE.publishedAt }));
  const change = answer(membershipRoutes.change, {});
  show(<MembersScreen associationId={associationId} />);
  await press('Actions for maple');
  await press('Make a manager');
  await screen.findByText(/^A manager can edit everything/);
  await press('Make a manager');
  await waitFor(() => expect(sentTo(change).body).toEqual({ role: 'manager' }));
});

test('a member supports a campaign, but gets no form to edit it', async () => {
  let notice = NOTICE;
  answer(noticeRoutes.get, () => notice);
  answer(noticeRoutes.support, () => (notice = { ...NOTICE, supported: true, supportCount: 3 }));
  show(<NoticeScreen noticeId={NOTICE.id} />);
  await press('Add my support');
  await screen.findByText('3 members support this');
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press(/example/, 'link');
  expect(open).toHaveBeenCalledWith('https://example.org/a?b=1');
  show(<EditNoticeScreen noticeId={NOTICE.id} />);
  await screen.findByText('This is for the association’s managers.');
});

test('an edit starts from the server’s copy, and so keeps another manager’s change', async () => {
  const managed = { ...NOTICE, association: hostFor('manager') };
  queryClient.setQueryData([noticeRoutes.get.path, 'one', { params: { id: NOTICE.id } }], managed);
  answer(noticeRoutes.get, { ...managed, body: 'Their correction.' });
  const edit = answer(noticeRoutes.edit, managed);
  show(<EditNoticeScreen noticeId={NOTICE.id} />);
  await type('Title', 'My title');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(edit).body).toMatchObject({ title: 'My title', body: 'Their correction.' });
});

test('a manager deletes a notice, whose link leads an outsider to join', async () => {
  answer(noticeRoutes.get, { ...NOTICE, association: hostFor('manager') });
  const remove = answer(noticeRoutes.remove, {});
  show(<NoticeScreen noticeId={NOTICE.id} />);
  for (const label of ['Notice actions', 'Delete', 'Delete']) await press(label);
  await screen.findByText('Deleted');
  expect(sentTo(remove).params.id).toBe(NOTICE.id);

  answer(noticeRoutes.get, () => Promise.reject(associationErrors.join_required()));
  answer(noticeRoutes.host, HOST);
  answerAssociation(null);
  answer(membershipRoutes.join, () => {
    answer(noticeRoutes.get, NOTICE);
    return associationOf('member');
  });
  show(<NoticeScreen noticeId={newId()} />);
  await screen.findByRole('heading', { name: HOST.name });
  await press('Join');
  await press('Join the association');
  await screen.findByText(NOTICE.title);
});

test('a new notice is members-only unless its manager says otherwise', async () => {
  answerAssociation('manager');
  const publish = answer(noticeRoutes.publish, NOTICE);
  show(<NewNoticeScreen associationId={associationId} />);
  await type('Title', 'Meeting');
  await type('Text', 'At ten.');
  await press('Pin to the top', 'switch');
  await press('Publish and notify members');
  await screen.findByText('Published');
  expect(sentTo(publish).body).toMatchObject({ title: 'Meeting', membersOnly: true, pinned: true });
});

test('a stale save is merged, so a notice that became members-only stays so', async () => {
  const opened = { ...NOTICE, association: hostFor('manager'), membersOnly: false };
  answer(noticeRoutes.get, opened);
  const edit = answer(noticeRoutes.edit, ({ body }) =>
    body.version === 2 ? opened : Promise.reject(errors.edit_conflict()),
  );
  show(<EditNoticeScreen noticeId={NOTICE.id} />);
  await type('Title', 'My title');
  answer(noticeRoutes.get, { ...opened, membersOnly: true, version: 2 });
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(edit).body).toMatchObject({ title: 'My title', membersOnly: true });
});

test('a notice’s draft of format 1 opens, and is sent under its id', async () => {
  writeStored(draftKeyOf(`notice:${associationId}`), { id: NOTICE.id, title: 'Old', body: 'Kept' });
  answerAssociation('manager');
  const publish = answer(noticeRoutes.publish, NOTICE);
  show(<NewNoticeScreen associationId={associationId} />);
  await press('Publish and notify members');
  await screen.findByText('Published');
  expect(sentTo(publish).body).toMatchObject({ id: NOTICE.id, title: 'Old', body: 'Kept' });
});

const APPROVAL = { approvesJoins: true, joinQuestion: 'Who are you?', version: 1 };

test('a removed member is told so, and no link offers them Join', async () => {
  answer(associationRoutes.get, associationOf(null, { removed: true }));
  answer(noticeRoutes.list, pageOf());
  answer(noticeRoutes.get, () => Promise.reject(associationErrors.join_required()));
  answer(noticeRoutes.host, HOST);
  for (const Screen of [AssociationScreen, JoinScreen, NoticeScreen]) {
    show(<Screen associationId={associationId} noticeId={NOTICE.id} />);
    await screen.findByText(/^A manager removed you/);
    expect(screen.queryByRole('button', { name: /join/i })).toBeNull();
  }
});

test('an invitation that ends under the reader’s eyes leads to asking, and then to waiting', async () => {
  let myRequest = null;
  let works = true;
  const page = () => associationOf(null, { joining: APPROVAL, myRequest });
  answer(associationRoutes.get, page);
  answer(invitationRoutes.check, () => ({ works }));
  answer(membershipRoutes.join, ({ body }) => {
    works = false;
    if (body.invitation) return Promise.reject(joiningErrors.invitation_ended());
    myRequest = { status: 'waiting', answer: body.answer, reason: null };
    return page();
  });
  show(<JoinScreen associationId={associationId} invitation="abc" />);
  await press('Join the association');
  await press('Ask to join');
  await type('Who are you?', 'A mother.');
  await press('Send request');
  await screen.findByText('Waiting for approval');
  expect(navigated()).toEqual([]);
  await press('Change my answer');
  await screen.findByDisplayValue('A mother.');
});

test('a manager declines a request with a reason, and revokes an invitation', async () => {
  answer(associationRoutes.get, associationOf('manager', { joining: APPROVAL }));
  const asked = { question: 'Who?', answer: 'Me.', createdAt: NOTICE.publishedAt, version: 4 };
  answer(joiningRoutes.waiting, pageOf({ id: newId(), nickname: 'maple', ...asked }));
  const decide = answer(joiningRoutes.decide, {});
  show(<JoinRequestsScreen associationId={associationId} />);
  await press('Decline maple');
  await type('Reason', 'Say more.');
  await press('Decline request');
  await screen.findByText('Declined');
  expect(sentTo(decide).body).toEqual({ approved: false, reason: 'Say more.', version: 4 });

  const invitation = { id: newId(), name: 'Cafe', code: 'abc', expiresAt: null, joinedCount: 2 };
  answer(invitationRoutes.list, pageOf(invitation));
  const revoke = answer(invitationRoutes.revoke, {});
  show(<InviteScreen associationId={associationId} />);
  await press(/^Cafe, Until revoked · 2 joined/);
  await screen.findByText(/join\?invitation=abc$/);
  await press('Revoke');
  await screen.findByText('Revoke this invitation?');
  await press('Revoke');
  await screen.findByText('Revoked');
  expect(sentTo(revoke).params.id).toBe(invitation.id);
});
