// The functions that the app's screens call, run on any of several test devices against a real API.
import { vi } from 'vitest';
import { inHand } from './test-device';

vi.mock('../../../mobile/lib/account/session', () => ({
  currentRecordsAccount: () => inHand.device.account,
}));
// These hold only hooks and screen state, and import React Native.
vi.mock('../../../mobile/lib/records/use-records', () => ({}));
vi.mock('../../../mobile/lib/i18n/text', () => ({ defineText: () => ({}) }));
vi.mock('../../../mobile/lib/storage/account-value', () => ({ accountValue: () => ({}) }));

vi.mock('../../../mobile/lib/files/blob', () => import('../../../mobile/lib/files/blob.web'));
vi.mock('../../../mobile/lib/account/this-device', () => ({
  thisDevice: () => ({ id: inHand.device.name, name: inHand.device.name }),
}));

export const app = {
  ...(await import('../../../mobile/lib/records/doses')),
  ...(await import('../../../mobile/lib/records/emergency')),
  ...(await import('../../../mobile/lib/records/medications')),
  ...(await import('../../../mobile/lib/records/people')),
  ...(await import('../../../mobile/lib/records/regimens')),
  ...(await import('../../../mobile/lib/records/review')),
  ...(await import('../../../mobile/lib/records/store')),
  ...(await import('../../../mobile/lib/records/symptoms')),
  ...(await import('../../../mobile/lib/records/transfer')),
  ...(await import('../../../mobile/lib/records/visits')),
};

/** Does `work` as the member holding this device, by its clock. One device at a time. */
export async function onDevice(device, work) {
  await device.position();
  inHand.device = device;
  vi.setSystemTime(device.now());
  try {
    return await work();
  } finally {
    vi.useRealTimers();
  }
}

/** What the medication form sends for one dose a day. */
export const medicationInput = (more = {}) => ({
  personId: null,
  catalogueId: null,
  name: 'Ramipril',
  hospitalName: null,
  doseText: '5 mg',
  unitsPerDose: 1,
  rhythm: { type: 'daily' },
  times: ['08:00'],
  startDate: '2027-01-04',
  endDate: null,
  stock: null,
  ...more,
});

export const visitInput = (more = {}) => ({
  personId: null,
  hospitalName: 'Clinic',
  department: null,
  at: '2027-03-01T01:00:00.000Z',
  leadTimes: [],
  done: false,
  questions: [],
  notes: null,
  ...more,
});
