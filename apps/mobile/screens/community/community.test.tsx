import { commentRoutes } from '@rare/core/contract/comments';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { errors } from '@rare/core/contract/errors';
import { introductionRoutes } from '@rare/core/contract/introductions';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { postRoutes } from '@rare/core/contract/posts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setOnline } from '../../lib/api/connection';
import { draftKeyOf, keepDraft } from '../../lib/forms/drafts';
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
import { CommunityHighlights } from './CommunityHighlights';
import { newPostDraft } from './compose/drafts';
import FeedScreen from './feed';
import GuidelinesScreen from './guidelines';
import MyIntroductionScreen from './introduction';
import ModerationLogScreen from './log';
import MemberScreen from './member';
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
  await press('Newly diagnosed? Start here');
  await press('First steps');
  await press('Pompe disease');
  expect(navigated()).toMatchObject([
    { params: { postId: pinned[0].id } },
    { params: { diseaseId: pompe.id } },
  ]);

  await press('Topic and order', 'switch');
  await press('Order: Newest');
  await press('Unanswered', 'radio');
  await type('Search posts', '두통');
  const query = { diseaseId: FABRY.id, kind: 'question', sort: 'unanswered', q: '두통' };
  await waitFor(() => expect(feed.mock.calls.map(([sent]) => sent.query)).toContainEqual(query));
  await screen.findByText('Peer posts has results');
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
  const report = answer(moderationRoutes.report, { id: newId(), repeated: false });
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
  expect(sentTo(edit).body).toEqual({ body: 'Try a cooling vest', attachments: [], version: 1 });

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
  ['followed', postRoutes.followed],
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
  const wording = { shareId: null, share: null, imagesGone: 0 };
  const later = [{ ...wording, title: null, body: 'Softened', images: [], reported: false }];
  const item = commentOf({
    ...context,
    ...history,
    ...wording,
    later,
    openedAt: '2027-01-01T00:00:00Z',
  });
  answer(moderationRoutes.queue, pageOf(item));
  answer(moderationRoutes.suspensionOf, { suspension: null });
  const suspend = answer(moderationRoutes.suspend, {});
  const decide = answer(moderationRoutes.decide, {});
  show(<ReportQueueScreen />);
  await screen.findByText('Under: Heat');
  for (const text of ['As reported', 'Try a vest', 'Softened']) await screen.findByText(text);
  await press('Suspend from posting');
  await type('Reason', 'Adverts');
  await press('Suspend maple');
  await screen.findByText('Suspended from posting');
  await press('Remove');
  await press('Also suspend maple from posting', 'checkbox');
  await type('Reason', 'Again');
  await press('Remove for good');
  await screen.findByText('Removed and suspended');
  expect(sentTo(decide).body.suspension).toEqual({ days: 7, reason: 'Again', version: 0 });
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

test('the log says who did what, and leads to a suspension', async () => {
  const entry = { id: '1', action: 'restore', editor: 'desk', member: 'maple', targetType: 'post' };
  const rest = { postId: newId(), days: null, note: null, createdAt: '2027-01-01T00:00:00Z' };
  const removal = { ...entry, ...rest, id: '2', action: 'remove', memberId: newId() };
  answer(moderationRoutes.log, pageOf(removal, { ...entry, ...rest, memberId: null }));
  answer(moderationRoutes.suspensionOf, { suspension: null });
  show(<ModerationLogScreen />);
  await press(/^Restored · Post · maple, By: desk/);
  expect(navigated()).toMatchObject([{ params: { postId: rest.postId } }]);
  await press('Suspend maple');
  await screen.findByText('For how long');
});

test('the guidelines say what to do in an emergency', () => {
  show(<GuidelinesScreen />);
  expect(screen.getByText(/119/)).toBeOnTheScreen();
});

test('a draft begun from a share is offered by Write, offline too', async () => {
  const params = { diseaseId: FABRY.id, kind: 'peer' as const, shareId: newId() };
  keepDraft(draftKeyOf(newPostDraft(FABRY.id, params)), { typed: { body: 'Calmer' }, over: {} });
  answer(postRoutes.feed, pageOf());
  show(<FeedScreen />);
  await screen.findByText('No questions yet');
  act(() => setOnline(false));
  await press('Write');
  await press('Calmer, With a health share');
  expect(navigated()).toMatchObject([{ name: 'Compose', params }]);
});

test('offline, an answer’s draft opens and cannot be sent', async () => {
  const post = postOf();
  keepDraft(draftKeyOf(`reply:${post.id}`), { typed: { body: 'Half' }, over: {} });
  openPost(post);
  await screen.findByText('No answers yet');
  act(() => setOnline(false));
  await press('Open your draft');
  expect(screen.getByDisplayValue('Half')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('in a long thread, Send shows the new answer, and the earlier ones are a tap away', async () => {
  const post = postOf({ commentCount: 80, answerCount: 80 });
  answer(postRoutes.read, post);
  answer(commentRoutes.create, commentOf());
  answer(commentRoutes.list, ({ query }) => {
    if (query.from) return pageOf(commentOf({ id: query.from, body: 'Mine' }));
    return query.cursor
      ? Promise.reject(errors.unavailable())
      : { items: [commentOf()], nextCursor: 'more' };
  });
  show(<PostScreen postId={post.id} />);
  await press('Write an answer');
  await type('Write an answer', 'Typed');
  await press('Send');
  await screen.findByText('Mine');
  await press('Show earlier answers');
  await screen.findByText('Try a vest');
});

test('a post is followed, a second report says so, and a nickname leads to its introduction', async () => {
  const post = postOf({ introduced: true });
  const follow = answer(postRoutes.follow, {});
  answer(moderationRoutes.report, { id: newId(), repeated: true });
  openPost(post);
  await press('Follow');
  await screen.findByText('You will be told of new replies');
  expect(sentTo(follow).body).toEqual({ following: true });
  for (const label of ['Post options', 'Report']) await press(label);
  await press('Something else', 'radio');
  await press('Send report');
  await screen.findByText('You have already reported this.');
  await press(/^About maple/, 'link');
  expect(navigated()).toMatchObject([{ name: 'Member', params: { memberId: post.authorId } }]);
});

test('an introduction is off until it is ticked, and one that is off shows nothing', async () => {
  const own = { body: '', shown: false, underReview: false, version: 1 };
  answer(introductionRoutes.own, own);
  const save = answer(introductionRoutes.save, own);
  show(<MyIntroductionScreen />);
  await press('Show my introduction and posts', 'checkbox');
  await press('Save');
  await screen.findByText('Saved');
  expect(sentTo(save).body).toMatchObject({ shown: true, version: 1 });
  screen.unmount();
  for (const route of [introductionRoutes.read, introductionRoutes.posts])
    answer(route, () => Promise.reject(errors.not_found()));
  show(<MemberScreen memberId={newId()} />);
  await screen.findByText('This member shows no introduction');
});

test('Home leads to a reply, and to a question that waits', async () => {
  const { id: commentId, postId, ...reply } = commentOf({ headline: 'My question' });
  const waiting = postOf();
  answer(postRoutes.highlights, {
    unanswered: [waiting],
    replies: [{ ...reply, postId, commentId }],
  });
  show(<CommunityHighlights />);
  await press('My question, maple replied: Try a vest');
  await press(/^Heat, Waiting for an answer/);
  expect(navigated()).toMatchObject([
    { params: { postId, commentId } },
    { params: { postId: waiting.id } },
  ]);
});
