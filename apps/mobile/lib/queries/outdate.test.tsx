import { changeRoutes } from '@rare/core/contract/changes';
import { errors } from '@rare/core/contract/errors';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { shareRoutes } from '@rare/core/contract/shares';
import { postRoutes } from '@rare/core/contract/posts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { postOf } from '../../screens/community/testing/things';
import { answer, pageOf, sentTo, show, signIn } from '../../testing/app';
import { call } from '../api/call';
import { setOnline } from '../api/connection';
import { newId } from '../ids';
import { useSubscriptions } from '../realtime/rooms';
import { accountKey, readStored } from '../storage/stored';
import { saveCopiesNow } from './client';
import { useOwnSuspension } from './moderation';
import { dropCopiesOlderThan, outdate } from './outdate';
import { useFeed, usePost } from './posts';
import { followChanges } from './service';

jest.mock('expo-file-system', () => require('../../testing/disk').fileSystem);

const Feed = () => (
  <Text>{useFeed({}).data?.map((one) => `${one.title} ${one.cheerCount}`) ?? 'None'}</Text>
);
const Post = ({ id }) => <Text>{usePost(id).data?.title ?? 'None'}</Text>;
const tell = (changes?) => act(() => useSubscriptions.getState().all.at(-1).listener(changes));

let me;
let post;
let feed;
const stored = () => {
  saveCopiesNow();
  return JSON.stringify(readStored(accountKey(me.id, 'replies')) ?? {});
};
const changeOf = (more = {}) => ({ subject: 'posts', id: post.id.slice(-12), ...more });

async function visit(element) {
  show(element);
  await screen.findByText(/^Old/);
  screen.unmount();
}

beforeEach(async () => {
  me = await signIn();
  post = postOf({ title: 'Old', cheerCount: 0 });
  feed = answer(postRoutes.feed, () => pageOf(post));
  answer(postRoutes.read, () => post);
});

test('a screen is fetched again for what it holds, and not for another thing or a cheer', async () => {
  show(<Feed />);
  await screen.findByText('Old 0');
  await act(() => outdate({ subject: 'news' }, changeOf({ id: newId() })));
  await act(() => outdate(changeOf({ values: { cheerCount: 4 } })));
  await screen.findByText('Old 4');
  expect(feed).toHaveBeenCalledTimes(1);
  post.title = 'New';
  await act(() => outdate(changeOf()));
  await screen.findByText('New 0');
});

test('a reply that was on its way is not trusted, and many changes cost one more fetch', async () => {
  let arrive;
  const early = pageOf({ ...post });
  feed.mockImplementationOnce(() => new Promise((resolve) => (arrive = () => resolve(early))));
  show(<Feed />);
  await waitFor(() => expect(feed).toHaveBeenCalled());
  post.title = 'New';
  const following = [1, 2, 3].map(() => outdate(changeOf()));
  await act(() => Promise.all([arrive(), ...following]));
  await screen.findByText('New 0');
  expect(feed).toHaveBeenCalledTimes(2);
});

test('a copy off screen outlasts a change, but not a withdrawal', async () => {
  await visit(<Feed />);
  await outdate(changeOf());
  expect(stored()).toContain('Old');
  await outdate(changeOf({ withdrawn: true }));
  expect(stored()).not.toContain('Old');
  expect(feed).toHaveBeenCalledTimes(1);
});

test('a withdrawal erases a screen that cannot be fetched again', async () => {
  show(<Feed />);
  await screen.findByText('Old 0');
  feed.mockRejectedValue(errors.unreachable());
  await act(() => outdate(changeOf({ withdrawn: true })));
  await screen.findByText('None');
  expect(stored()).not.toContain('Old');
});

test('a write reaches its own device with no socket, and a refused one erases nothing', async () => {
  post.shareId = newId();
  await visit(<Feed />);
  const revoke = () => call(shareRoutes.revoke, { params: { id: post.shareId } });
  await expect(revoke()).rejects.toMatchObject({ code: 'not_found' });
  expect(stored()).toContain('Old');
  answer(moderationRoutes.block, {});
  await call(moderationRoutes.block, { params: { id: newId() }, body: { blocked: true } });
  expect(stored()).not.toContain('Old');
});

test('a new connection asks what was missed, goes on from there, and acts on each thing once', async () => {
  const nextSince = '2027-01-01T00:00:00.000Z';
  const changes = [];
  const asked = answer(changeRoutes.withdrawals, () => ({ changes, nextSince }));
  const stop = followChanges();
  await visit(<Feed />);
  changes.push(changeOf({ withdrawn: true, at: nextSince }));
  await tell();
  expect(stored()).not.toContain('Old');
  await visit(<Feed />);
  await tell();
  expect(stored()).toContain('Old');
  expect(sentTo(asked).query.since).toBe(nextSince);
  stop();
});

test.each([
  ['online', true, -60_000, 'None'],
  ['offline, when it is the older', false, 60_000, 'None'],
  ['offline, when it is the newer', false, -60_000, 'Old'],
])('a notification’s screen and its copy: %s', async (_, online, notifiedIn, firstShown) => {
  await visit(<Post id={post.id} />);
  post.title = 'New';
  setOnline(online);
  dropCopiesOlderThan(Date.now() + notifiedIn, `/posts/${post.id}`);
  show(<Post id={post.id} />);
  screen.getByText(firstShown);
  await screen.findByText('New');
});

test('a notification whose link names no one thing drops the member’s own affairs', async () => {
  const Standing = () => <Text>{useOwnSuspension()?.reason ?? 'None'}</Text>;
  answer(moderationRoutes.standing, {
    suspension: { until: '2099-01-01T00:00:00.000Z', reason: 'Old', version: 1 },
  });
  await visit(<Standing />);
  await visit(<Feed />);
  dropCopiesOlderThan(Date.now(), '/community/mine');
  expect(stored()).toContain('Old');
  show(<Standing />);
  screen.getByText('None');
  await screen.findByText('Old');
});
