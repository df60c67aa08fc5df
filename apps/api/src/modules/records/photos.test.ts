import { randomUUID } from 'node:crypto';
import { photoRoutes } from '@rare/core/contract/records/photo-routes';
import { PHOTO_GRACE_MS } from '@rare/core/contract/records/photos';
import { settingsRoutes } from '@rare/core/contract/settings';
import { pictureReader } from '@rare/core/rules/records/export-pictures';
import { expect, test } from 'vitest';
import { storage } from '../../services/storage';
import { refusal, startTestApi } from '../../testing/test-api';
import { deletion, entry, testDevice } from '../../testing/test-device';
import { PHOTO } from '../../testing/world/inputs';
import { write } from '../posts/testing/scene';
import { sweepUploads } from '../uploads/removal.service';

const api = await startTestApi();

function photoOn(parentId, id = randomUUID()) {
  const addedAt = api.clock.now().toISOString();
  const body = { parentKind: 'symptomEntry', parentId, addedAt, width: 8, height: 8 };
  return { kind: 'photo', id, body };
}
const send = (by, { id }) => by.call(photoRoutes.upload, { params: { id }, file: PHOTO });
const read = (by, { id }) => by.call(photoRoutes.read, { params: { id }, query: {} });
const missing = async (by, { id }) =>
  (await by.call(photoRoutes.missing, { body: { ids: [id] } })).ids;

async function filesAfterSweep() {
  await sweepUploads(api.ctx);
  await api.runTasks();
  const keys = [];
  for await (const key of storage(api.ctx).keys()) keys.push(key);
  return keys.length;
}

async function memberWith(...writes) {
  const member = await api.member();
  const phone = testDevice(api, member);
  await phone.save(...writes);
  await phone.sync();
  return { member, phone };
}

test('a picture follows its record, once, and is its owner’s alone', async () => {
  const photo = photoOn('rash');
  const { member } = await memberWith(entry('rash'), photo);
  const before = await filesAfterSweep();
  expect((await refusal(send(member, photoOn('rash')))).status).toBe(404);
  expect(await missing(member, photo)).toEqual([photo.id]);
  for (let tries = 0; tries < 2; tries++) await send(member, photo);
  expect([await missing(member, photo), await filesAfterSweep()]).toEqual([[], before + 2]);

  // Someone who imported the same file has a record of that id, and not the picture.
  const { member: other } = await memberWith(entry('rash'), photo);
  expect((await refusal(read(other, photo))).status).toBe(404);
  await send(other, photo);
  const picture = Buffer.from(await (await read(member, photo)).arrayBuffer());

  const file = Buffer.from(await (await member.call(settingsRoutes.exportAccount)).arrayBuffer());
  expect(pictureReader()(file)).toEqual([
    { photoId: photo.id, jpegBase64: picture.toString('base64') },
  ]);
  const [{ id, path }] = JSON.parse(String(file)).images;
  await other.http().get(path).expect(404);
  const { fields } = await refusal(write(member, 'Look', { imageIds: [id] }));
  expect(fields).toEqual({ 'imageIds.0': 'image_gone' });
});

test('a picture is shut at once with its entry or person, and erased once Undo is over', async () => {
  const personId = randomUUID();
  const own = photoOn('own');
  const childs = photoOn('childs');
  const before = await filesAfterSweep();
  const { member, phone } = await memberWith(
    { kind: 'person', id: personId, body: { name: 'Child' } },
    ...[entry('own'), own, entry('childs', 4, { personId }), childs],
  );
  for (const photo of [own, childs]) await send(member, photo);
  await phone.save(deletion('own'), { kind: 'person', id: personId, body: null });
  await phone.sync();
  expect(await phone.list('photo')).toEqual([]);
  for (const photo of [own, childs]) expect((await refusal(read(member, photo))).status).toBe(404);
  expect(await filesAfterSweep()).toBe(before + 4);

  await phone.save(entry('own'), own);
  await phone.sync();
  api.clock.advance(PHOTO_GRACE_MS + 60_000);
  expect(await filesAfterSweep()).toBe(before + 2);
  expect((await read(member, own)).headers.get('content-type')).toBe('image/jpeg');
});
