import { errors } from '@rare/core/contract/errors';
import { photoRoutes } from '@rare/core/contract/records/photo-routes';
import { PHOTO_GRACE_MS } from '@rare/core/contract/records/photos';
import { exportFile } from '@rare/core/rules/records/record-export';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { forgetAccount } from '../../../lib/account/forget';
import { sendFile } from '../../../lib/api/transfer';
import { newId } from '../../../lib/ids';
import { readPicture, writePicture } from '../../../lib/photos/files';
import { newPhoto, removeAbandonedPictures, savePhotos } from '../../../lib/photos/photos';
import { sendPictures, startSendingPictures } from '../../../lib/photos/queue';
import { exportWithPictures, importPictures } from '../../../lib/photos/transfer';
import { recordsDatabase } from '../../../lib/records/database';
import { listRecords, saveRecords } from '../../../lib/records/store';
import { importRecords, loadRecordSections } from '../../../lib/records/transfer';
import { accountKey, writeStored } from '../../../lib/storage/stored';
import { markAllUnsent } from '../../../lib/sync/ledger';
import { syncNow, unsentCount } from '../../../lib/sync/service';
import { navigator } from '../../../navigation/go';
import { answer, press, sentTo, show, signIn, type } from '../../../testing/app';
import { answerSync } from '../../../testing/sync-server';
import MeasurementFormScreen from '../../measurements/form';
import SymptomFormScreen from '../../symptoms/form';
import { RecordPhotos } from './RecordPhotos';

const mockPixels = new Uint8Array([0xff, 0xd8, 0xff, 1, 2, 3]);
jest.mock('../../../lib/api/transfer');
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('react-native/Libraries/Utilities/Platform', () => {
  const { default: platform } = jest.requireActual('react-native/Libraries/Utilities/Platform');
  return { __esModule: true, default: Object.create(platform, { Version: { value: 34 } }) };
});
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate() {
      const { File, Paths } = require('expo-file-system');
      let size = { width: 3000, height: 4000 };
      async function saveAsync() {
        const saved = new File(Paths.cache, 'redrawn.jpg');
        saved.write(mockPixels);
        return { uri: saved.uri, ...size };
      }
      const context = {
        release() {},
        resize: (to) => ((size = to), context),
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      };
      return context;
    },
  },
}));

// The phone's own, which takes a file of expo-file-system.
global.FormData = require('react-native/Libraries/Network/FormData').default;

const visit = { kind: 'visit', id: newId() };
const visitBody = {
  hospitalName: 'Sample',
  at: '2027-01-05T01:00:00.000Z',
  leadTimes: [],
  done: false,
};

function picked() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.write('pixels with GPS');
  return { uri: file.uri };
}
const addPhoto = async (parent, file) => savePhotos(parent, [await newPhoto(file)]);
const onlyPhoto = async () => (await listRecords('photo'))[0];
const pictureOf = ({ id }) => readPicture(me.id, id, 'full');
const sync = () => act(() => syncNow().then(sendPictures));

let me;
let server;
/** The ids of the pictures that the server has. */
let held;
beforeEach(async () => {
  me = await signIn();
  await saveRecords([{ ...visit, body: visitBody }]);
  server = answerSync();
  held = new Set();
  answer(photoRoutes.missing, ({ body }) => ({ ids: body.ids.filter((id) => !held.has(id)) }));
  sendFile.mockReset().mockImplementation(async ({ url }) => {
    held.add(url.split('/').at(-1));
    return { status: 200, body: '{}' };
  });
});
afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('a photo taken offline is kept redrawn, counts as unsent, and is sent after its record', async () => {
  const original = picked();
  launchCameraAsync.mockResolvedValue({ assets: [original] });
  show(<RecordPhotos {...visit} />);
  await press('Take a photo');
  await screen.findByText(/1 photo is on this device only/);
  const photo = await onlyPhoto();
  expect(photo).toMatchObject({ parentId: visit.id, width: 2048, height: 2731 });
  expect([...(await new File(await pictureOf(photo)).bytes())]).toEqual([...mockPixels]);
  expect(new File(original.uri).exists).toBe(false);
  await sendPictures();
  expect(sendFile).not.toHaveBeenCalled();

  await act(syncNow);
  expect(await unsentCount()).toBe(1);
  await sync();
  expect([[...held], await unsentCount()]).toEqual([[photo.id], 0]);
  await waitFor(() => expect(screen.queryByText(/on this device only/)).toBeNull());

  await act(() => forgetAccount(me.id));
  expect(await pictureOf(photo)).toBeUndefined();
});

test('a dose is synced while an upload hangs, and takes the connection from it', async () => {
  await addPhoto(visit, picked());
  sendFile.mockImplementationOnce(
    ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const stop = startSendingPictures(me.id);
  await syncNow();
  await waitFor(() => expect(sendFile).toHaveBeenCalled());
  const at = new Date().toISOString();
  const body = { medicationId: newId(), date: '2027-01-05', slot: 'a', time: '08:00', at };
  await saveRecords([{ kind: 'dose', id: 'dose', body: { ...body, state: 'taken' } }]);
  expect(sendFile.mock.calls[0][0].signal.aborted).toBe(true);
  await syncNow();
  expect(sentTo(server.push).body.records).toMatchObject([{ kind: 'dose' }]);
  await waitFor(() => expect(held.size).toBe(1));
  await sendPictures();
  stop();
});

test('after a restore, only the pictures that the server lost are sent again', async () => {
  for (let count = 0; count < 2; count++) await addPhoto(visit, picked());
  await sync();
  held.delete([...held][0]);
  await recordsDatabase.write((sql) => markAllUnsent(sql, me.id));
  await sync();
  expect([held.size, sendFile.mock.calls.length]).toEqual([2, 3]);
});

test('a refused picture says why, and waits for Retry', async () => {
  const error = { code: 'account_full', message: '' };
  sendFile.mockResolvedValueOnce({ status: 413, body: JSON.stringify({ error }) });
  for (let count = 0; count < 2; count++) await addPhoto(visit, picked());
  show(<RecordPhotos {...visit} />);
  for (let rounds = 0; rounds < 2; rounds++) await sync();
  await screen.findByText(/^Kept on this device only\. .*account/);
  expect([sendFile.mock.calls.length, await unsentCount()]).toEqual([1, 2]);
  await press('Retry');
  await waitFor(() => expect(held.size).toBe(2));
  await act(sendPictures);
});

test('a deleted photo comes back with Undo, and is erased with its visit once that is over', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [picked()] });
  show(<RecordPhotos {...visit} />);
  await press('Choose photos');
  await press(/^Photo 1 of 1/);
  const photo = await onlyPhoto();
  await press('Delete this photo');
  await screen.findByText(/^Keep a prescription/);
  await sync();
  await press('Undo');
  await screen.findByText(/1 photo is on this device only/);
  await sync();
  expect([...held]).toEqual([photo.id]);

  await act(() => saveRecords([{ ...visit, body: null }]));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + PHOTO_GRACE_MS + 60_000);
  await act(sendPictures);
  expect([await onlyPhoto(), await pictureOf(photo)]).toEqual([undefined, undefined]);
});

test('a second device fetches a picture, or says that it has yet to come', async () => {
  const here = newId();
  const coming = newId();
  const addedAt = new Date().toISOString();
  const body = { parentKind: 'visit', parentId: visit.id, addedAt, width: 9, height: 6 };
  await saveRecords([here, coming].map((id) => ({ kind: 'photo', id, body })));
  await sync();
  answer(
    photoRoutes.read,
    ({ params }) => params.id === here || Promise.reject(errors.not_found()),
  );
  show(<RecordPhotos {...visit} />);
  await screen.findByText('Still on another device');
  await waitFor(async () => expect(await readPicture(me.id, here, 'thumbnail')).toBeDefined());
  expect(await unsentCount()).toBe(0);
});

test('an export carries its pictures to another account, which sends them', async () => {
  await addPhoto(visit, picked());
  const sections = await loadRecordSections(new Date());
  const stream = exportWithPictures(exportFile(sections, new Date()), sections.records, jest.fn());
  let text = '';
  await stream.pipeTo(new WritableStream({ write: (part) => void (text += Buffer.from(part)) }));
  const fileOf = (content) => {
    const file = new File(Paths.cache, 'records.json');
    file.write(content);
    return file;
  };

  me = await signIn();
  await importRecords(fileOf(text));
  const whole = await importPictures(fileOf(text.replace('"/9j/', '"/9j/!')));
  expect([whole, await pictureOf(await onlyPhoto())]).toEqual([false, undefined]);
  await sync();
  expect(await importPictures(fileOf(text))).toBe(true);
  const photo = await onlyPhoto();
  expect([...(await new File(await pictureOf(photo)).bytes())]).toEqual([...mockPixels]);
  await sync();
  expect([...held]).toEqual([photo.id]);
});

test('a new record’s photo waits in its draft, and is saved under it', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [picked()] });
  const first = show(<MeasurementFormScreen />);
  await type('Measurement', 'Ketones');
  await type('Value', '1.5');
  await press('Add a photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: /^Photo 1 of 1/ });
  first.unmount();
  expect(await onlyPhoto()).toBeUndefined();
  show(<MeasurementFormScreen />);
  await press('Save');
  await waitFor(() => expect(navigator.goBack).toHaveBeenCalled());
  const [{ id }] = await listRecords('measurement');
  expect(await onlyPhoto()).toMatchObject({ parentKind: 'measurement', parentId: id });
});

test('a rash is photographed in the form of its entry', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [picked()] });
  show(<SymptomFormScreen symptom="new" />);
  await type('Symptom name', 'Rash');
  await press('4', 'radio');
  await press('Add a photo');
  await press('Take a photo');
  await screen.findByRole('button', { name: /^Photo 1 of 1/ });
  await press('Save');
  await screen.findByText('Rash logged');
  const [{ id }] = await listRecords('symptomEntry');
  expect(await onlyPhoto()).toMatchObject({ parentKind: 'symptomEntry', parentId: id });
});

test('a start erases only the pictures that have neither a record nor a draft', async () => {
  const photos = [1, 2, 3].map(() => ({ id: newId(), width: 9, height: 6, addedAt: visitBody.at }));
  for (const { id } of photos) await writePicture(me.id, id, 'full', mockPixels);
  await savePhotos(visit, [photos[0]]);
  writeStored(accountKey(me.id, 'draft:entry'), { photos: [photos[1]] });
  await removeAbandonedPictures(me.id);
  expect((await Promise.all(photos.map(pictureOf))).map(Boolean)).toEqual([true, true, false]);
});
