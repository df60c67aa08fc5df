import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { commentRoutes } from '@rare/core/contract/comments';
import { imageRoutes } from '@rare/core/contract/images';
import { postRoutes } from '@rare/core/contract/posts';
import { syncRoutes } from '@rare/core/contract/records/sync';
import jwt from 'jsonwebtoken';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { clientOf, type Account } from '../../e2e/support/accounts';
import type { Server } from '../../e2e/support/server';

type Call = Account['call'];

const BATCH = 5;
const PICTURE = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** Stores five records in one request, all named after the batch. Gives that name. */
export async function pushBatch(call: Call) {
  const name = randomUUID().slice(-12);
  const records = Array.from({ length: BATCH }, () => ({
    id: randomUUID(),
    kind: 'person',
    updatedAt: new Date().toISOString(),
    writeId: randomUUID(),
    body: { name },
  }));
  await call(syncRoutes.push, { body: { records } });
  return name;
}

export async function uploadPicture(call: Call) {
  const file = new File([PICTURE], 'picture.jpg');
  return (await call(imageRoutes.upload, { file })).id;
}

export async function pictureWidth(call: Call, id: string, size = 'full') {
  const reply = await call(imageRoutes.read, { params: { id }, query: { size } });
  return (await sharp(Buffer.from(await reply.arrayBuffer())).metadata()).width;
}

export async function createPost({ call, diseaseIds }: Account) {
  const body = { diseaseId: diseaseIds[0], kind: 'question', title: 'Sample', body: 'Sample' };
  return (await call(postRoutes.create, { body })).id;
}

export async function reply(call: Call, postId: string) {
  const request = { params: { id: postId }, body: { body: `Sample ${randomUUID()}` } };
  return (await call(commentRoutes.create, request)).id;
}

async function everyItem(call: Call, route, request = {}) {
  const items = [];
  let cursor: string | undefined;
  do {
    const page = await call(route, { ...request, query: { cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** The account with a token that never expires, for runs that outlast a real one. */
export function withLastingToken(server: Server, account: Account, secret: string) {
  const token = jwt.sign({ sid: jwt.decode(account.accessToken).sid }, secret);
  return { ...account, call: clientOf(server, token) };
}

/** Six clients that write records, replies and images without pause, and note each answer. */
export async function startLoad(account: Account) {
  const { call } = account;
  const postId = await createPost(account);
  const writes = {
    batches: () => pushBatch(call),
    replies: () => reply(call, postId),
    images: () => uploadPicture(call),
  };
  const acknowledged = { batches: [], replies: [], images: [] };
  /** By HTTP status. 0 stands for no reply. */
  const failures: Record<number, number> = {};
  let running = true;

  const writer = async (kind: string) => {
    while (running) {
      await writes[kind]().then(
        (id) => acknowledged[kind].push(id),
        ({ status = 0 }) => {
          failures[status] = (failures[status] ?? 0) + 1;
          return sleep(50);
        },
      );
    }
  };
  const writers = ['batches', 'batches', 'batches', 'replies', 'replies', 'images'].map(writer);
  const stop = async () => {
    running = false;
    await Promise.all(writers);
  };
  onTestFinished(() => void stop());
  const total = () => Object.values(acknowledged).flat().length;

  return {
    failures,
    stop,
    /** Waits until some more writes have been acknowledged. */
    async progress() {
      const wanted = total() + randomInt(10, 60);
      await expect.poll(total, { interval: 5 }).toBeGreaterThanOrEqual(wanted);
    },
    /** Stops, and checks that every acknowledged write is there, and no other is there in part. */
    async expectNothingLost(label: string) {
      await stop();
      const records = await everyItem(call, syncRoutes.pull);
      const batches = new Map<string, number>();
      for (const { body } of records) batches.set(body.name, (batches.get(body.name) ?? 0) + 1);
      expect(acknowledged.batches.filter((name) => !batches.has(name))).toEqual([]);
      expect(new Set(batches.values())).toEqual(new Set([BATCH]));

      const params = { id: postId };
      const replies = await everyItem(call, commentRoutes.list, { params });
      const kept = new Set(replies.map(({ id }) => id));
      expect(acknowledged.replies.filter((id) => !kept.has(id))).toEqual([]);
      expect((await call(postRoutes.read, { params })).commentCount).toBe(replies.length);

      for (const id of acknowledged.images) {
        for (const size of ['full', 'thumbnail'])
          expect(await pictureWidth(call, id, size)).toBeGreaterThan(0);
      }
      const counts = Object.entries(acknowledged).map(([kind, ids]) => `${ids.length} ${kind}`);
      console.log(`${label}: kept ${counts.join(', ')}; failed by status`, failures);
    },
  };
}
