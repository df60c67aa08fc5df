import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream';
import { pick } from 'stream-json/filters/pick.js';
import { streamValues } from 'stream-json/streamers/stream-values.js';
import * as z from 'zod';
import { FileRefused, refuseRow, type ImportRow } from '../imports/importer';
import { limitRecords } from '../imports/text.service';
import { splitLocation } from './countries';
import { readStudy, type Study } from './study';

/** A single study, an item of an array, or an item of an API page. */
const STUDY_PATH = /^((studies\.)?\d+\.)?protocolSection$/;

/** With its results, which are passed over. */
const MAX_STUDY_MB = 64;
/** Keys, values and brackets of the part that is read. A site takes about 50. */
const MAX_PROTOCOL_TOKENS = 400_000;

const part = <Shape extends z.ZodRawShape>(shape: Shape) => z.object(shape).partial();
const word = z
  .string()
  .nullable()
  .transform((value) => value ?? '');
const words = z.array(word);

const protocol = part({
  identificationModule: part({ nctId: word, briefTitle: word }),
  statusModule: part({ overallStatus: word, lastUpdatePostDateStruct: part({ date: word }) }),
  sponsorCollaboratorsModule: part({ leadSponsor: part({ name: word }) }),
  descriptionModule: part({ briefSummary: word }),
  conditionsModule: part({ conditions: words }),
  designModule: part({
    studyType: word,
    phases: words,
    enrollmentInfo: part({ count: z.number() }),
  }),
  armsInterventionsModule: part({ interventions: z.array(part({ name: word })) }),
  contactsLocationsModule: part({
    locations: z.array(part({ facility: word, city: word, state: word, zip: word, country: word })),
  }),
});

function studyOf(section: unknown, number: number): ImportRow<Study> {
  const { data, error } = protocol.safeParse(section);
  if (!data)
    return refuseRow(number, 'invalid_value', {
      field: error.issues[0]?.path.join('.') || 'protocolSection',
      value: '…',
    });
  const raw = {
    id: data.identificationModule?.nctId,
    title: data.identificationModule?.briefTitle,
    summary: data.descriptionModule?.briefSummary,
    status: data.statusModule?.overallStatus,
    updated: data.statusModule?.lastUpdatePostDateStruct?.date,
    sponsor: data.sponsorCollaboratorsModule?.leadSponsor?.name,
    studyType: data.designModule?.studyType,
    phases: data.designModule?.phases,
    enrolment: data.designModule?.enrollmentInfo?.count?.toString(),
    conditions: data.conditionsModule?.conditions,
    interventions: data.armsInterventionsModule?.interventions?.map(({ name = '' }) => name),
    locations: data.contactsLocationsModule?.locations?.map(
      ({ facility, city, state, zip, country }) =>
        splitLocation([facility, city, state, zip, country].filter(Boolean).join(', ')),
    ),
  };
  return readStudy(raw, number);
}

/** Streams the studies of a ClinicalTrials.gov JSON download, holding one at a time. They are numbered on from `before`. */
export async function* readJsonStudies(
  source: Readable,
  before = 0,
): AsyncGenerator<ImportRow<Study>> {
  const text = limitRecords(source, MAX_STUDY_MB);
  let tokens = 0;
  const objectFilter = ({ depth }: { depth: number }): undefined => {
    tokens = depth === 0 ? 0 : tokens + 1;
    if (depth === 0) text.next();
    if (tokens > MAX_PROTOCOL_TOKENS) throw new FileRefused('damaged', { format: 'JSON' });
  };
  const sections = pipeline(
    text.stream,
    pick.withParserAsStream({ filter: STUDY_PATH, streamValues: false }),
    streamValues.asStream({ objectFilter, includeUndecided: true }),
    () => undefined,
  );
  let number = before;
  try {
    for await (const { value } of sections) yield studyOf(value, ++number);
  } catch (error) {
    throw error instanceof FileRefused ? error : new FileRefused('damaged', { format: 'JSON' });
  }
}
