// The program behind `exportRecords`: takes an account's records from its parent a page at a time,
// sends back each section of the export, and ends.
import { on } from 'node:events';
import type { StampedRecord } from '@rare/core/contract/records/sync';
import { recordSections } from '@rare/core/rules/records/record-export';

export type SectionsMessage = { records: StampedRecord[] } | { userId: string; missedBy: string };

export interface Section {
  name: string;
  json: Buffer;
}

const send = (section: Section): Promise<unknown> =>
  new Promise((resolve) => process.send?.(section, undefined, undefined, resolve));

// A record that is rewritten during the export comes again on a later page.
const latest = new Map<string, StampedRecord>();
const messages = on(process, 'message', { close: ['disconnect'] });
for await (const [message] of messages as AsyncIterable<[SectionsMessage]>) {
  if ('records' in message) {
    for (const record of message.records) latest.set(record.id, record);
    continue;
  }
  const sections = recordSections([...latest.values()], message.userId, new Date(message.missedBy));
  for (const [name, value] of Object.entries(sections))
    await send({ name, json: Buffer.from(JSON.stringify(value)) });
  break;
}
