import * as z from 'zod';
import { isStorable } from '../../rules/text/text';
import { defineErrors, type FieldIssues } from '../errors';
import { id, instant } from '../fields';
import { pageOf, pageQuery } from '../page';
import { defineRoute } from '../route';
import { check, type Checked } from '../validate';
import { declarationOf, RECORD_FORMAT, RECORD_KINDS } from './kinds';
import { timeOfMark, trace } from './trace';

export const MAX_PUSH_RECORDS = 500;
export const MAX_PULL_RECORDS = 1000;
/** For one account, deletions included: fifty records a day for more than fifty years. */
export const MAX_RECORDS = 1_000_000;
/** For one account. Ten years of thirty records a day take about an eighth of it. */
export const MAX_RECORDS_BYTES = 200 * 2 ** 20;
/** A page of records ends with the one that takes it past this. */
export const MAX_PAGE_BYTES = 2 * 2 ** 20;
/** Doses and symptom entries of this many days reach a new phone before the rest. */
export const FIRST_PULLED_DAYS = 35;

export const syncErrors = defineErrors({
  app_outdated: [426, 'This app is too old to sync records. Update it.'],
  server_outdated: [409, 'This server is older than the app, and cannot store its records.'],
  records_full: [413, 'This account holds as many records as it may.'],
});

/**
 * A record as it travels, under the stamp of its latest write. Its body is null once deleted, and
 * otherwise of its kind's schema. With no trace it is a write of every field.
 */
const stampedRecord = z.object({
  id: z.string().min(1).max(200).refine(isStorable, 'unstorable_text'),
  kind: z
    .string()
    .regex(/^[a-zA-Z]{1,40}$/)
    .meta({ examples: RECORD_KINDS }),
  updatedAt: instant,
  writeId: id,
  body: z.record(z.string(), z.unknown()).nullable(),
  trace: trace.nullish(),
});
export type StampedRecord = z.infer<typeof stampedRecord>;

/** A pulled record that was changed and stamped anew still carries the trace of the old one. */
function withOwnTrace({ trace: given, ...record }: StampedRecord): StampedRecord {
  const latest = [given?.floor ?? '', ...(given?.seen ?? [])].sort().at(-1) ?? '';
  return given && timeOfMark(latest) === record.updatedAt ? { ...record, trace: given } : record;
}

/**
 * Validates a record with its body. Issues are named as `updatedAt` or `body.severity`. The server
 * stores only the kinds and fields that it knows; a device keeps the others too.
 */
export function checkRecord(
  input: unknown,
  unknown: 'drop' | 'keep' = 'drop',
): Checked<StampedRecord> {
  const checked = check(stampedRecord, input);
  if (checked.fields) return checked;
  const record = 'trace' in checked.value ? withOwnTrace(checked.value) : checked.value;
  const schema = declarationOf(record.kind)?.body;
  if (!schema && unknown === 'drop') return { fields: { kind: 'invalid' } };
  if (!schema || !record.body) return { value: record };
  const body = check(schema, record.body);
  if (body.fields) {
    const named = Object.entries(body.fields).map(([path, issue]) => [`body.${path}`, issue]);
    return { fields: Object.fromEntries(named) as FieldIssues };
  }
  const known = body.value as Record<string, unknown>;
  record.body = unknown === 'keep' ? { ...record.body, ...known } : known;
  return { value: record };
}

/** The socket event that tells an account's devices of a new version to pull. */
export const RECORDS_CHANGED = 'records:changed';

const format = z.coerce.number<number>().int().min(0).max(1_000_000).default(RECORD_FORMAT);
const limit = z.coerce.number<number>().int().min(1).max(MAX_PULL_RECORDS).default(500);

/** Where the account stands on the server. It has no epoch before its first push. */
const position = { epoch: id.nullable(), version: z.int(), serverTime: instant };

/** `unchanged`: the server already has these writes, or later ones. */
const pushResult = z.object({
  status: z.enum(['stored', 'unchanged', 'refused']),
  fields: z.record(z.string(), z.string()).optional(),
});
export type PushResult = z.infer<typeof pushResult>;

/** `results` are in the order sent. The versions after `previousVersion` are this push's own. */
const pushReply = z.object({ results: z.array(pushResult), previousVersion: z.int(), ...position });
export type PushReply = z.infer<typeof pushReply>;

const pullReply = pageOf(stampedRecord).extend(position);
export type PullReply = z.infer<typeof pullReply>;

/** Lets a bad record through to be refused alone, while OpenAPI still shows a good one. */
const sentRecord = z.union([z.unknown(), stampedRecord]);

export const syncRoutes = {
  push: defineRoute({
    method: 'POST',
    path: '/records/push',
    access: 'member',
    summary:
      'Store the member’s writes. A bad record is refused alone; a push of only those is a 400',
    body: z.object({ format, records: z.array(sentRecord).min(1).max(MAX_PUSH_RECORDS) }),
    maxBodyBytes: 4 * 1024 * 1024,
    response: pushReply,
    outdates: [],
  }),
  pull: defineRoute({
    method: 'GET',
    path: '/records/pull',
    access: 'member',
    summary: 'The records stored after the version `cursor`. After the last page, keep `version`',
    query: z.object({
      format,
      limit,
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    response: pullReply,
    shows: [],
  }),
  current: defineRoute({
    method: 'GET',
    path: '/records/current',
    access: 'member',
    summary: 'The records that today depends on, for a device that is far behind',
    query: pageQuery.extend({ format, limit }),
    response: pageOf(stampedRecord),
    shows: [],
  }),
};
