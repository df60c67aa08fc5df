import { associationRoutes } from '@rare/core/contract/associations';
import { act, fireEvent, screen } from '@testing-library/react-native';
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
  ...overrides,
});

export const answerAssociation = (myRole) => answer(associationRoutes.get, associationOf(myRole));

/** Presses the last control of that name, which is a dialog's when one is open. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const lastBody = (handler) => handler.mock.lastCall[0].body;
