import { errors } from '@rare/core/contract/errors';
import { postRoutes } from '@rare/core/contract/posts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { setOnline } from '../../../lib/api/connection';
import { draftKeyOf } from '../../../lib/forms/drafts';
import { newId } from '../../../lib/ids';
import { writeStored } from '../../../lib/storage/stored';
import { answer, navigated, pageOf, press, sentTo, show, signIn, type } from '../../../testing/app';
import EditPostScreen from '../edit';
import { postOf } from '../testing/things';
import ComposeScreen from '.';

const mockUpload = jest.fn();
jest.mock('expo-file-system', () => ({
  UploadType: { MULTIPART: 1 },
  File: class extends Blob {
    constructor() {
      super(['photo']);
    }
    upload = mockUpload;
  },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

let me;
let create;
beforeEach(async () => {
  me = await signIn();
  create = answer(postRoutes.create, postOf());
});

test('a title starts a question, and similar ones are offered', async () => {
  const newsId = newId();
  answer(postRoutes.similar, pageOf(postOf({ title: 'The same study' })));
  show(<ComposeScreen title="A new study" newsId={newsId} />);
  await screen.findByText('The same study');
  await type('Details', 'What do you make of it?');
  await press('Caregiver', 'radio');
  await press('Post');
  await screen.findByText('Posted');
  const sent = { kind: 'question', title: 'A new study', newsId, badge: 'caregiver' };
  expect(sentTo(create).body).toMatchObject(sent);
});

test('cases 28 and 29: the form counts characters as the server does', async () => {
  const longest = `${'가'.repeat(4999)}👨‍👩‍👧`;
  show(<ComposeScreen kind="peer" />);
  await type('Your post', '\u3164\u3164');
  await press('Post');
  await screen.findByText('This is required');
  await type('Your post', `${longest}가`);
  await screen.findByText('Use at most 5000 characters');
  await type('Your post', longest);
  await press('Post');
  await screen.findByText('Posted');
  expect(create.mock.calls.map(([{ body }]) => body.body)).toEqual([longest]);
});

test('after a lost reply, other text becomes a second post once the member has been told', async () => {
  create.mockImplementationOnce(() => Promise.reject(errors.unavailable()));
  create.mockImplementationOnce(() => Promise.reject(errors.id_taken()));
  show(<ComposeScreen kind="peer" />);
  await type('Your post', 'A calmer month');
  await press('Post');
  await screen.findByText(/The server is busy/);
  await type('Your post', 'Another matter');
  await press('Post');
  await screen.findByText(/^Your earlier try did arrive/);
  await press('Post');
  await screen.findByText('Posted');
  const [first, , second] = create.mock.calls.map(([{ body }]) => body);
  expect([second.id === first.id, second.body]).toEqual([false, 'Another matter']);
});

test('a draft opens under its own disease’s feed only, also one of format 1', async () => {
  const diseaseId = newId();
  const shownUnder = (feed) => {
    const view = show(<ComposeScreen kind="peer" diseaseId={feed} />);
    const { value } = screen.getByLabelText('Your post').props;
    view.unmount();
    return value;
  };
  writeStored(draftKeyOf('new-post:'), { diseaseId, kind: 'peer', body: 'Half written' });
  const feeds = [newId(), diseaseId, newId(), diseaseId];
  expect(feeds.map(shownUnder)).toEqual(['', 'Half written', '', 'Half written']);
});

test('after a failure and a restart, the draft is sent as the same post', async () => {
  create.mockImplementationOnce(() => Promise.reject(errors.unavailable()));
  const first = show(<ComposeScreen kind="peer" />);
  await type('Your post', 'A calmer month');
  await press('Post');
  await screen.findByText(/The server is busy/);
  first.unmount();
  show(<ComposeScreen />);
  await screen.findByDisplayValue('A calmer month');
  await press('Post');
  await screen.findByText('Posted');
  const [before, after] = create.mock.calls.map(([{ body }]) => body);
  expect(after).toEqual(before);
  expect(navigated()).toMatchObject([{ name: 'Post', params: { postId: before.id } }]);
});

test('a phone number is asked about first, and offline nothing is posted', async () => {
  show(<ComposeScreen kind="peer" />);
  await type('Your post', '010-0000-0000으로 연락 주세요');
  await press('Post');
  await screen.findByText('This looks like a phone number');
  await press('Cancel');
  await act(async () => setOnline(false));
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Post')).toBeDisabled();
  expect(create).not.toHaveBeenCalled();
});

test('a photo shows its progress, and blocks the post until it has arrived', async () => {
  const image = { id: newId(), width: 9, height: 6 };
  let fail;
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///rash.jpg' }] });
  mockUpload.mockResolvedValue({ status: 201, body: JSON.stringify(image) });
  mockUpload.mockImplementationOnce((_url, { onProgress }) => {
    onProgress({ bytesSent: 400, totalBytes: 1000 });
    return new Promise((_resolve, reject) => (fail = reject));
  });
  show(<ComposeScreen kind="peer" />);
  await type('Your post', 'Today');
  await press('Add photos');
  await screen.findByText('Uploading, 40%');
  await act(async () => fail(new Error('lost')));
  await screen.findByText(/A photo was not uploaded/);
  expect(screen.getByLabelText('Post')).toBeDisabled();

  await press('Retry');
  await type('Description of photo 1', 'Forearm');
  await press('Post');
  await screen.findByText('Posted');
  expect(mockUpload.mock.lastCall[1].headers).toEqual({ Authorization: 'Bearer access' });
  const sent = { body: 'Today', imageIds: [image.id], imageDescriptions: ['Forearm'] };
  expect(sentTo(create).body).toMatchObject(sent);
});

test('an edit starts from the post', async () => {
  const post = postOf({ authorId: me.id });
  answer(postRoutes.read, post);
  const edit = answer(postRoutes.edit, post);
  show(<EditPostScreen postId={post.id} />);
  await type('Title', 'Summer heat');
  await press('Save');
  await waitFor(() => expect(edit).toHaveBeenCalled());
  expect(sentTo(edit).body).toMatchObject({ title: 'Summer heat', body: post.body });
});
