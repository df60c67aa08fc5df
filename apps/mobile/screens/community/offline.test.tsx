import { changeRoutes } from '@rare/core/contract/changes';
import { commentRoutes } from '@rare/core/contract/comments';
import { errors } from '@rare/core/contract/errors';
import { imageRoutes } from '@rare/core/contract/images';
import { postRoutes } from '@rare/core/contract/posts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../../lib/account/sign-out';
import { newId } from '../../lib/ids';
import { keepTabsOffline } from '../../lib/queries/offline-copies';
import { followChanges } from '../../lib/queries/service';
import { answer, FABRY, pageOf, press, sentTo, show, signIn } from '../../testing/app';
import { disk } from '../../testing/disk';
import FeedScreen from './feed';
import PostScreen from './post';
import { postOf } from './testing/things';

jest.mock('expo-file-system', () => require('../../testing/disk').fileSystem);

const image = { id: newId(), width: 9, height: 6, description: 'A rash' };
const post = postOf({
  body: 'Long. '.repeat(80) + 'The end',
  commentCount: 1,
  images: [image],
  imageIds: [image.id],
});
const thumbnail = `cache/Photos/${image.id}-thumbnail.jpg`;
const sources = () => screen.getAllByLabelText('A rash').flatMap(({ props }) => props.source ?? []);

let me;
let photos;
beforeEach(async () => {
  me = await signIn();
  answer(postRoutes.board, { disease: FABRY, mayPost: true, pinned: [], related: [] });
  answer(postRoutes.feed, pageOf(post));
  photos = answer(imageRoutes.read, {});
  await keepTabsOffline(me.id);
});

async function viewFeed() {
  show(<FeedScreen />);
  await waitFor(() => expect(sources()).toMatchObject([{ uri: thumbnail }]));
  screen.unmount();
}

function goOffline() {
  for (const route of [
    postRoutes.feed,
    postRoutes.board,
    postRoutes.read,
    commentRoutes.list,
    imageRoutes.read,
  ])
    answer(route, () => Promise.reject(errors.unreachable()));
}

test('offline, a feed and a post that were never opened show their copies', async () => {
  goOffline();
  show(<FeedScreen />);
  await screen.findByText('Offline');
  await screen.findByText(post.title);
  screen.unmount();
  show(<PostScreen postId={post.id} />);
  await screen.findByText(/The end$/);
  await screen.findByText('Not saved on this device yet');
});

test('a photo is fetched with the token, opens full screen offline, and goes on signing out', async () => {
  await viewFeed();
  expect(sentTo(photos).headers.Authorization).toBe('Bearer access');
  goOffline();
  show(<PostScreen postId={post.id} />);
  await press('A rash');
  await waitFor(() => expect(sources()).toMatchObject([{ uri: thumbnail }, { uri: thumbnail }]));
  await press('Zoom in', 'switch');
  screen.unmount();
  await act(() => signOut(me.id));
  expect([...disk]).toEqual([]);
});

test('a post that was hidden or deleted while the app was closed leaves it with its photos', async () => {
  await viewFeed();
  const at = new Date().toISOString();
  const start = async (...changes) => {
    const asked = answer(changeRoutes.withdrawals, { changes, nextSince: at });
    const stop = followChanges();
    await waitFor(() => expect(asked).toHaveBeenCalled());
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    return stop;
  };
  (await start({ subject: 'posts', id: newId(), withdrawn: true, at }))();
  expect([...disk]).toEqual([thumbnail]);
  const stop = await start({ subject: 'posts', id: post.id.slice(-12), withdrawn: true, at });
  await waitFor(() => expect([...disk]).toEqual([]));
  stop();
  goOffline();
  show(<FeedScreen />);
  await screen.findByText('Not saved on this device yet');
});
