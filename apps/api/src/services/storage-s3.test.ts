import { once } from 'node:events';
import { createServer } from 'node:http';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, expect, test, vi } from 'vitest';
import { outageOf } from '../config/outage';
import { s3Storage } from './storage-s3';

// A stand-in that misbehaves on cue. faults/s3.test.ts has the real server.
let replies = [];
const server = createServer(async (req, res) => {
  await buffer(req);
  replies.shift()(res, req);
});
await once(server.listen(0, '127.0.0.1'), 'listening');
afterAll(() => void server.close());
const storage = s3Storage(`http://key:secret@127.0.0.1:${server.address().port}/images?region=one`);

const reset = (res) => res.destroy();
const slowDown = (res) => res.writeHead(503).end('<Error><Code>SlowDown</Code></Error>');
const denied = (res) => res.writeHead(403).end('<Error><Code>AccessDenied</Code></Error>');
const cutShort = (res) => res.writeHead(200, { 'Content-Length': 5 }).write('ph', () => reset(res));
const photo = (res) => res.setHeader('ETag', '"1"').end('photo');
const page =
  (key, more = '') =>
  (res) =>
    res.end(`<ListBucketResult><Contents><Key>${key}</Key></Contents>${more}</ListBucketResult>`);

test('a lost connection, a busy server and a reply cut short are tried again, in silence', async () => {
  const warn = vi.spyOn(console, 'warn');
  replies = [reset, slowDown, photo, cutShort, photo];
  await storage.put('a.jpg', Buffer.from('photo'));
  expect(await text(await storage.get('a.jpg'))).toBe('photo');
  expect([replies, warn.mock.calls]).toEqual([[], []]);
});

test('a listing goes on from the page that failed', async () => {
  const more = '<IsTruncated>true</IsTruncated><NextContinuationToken>27</NextContinuationToken>';
  const last = vi.fn(page('b.jpg'));
  replies = [page('a.jpg', more), slowDown, last];
  expect(await Readable.from(storage.keys()).toArray()).toEqual(['a.jpg', 'b.jpg']);
  expect(last.mock.calls[0][1].url).toContain('continuation-token=27');
});

test.for([[[cutShort, cutShort, cutShort]], [[denied]]])(
  'a lasting failure is blamed on the S3 server, and not on the database',
  async ([given]) => {
    replies = [...given];
    expect(await storage.get('a.jpg').catch(outageOf)).toContain('S3 server');
    expect(replies).toEqual([]);
  },
);
