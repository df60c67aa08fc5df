import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import type { BucketItem, Client } from 'minio';
import { OperatorError } from '../config/env';
import { StorageUnavailable } from '../config/outage';
import type { Storage } from './storage';

const SILENCE_MS = 15_000;

const codeOf = (error: unknown): string | undefined => (error as { code?: string }).code;

/** The minio client has no time-out, so a silent server would hold a request for ever. */
function impatient(transport: typeof http | typeof https): Pick<typeof http, 'request'> {
  const request = (options: http.RequestOptions, onReply: () => void): http.ClientRequest => {
    const sent = transport.request({ ...options, timeout: SILENCE_MS }, onReply);
    const silence = (): Error => Object.assign(new Error('No answer.'), { code: 'ETIMEDOUT' });
    return sent.on('timeout', () => sent.destroy(silence()));
  };
  return { request: request as typeof http.request };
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
  const ask = <T>(work: (s3: Client) => Promise<T>): Promise<T> =>
    client()
      .then(work)
      .catch((cause: unknown) => Promise.reject(new StorageUnavailable(cause)));
  const read = (s3: Client, key: string) =>
    s3
      .getObject(bucket, key)
      .catch((error) => (codeOf(error) === 'NoSuchKey' ? undefined : Promise.reject(error)));

  return {
    async put(key, content) {
      // Files are small, and a stream of unknown length would go up in parts of 64 MB or more.
      const whole = Buffer.isBuffer(content) ? content : await buffer(content);
      await ask((s3) => s3.putObject(bucket, key, whole));
    },
    get: (key) => ask((s3) => read(s3, key)),
    remove: (key) => ask((s3) => s3.removeObject(bucket, key)),
    async *keys() {
      try {
        const items: AsyncIterable<BucketItem> = (await client()).listObjectsV2(bucket);
        for await (const { name } of items) if (name) yield name;
      } catch (cause) {
        throw new StorageUnavailable(cause);
      }
    },
    async identify() {
      try {
        // A missing key is told apart from a missing bucket and from refused credentials.
        (await read(await client(), '.absent'))?.destroy();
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
