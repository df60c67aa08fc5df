// How the app names each kind of record and its fields, and where it opens one.
import type { Language } from '@rare/core/contract/fields';
import { declarationOf, filingOf } from '@rare/core/contract/records/kinds';
import type { RecordBody, RecordKind } from '@rare/core/contract/records/kinds';
import type { PhotoParent } from '@rare/core/contract/records/photos';
import type { KeyOf } from '../../lib/i18n/text';
import { setActivePerson } from '../../lib/records/people';
import type { Subject } from '../../lib/records/review';
import { emergencyText } from '../../locales/emergency';
import { measurementText } from '../../locales/measurements';
import { csvText } from '../../locales/my-data';
import { renewalText } from '../../locales/renewals';
import { reviewText } from '../../locales/review';
import { symptomText } from '../../locales/symptoms';
import { visitText } from '../../locales/visits';
import { go } from '../../navigation/go';

type Label = (language: Language) => string;

interface KindView<Kind extends RecordKind> {
  /** The field that tells one record from another. */
  title: keyof RecordBody<Kind> | null;
  /** The fields that are shown when two versions are compared. */
  labels: Partial<Record<keyof RecordBody<Kind>, Label>>;
  /** Goes to the screen on which it is corrected or deleted. */
  open(record: { id: string; parentId: string; time: string; body: Subject['body'] }): void;
}

const review =
  (key: KeyOf<typeof reviewText>): Label =>
  (language) =>
    reviewText.in(language)(key);
const visit =
  (key: KeyOf<typeof visitText>): Label =>
  (language) =>
    visitText.in(language)(key);
const symptom =
  (key: KeyOf<typeof symptomText>): Label =>
  (language) =>
    symptomText.in(language)(key);
const column =
  (key: KeyOf<typeof csvText>): Label =>
  (language) =>
    csvText.in(language)(key);
const card =
  (key: KeyOf<typeof emergencyText>): Label =>
  (language) =>
    emergencyText.in(language)(key);
const measured =
  (key: KeyOf<typeof measurementText>): Label =>
  (language) =>
    measurementText.in(language)(key);
const renewal =
  (key: KeyOf<typeof renewalText>): Label =>
  (language) =>
    renewalText.in(language)(key);

const VIEWS: { [Kind in RecordKind]: KindView<Kind> } = {
  person: { title: 'name', labels: { name: review('name') }, open: () => go('People') },
  medication: {
    title: 'name',
    labels: {
      name: review('name'),
      hospitalName: visit('hospital'),
      refillLeadDays: review('refillLeadDays'),
      warnAtUnits: review('warnAtUnits'),
      leastGapMinutes: review('leastGapMinutes'),
      mostIn24Hours: review('mostIn24Hours'),
      mustNotMiss: review('mustNotMiss'),
      route: column('route'),
      instructions: column('instructions'),
    },
    open: ({ id }) => go('EditMedication', { medicationId: id }),
  },
  schedule: {
    title: 'doseText',
    labels: { doseText: review('dose') },
    open: ({ parentId }) => go('EditMedication', { medicationId: parentId }),
  },
  scheduleChange: {
    title: null,
    labels: {},
    open: ({ parentId }) => go('Medication', { medicationId: parentId }),
  },
  dose: {
    title: 'doseText',
    labels: {
      state: review('state'),
      at: review('time'),
      reason: review('reason'),
      doseText: review('dose'),
      lot: column('lot'),
      site: column('site'),
      note: column('note'),
    },
    open: ({ time }) => go('Doses', { date: time }),
  },
  refill: {
    title: null,
    labels: { units: review('units'), at: review('time') },
    open: ({ parentId }) => go('Medication', { medicationId: parentId }),
  },
  visit: {
    title: 'hospitalName',
    labels: {
      hospitalName: visit('hospital'),
      department: visit('department'),
      at: visit('when'),
      leadTimes: visit('remind'),
      done: visit('done'),
      questions: visit('question'),
      notes: visit('notes'),
    },
    open: ({ id }) => go('EditVisit', { visitId: id }),
  },
  symptom: {
    title: 'name',
    labels: {
      name: review('name'),
      hidden: symptom('hidden'),
      timed: symptom('timed'),
      mergedInto: review('mergedInto'),
    },
    open: () => go('SymptomList'),
  },
  symptomEntry: {
    title: 'symptomName',
    labels: {
      symptomName: symptom('symptom'),
      severity: symptom('severity'),
      occurredAt: symptom('when'),
      durationMin: column('minutes'),
      durationSec: column('seconds'),
      count: column('count'),
      sites: column('sites'),
      note: symptom('note'),
      triggers: symptom('triggers'),
    },
    open: ({ id }) => go('SymptomEntry', { entryId: id }),
  },
  measurement: {
    title: 'name',
    labels: {
      name: measured('name'),
      value: measured('value'),
      unit: measured('unit'),
      at: measured('when'),
      referenceRange: measured('range'),
      note: measured('note'),
    },
    open: ({ id }) => go('EditMeasurement', { measurementId: id }),
  },
  renewal: {
    title: 'name',
    labels: { name: renewal('name'), endDate: renewal('endDate'), note: renewal('note') },
    open: ({ id }) => go('EditRenewal', { renewalId: id }),
  },
  photo: {
    title: null,
    labels: { addedAt: review('time') },
    open({ parentId: id, body }) {
      const kind = body?.parentKind as PhotoParent | undefined;
      if (kind === 'visit') go('Visit', { visitId: id });
      else if (kind === 'medication') go('Medication', { medicationId: id });
      else if (kind) openRecord({ kind, id, body: null });
    },
  },
  emergencyCard: {
    title: null,
    labels: {
      fullName: card('fullName'),
      diagnosis: card('diagnosis'),
      allergies: card('allergies'),
      cautions: card('cautions'),
      hospital: card('hospital'),
      hospitalPhone: card('hospitalPhone'),
      contactName: card('contactName'),
      contactPhone: card('contactPhone'),
    },
    open: () => go('EmergencyCard'),
  },
};

export function titleOf({ kind, body }: Subject): string | undefined {
  const title = body?.[VIEWS[kind].title ?? ''];
  return typeof title === 'string' ? title : undefined;
}

/** A kind's shown fields with their labels, in order. */
export function labelsOf(kind: RecordKind, language: Language): Map<string, string> {
  const labels = Object.entries<Label>(VIEWS[kind].labels);
  return new Map(labels.map(([field, label]) => [field, label(language)]));
}

export function openRecord(record: Subject): void {
  const { parentId, time, personId } = filingOf(record);
  if (record.body && declarationOf(record.kind).person === 'own') setActivePerson(personId);
  VIEWS[record.kind].open({ ...record, parentId: parentId ?? record.id, time: time ?? '' });
}
