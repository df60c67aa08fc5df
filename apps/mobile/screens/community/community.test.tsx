import { commentRoutes } from '@rare/core/contract/comments';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setOnline } from '../../lib/api/connection';
import { draftKeyOf } from '../../lib/forms/drafts';
import { newId } from '../../lib/ids';
import { useWantedPath } from '../../lib/links';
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
import BlockedMembersScreen from './blocked';
import FeedScreen from './feed';
import GuidelinesScreen from './guidelines';
import ModerationLogScreen from './log';
import MyActivityScreen from './mine';
import PostScreen from './post';
import ReportQueueScreen from './queue';
import { commentOf, postOf } from './testing/things';

let me;
beforeEach(async () => {
  me = await signIn();
});

function openPost(post, ...comments) {
  answer(postRoutes.read, post);
  answer(commentRoutes.list, pageOf(...comments));
  show(<PostScreen postId={post.id} />);
}

test('addresses in a post and in its answers can be tapped', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const post = postOf({ body: 'https://example.org/wiki/파브리병 참고' });
  openPost(post, commentOf({ body: 'https://example.org/guide를 보세요' }));
  await press(/wiki/, 'link');
  await press(/guide/, 'link');
  expect(open.mock.calls.flat()).toEqual([
    'https://example.org/wiki/파브리병',
    'https://example.org/guide',
  ]);
});

test('the feed filters, searches, and offers pinned posts and related diseases', async () => {
  const pompe = { id: newId(), nameKo: '폼페병', nameEn: 'Pompe disease' };
  const pinned = [postOf({ title: 'First steps' })];
  answer(postRoutes.board, { disease: FABRY, mayPost: true, pinned, related: [pompe] });
  const feed = answer(postRoutes.feed, pageOf(postOf({ authorId: null, nickname: null })));
  show(<FeedScreen />);
  await screen.findByText('Withdrawn member');
  await press('First steps');
  await press('Pompe disease');
  expect(navigated()).toMatchObject([
    { params: { postId: pinned[0].id } },
    { params: { diseaseId: pompe.id } },
  ]);

  await press('Order: Newest');
  await press('Unanswered', 'radio');
  await type('Search posts', '두통');
  const query = { diseaseId: FABRY.id, kind: 'question', sort: 'unanswered', q: '두통' };
  await waitFor(() => expect(sentTo(feed).query).toEqual(query));
  act(() => setOnline(false));
  await press('Write');
  await screen.findByText(/You are offline/);
});

test('quick cheers show at once and end at the last; a failed one goes back', async () => {
  const replies = [];
  const cheer = answer(postRoutes.cheer, () => new Promise((...settle) => replies.push(settle)));
  openPost(postOf({ cheerCount: 4 }));
  for (const count of [4, 5, 4, 5]) await press(`Cheer, ${count}`, 'switch');
  await screen.findByLabelText('Cheer, 4');
  await act(async () => replies[0][0]({ cheered: true, cheerCount: 7 }));
  await waitFor(() => expect(replies).toHaveLength(2));
  await act(async () => replies[1][0]({ cheered: false, cheerCount: 6 }));
  expect(cheer.mock.calls.map(([{ body }]) => body.cheered)).toEqual([true, false]);

  await press('Cheer, 6', 'switch');
  await screen.findByLabelText('Cheer, 7');
  await waitFor(() => expect(replies).toHaveLength(3));
  await act(async () => replies[2][1](errors.unavailable()));
  await screen.findByLabelText('Cheer, 6');
});

test('the asker accepts an answer and replies to it', async () => {
  const comment = commentOf();
  const accept = answer(commentRoutes.accept, {});
  const create = answer(commentRoutes.create, commentOf());
  openPost(postOf({ authorId: me.id }), comment);
  await press('Mark answer accepted');
  await press('Reply to maple');
  await type('Reply to maple', 'Thank you');
  await press('Send');
  await screen.findByText('Sent');
  expect(sentTo(accept).body).toEqual({ commentId: comment.id });
  expect(sentTo(create).body).toMatchObject({ body: 'Thank you', parentId: comment.id });
});

test('a comment whose reply was lost is not overwritten by the next one', async () => {
  const post = postOf();
  const lost = commentOf({ authorId: me.id, body: 'First' });
  writeStored(draftKeyOf(`reply:${post.id}`), { id: lost.id, body: lost.body });
  const create = answer(commentRoutes.create, ({ body }) =>
    body.id === lost.id ? Promise.reject(errors.id_taken()) : commentOf(),
  );
  openPost(post, lost);
  await screen.findByText('First');
  await press('Write an answer');
  await type('Write an answer', 'Second');
  await press('Send');
  await screen.findByText(/^Your earlier try did arrive/);
  await press('Send');
  await screen.findByText('Sent');
  expect(sentTo(create).body.id).not.toBe(lost.id);
});

test('a deleted post keeps its replies, which can be reported and their authors blocked', async () => {
  const comment = commentOf();
  const report = answer(moderationRoutes.report, { id: newId() });
  const block = answer(moderationRoutes.block, {});
  openPost(postOf({ status: 'deleted', title: null, body: '' }), comment);
  await screen.findByText('This post was deleted');
  expect(screen.queryByLabelText('Write an answer')).toBeNull();
  for (const label of ['Comment options', 'Report']) await press(label);
  await press('Abuse or harassment', 'radio');
  await press('Send report');
  await screen.findByText(/^Reported/);
  expect(sentTo(report).body).toMatchObject({ targetId: comment.id, reason: 'abuse' });
  for (const label of ['Comment options', 'Block maple']) await press(label);
  await screen.findByText('Blocked maple');
  expect(sentTo(block).params.id).toBe(comment.authorId);
});

test('the feed switches to a disease that is searched for', async () => {
  const pompe = { ...FABRY, id: newId(), nameKo: '폼페병', nameEn: 'Pompe disease' };
  answer(postRoutes.feed, pageOf());
  answer(diseaseRoutes.search, pageOf(pompe));
  show(<FeedScreen />);
  await press('Disease: Fabry disease');
  await press('Pompe disease, 폼페병');
  expect(navigated()).toMatchObject([{ params: { diseaseId: pompe.id } }]);
});

test('an author edits their comment, and deletes their post after a question', async () => {
  const post = postOf({ authorId: me.id });
  const comment = commentOf({ authorId: me.id });
  const edit = answer(commentRoutes.edit, comment);
  const remove = answer(postRoutes.remove, {});
  openPost(post, comment);
  for (const label of ['Comment options', 'Edit']) await press(label);
  await type('Edit comment', 'Try a cooling vest');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(edit).body).toEqual({ body: 'Try a cooling vest', version: 1 });

  for (const label of ['Post options', 'Delete']) await press(label);
  await screen.findByText('Delete this post?');
  await press('Delete');
  await screen.findByText('Deleted');
  expect(sentTo(remove).params.id).toBe(post.id);
});

test('my answers lead to their posts, under any suspension', async () => {
  const own = { ...commentOf(), postTitle: 'Heat', accepted: true };
  answer(commentRoutes.mine, pageOf(own));
  answer(moderationRoutes.standing, {
    suspension: { until: own.createdAt, reason: 'Adverts', version: 1 },
  });
  show(<MyActivityScreen view="answers" />);
  await screen.findByText(/Reason: Adverts/);
  await press(/^Try a vest, Heat/);
  expect(navigated()).toMatchObject([{ name: 'Post', params: { postId: own.postId } }]);
});

test.each([
  ['posts', postRoutes.mine],
  ['bookmarks', postRoutes.bookmarks],
])('my %s lead to their posts', async (view, route) => {
  const post = postOf();
  answer(route, pageOf(post));
  show(<MyActivityScreen view={view} />);
  await press(/Heat/, 'link');
  expect(navigated()).toMatchObject([{ name: 'Post', params: { postId: post.id } }]);
});

test('a post leads to its news summary, and an editor pins it', async () => {
  await signIn({ role: 'editor' });
  const pin = answer(moderationRoutes.pin, {});
  const post = postOf({ newsId: newId() });
  openPost(post);
  await press('Read the news summary');
  expect(useWantedPath.getState().path).toBe(`/news/${post.newsId}`);
  await press('Post options');
  await press('Pin for the newly diagnosed');
  await screen.findByText('Saved');
  expect(sentTo(pin)).toMatchObject({ params: { id: post.id }, body: { pinned: true } });
});

test('a member is unblocked', async () => {
  answer(moderationRoutes.blocked, pageOf({ id: newId(), nickname: 'maple' }));
  const block = answer(moderationRoutes.block, {});
  show(<BlockedMembersScreen />);
  await press('Unblock: maple');
  await screen.findByText('Unblocked maple');
  expect(sentTo(block).body).toEqual({ blocked: false });
});

test('an editor suspends an author and removes their comment', async () => {
  const context = { targetType: 'comment', title: 'Heat', parentBody: null, images: [], notes: [] };
  const history = { reasons: [], earlierRemovals: 0, suspendedUntil: null };
  const item = commentOf({ ...context, ...history, openedAt: '2027-01-01T00:00:00Z' });
  answer(moderationRoutes.queue, pageOf(item));
  answer(moderationRoutes.suspensionOf, { suspension: null });
  const suspend = answer(moderationRoutes.suspend, {});
  const decide = answer(moderationRoutes.decide, {});
  show(<ReportQueueScreen />);
  await screen.findByText('Under: Heat');
  await press('Suspend from posting');
  await type('Reason', 'Adverts');
  await press('Suspend maple');
  await screen.findByText('Suspended from posting');
  for (const label of ['Remove', 'Remove for good']) await press(label);
  await screen.findByText('Removed');
  expect(sentTo(suspend).body).toEqual({ days: 7, reason: 'Adverts', version: 0 });
  expect(sentTo(decide).body).toMatchObject({ targetId: item.id, action: 'remove', version: 1 });
});

test('an editor lifts a suspension', async () => {
  const member = {
    id: newId(),
    nickname: 'maple',
    version: 1,
    until: '2099-01-01T00:00:00Z',
    reason: 'Adverts',
  };
  answer(moderationRoutes.suspended, pageOf(member));
  const lift = answer(moderationRoutes.lift, {});
  show(<ReportQueueScreen />);
  await press('Suspended', 'tab');
  await press('Lift: maple');
  await screen.findByText('Suspension lifted');
  expect(sentTo(lift).params.id).toBe(member.id);
});

test('the log says who did what', async () => {
  const entry = { id: '1', action: 'restore', editor: 'desk', member: 'maple', targetType: 'post' };
  const rest = { postId: newId(), days: null, note: null, createdAt: '2027-01-01T00:00:00Z' };
  answer(moderationRoutes.log, pageOf({ ...entry, ...rest }));
  show(<ModerationLogScreen />);
  await press(/^Restored · Post · maple, By: desk/);
  expect(navigated()).toMatchObject([{ params: { postId: rest.postId } }]);
});

test('the guidelines say what to do in an emergency', () => {
  show(<GuidelinesScreen />);
  expect(screen.getByText(/119/)).toBeOnTheScreen();
});
