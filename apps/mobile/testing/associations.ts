import { associationRoutes } from '@rare/core/contract/associations';
import { newId } from '../lib/ids';
import { answer, FABRY } from './app';

export const HOST = { id: newId(), name: 'Fabry Families', myRole: null };
export const hostFor = (myRole) => ({ ...HOST, myRole });

export const associationOf = (myRole, overrides = {}) => ({
  ...hostFor(myRole),
  diseases: [FABRY],
  memberCount: 412,
  description: 'Families together.',
  contact: 'office@example.org',
  website: null,
  growth: [{ month: '2027-01', memberCount: 412, change: 18 }],
  withEditors: false,
  campaignsSupported: 0,
  joining: { approvesJoins: false, joinQuestion: null, version: 1 },
  removed: false,
  myRequest: null,
  waitingCount: 0,
  version: 1,
  ...overrides,
});

export const answerAssociation = (myRole) => answer(associationRoutes.get, associationOf(myRole));
