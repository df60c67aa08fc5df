import { defineKind } from './define-kind';
import { doseLog, medication, refill, schedule } from './medications';
import { scheduleChange } from './schedule-changes';

const OF_A_MEDICATION = {
  parent: { kinds: ['medication'], field: 'medicationId' },
  person: 'parent',
  merge: { together: 'all' },
  exportAs: null,
  summary: 'medicines',
} as const;

export const medicationKinds = {
  medication: defineKind({
    body: medication,
    time: null,
    arrives: 'first',
    parent: null,
    person: 'own',
    merge: { together: [['name', 'catalogueId']] },
    exportAs: 'medications',
    summary: 'medicines',
  }),
  schedule: defineKind({ ...OF_A_MEDICATION, body: schedule, time: null, arrives: 'first' }),
  scheduleChange: defineKind({
    ...OF_A_MEDICATION,
    body: scheduleChange,
    time: null,
    arrives: 'first',
  }),
  dose: defineKind({
    ...OF_A_MEDICATION,
    body: doseLog,
    time: 'date',
    arrives: 'byAge',
    exportAs: 'doseLogs',
  }),
  refill: defineKind({ ...OF_A_MEDICATION, body: refill, time: 'at', arrives: 'first' }),
};
