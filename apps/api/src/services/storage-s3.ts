import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import type { Client } from 'minio';
import { OperatorError } from '../config/env';
import { StorageUnavailable } from '../config/outage';
import type { Storage } from './storage';

const SILENCE_MS = 15_000;
/** The waits before each further try. Every request here is safe to repeat. */
const RETRY_MS = [200, 1000];
/** A kept connection that the server has just closed, and S3's ways to say "try again". */
const PASSING = /^(ECONNRESET|EPIPE|RequestTimeout|HTTP (408|429|5\d\d))$/;

const codeOf = (error: unknown): string | undefined => (error as { code?: string }).code;

/**
 * The minio client has no time-out, so a silent server would hold a request for ever. Its own retry
 * covers no lost connection, leaves the refused reply open and prints to the console, so such
 * replies are kept from it.
 */
function impatient(transport: typeof http | typeof https): Pick<typeof http, 'request'> {
  const failure = (code: string): Error => Object.assign(new Error(code), { code });
  const request = (options: http.RequestOptions, onReply: (reply: unknown) => void) => {
    const sent = transport.request({ ...options, timeout: SILENCE_MS }, (reply) => {
      const code = `HTTP ${reply.statusCode}`;
      if (PASSING.test(code)) sent.destroy(failure(code));
      else onReply(reply);
      // Otherwise a reply that falls silent halfway would seem reset, and be asked for again.
      sent.prependOnceListener('timeout', () => reply.destroy(failure('ETIMEDOUT')));
    });
    return sent.on('timeout', () => sent.destroy(failure('ETIMEDOUT')));
  };
  return { request: request as typeof http.request };
}

async function retrying<T>(work: () => Promise<T>): Promise<T> {
  for (const wait of RETRY_MS) {
    try {
      return await work();
    } catch (error) {
      if (!PASSING.test(codeOf(error) ?? '')) throw error;
      await pause(wait);
    }
  }
  return work();
}

async function connect(url: URL): Promise<Client> {
  const { Client } = await import('minio');
  const useSSL = url.protocol === 'https:';
  return new Client({
    endPoint: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : undefined,
    useSSL,
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? undefined,
    transport: impatient(useSSL ? https : http),
  });
}

/** A bucket of an S3-compatible server, named as `https://KEY:SECRET@host/bucket`. */
export function s3Storage(address: string): Storage {
  const url = new URL(address);
  const bucket = url.pathname.replaceAll('/', '');
  let connecting: Promise<Client> | undefined;
  const client = (): Promise<Client> => (connecting ??= connect(url));
  const send = <T>(work: (s3: Client) => Promise<T>): Promise<T> =>
    retrying(() => client().then(work));
  const ask = <T>(work: (s3: Client) => Promise<T>): Promise<T> =>
    send(work).catch((cause: unknown) => Promise.reject(new StorageUnavailable(cause)));
  // Read whole, so that a reply which is cut short is tried again, and a slow reader holds nothing.
  const read = (s3: Client, key: string): Promise<Readable | undefined> =>
    s3.getObject(bucket, key).then(
      async (content) => Readable.from([await buffer(content)], { objectMode: false }),
      (error) => (codeOf(error) === 'NoSuchKey' ? undefined : Promise.reject(error)),
    );

  return {
    async put(key, content) {
      // Files are small, and a stream of unknown length would go up in parts of 64 MB or more.
      const whole = Buffer.isBuffer(content) ? content : await buffer(content);
      await ask((s3) => s3.putObject(bucket, key, whole));
    },
    get: (key) => ask((s3) => read(s3, key)),
    remove: (key) => ask((s3) => s3.removeObject(bucket, key)),
    async *keys() {
      let token: string | undefined = '';
      while (token !== undefined) {
        const after: string = token;
        const page = await ask((s3) => s3.listObjectsV2Query(bucket, '', after, '/', 1000, ''));
        for (const { name } of page.objects) if (name) yield name;
        token = page.isTruncated ? String(page.nextContinuationToken) : undefined;
      }
    },
    async identify() {
      try {
        // A missing key is told apart from a missing bucket and from refused credentials.
        await send((s3) => read(s3, '.absent'));
        return `s3:${bucket}`;
      } catch (error) {
        const reason = codeOf(error) ?? 'not an S3 reply';
        throw new OperatorError(
          `Cannot use the bucket ${bucket} at ${url.host} (${reason}). Check S3_URL.`,
        );
      }
    },
  };
}
