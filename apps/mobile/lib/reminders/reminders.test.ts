import { at, changed, writesOf } from '@rare/core/testing/regimens';
import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { signIn } from '../../testing/app';
import { notifications, phone } from '../../testing/phone-notifications';
import { addMedicine, addVisit, closeApp, openApp } from '../../testing/reminders';
import { ringAt, setClock, startApp, TODAY } from '../../testing/reminders';
import { forgetAccount } from '../account/forget';
import { setSession } from '../account/session';
import { useFeedback } from '../feedback';
import { newId } from '../ids';
import { useWantedPath } from '../links';
import { setPreferences } from '../preferences';
import { recordsDatabase } from '../records/database';
import { logDoses } from '../records/doses';
import { loadCurrentRegimens } from '../records/regimens';
import { listRecords, saveRecords } from '../records/store';
import { refreshReminders } from './refresh';
import { reminderSettings } from './settings';
import { useReminderStatus } from './status';
import * as system from './system';

const IS_IOS = Platform.OS === 'ios';
/** A course with an end has dated reminders. */
const WEEK = { endDate: '2027-04-16' };
const first = () => phone.upcoming()[0];
const ofKind = (kind) => phone.upcoming().filter(({ identifier }) => identifier.startsWith(kind));
const buttonsOf = ({ content }) =>
  phone.categories.get(content.categoryIdentifier).map(({ buttonTitle }) => buttonTitle);
const logs = () => listRecords('dose');
const keyOf = ({ medication }) => ({ medicationId: medication.id, date: TODAY, slot: '08:00' });
const ms = (when) => at(when).getTime();

async function change(settings) {
  reminderSettings.set(settings);
  await refreshReminders();
}

describe('scheduling', () => {
  test('08:00 and 20:00 are two daily triggers that name no medicine', async () => {
    await startApp();
    await addMedicine({ times: ['08:00', '20:00'] });
    await addVisit('2027-04-11 10:00');
    expect([ofKind('repeat').length, ofKind('dose').length]).toEqual([2, 0]);
    expect(first()).toMatchObject({
      content: { title: 'Time for the 08:00 dose', sound: true },
      trigger: { type: 'daily', hour: 8, minute: 0, channelId: 'doses.2' },
    });
    expect(buttonsOf(first())).toEqual(['Taken', 'Skip', 'Snooze 10 min']);
    expect(ofKind('followUp')[0].content.title).toBe(
      'The 08:00 dose is not recorded on this device',
    );
    expect(ofKind('visit')).toMatchObject([{ at: ms(`${TODAY} 10:00`) }]);
    expect(JSON.stringify(phone.upcoming())).not.toMatch(/Ramipril|5 mg|Sample Hospital/);
    expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('a renewal rings three times, unnamed, and moves with its date', async () => {
    await startApp();
    const renewal = { kind: 'renewal', id: newId() };
    const body = { name: '산정특례', endDate: '2032-05-31' };
    await saveRecords([{ ...renewal, body }]);
    await waitFor(() => expect(ofKind('renewal')).toHaveLength(3));
    const days = ['2032-02-29', '2032-05-01', '2032-05-24'];
    expect(ofKind('renewal')).toMatchObject(days.map((day) => ({ at: ms(`${day} 10:00`) })));
    expect(first().content.body).toBe('The current term ends on 31 May 2032.');

    await saveRecords([{ ...renewal, from: body, to: { endDate: '2027-04-30' } }]);
    await waitFor(() => expect(ofKind('renewal')).toMatchObject([{ at: ms('2027-04-23 10:00') }]));
    await change({ renewals: false });
    expect(ofKind('renewal')).toEqual([]);
  });

  test('an edit plans again by itself, and sets only what changed', async () => {
    await startApp();
    const medicine = await addMedicine(WEEK);
    await addMedicine({ name: 'Other', ...WEEK });
    notifications.scheduleNotificationAsync.mockClear();
    await logDoses([keyOf(medicine)], 'taken');
    await waitFor(() => expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2));
    expect(first().content.body).toMatch(/^1 medicine/);
  });

  test('Taken is offered for several medicines only when all are named', async () => {
    await startApp();
    await addMedicine();
    await addMedicine({ name: 'Migalastat' });
    expect(buttonsOf(first())).toEqual(['Snooze 10 min']);
    await change({ showNames: true });
    expect(first().content.body).toBe('Migalastat 5 mg, Ramipril 5 mg');
    expect(buttonsOf(first())[0]).toBe('All taken');
    await addMedicine({ name: 'A name so long that a lock screen would cut off those after it' });
    expect(buttonsOf(first())).toEqual(['Snooze 10 min']);
  });

  test('it says whose dose it is, and follows the language', async () => {
    await startApp();
    const personId = newId();
    await saveRecords([{ kind: 'person', id: personId, body: { name: '하준' } }]);
    await addMedicine({ personId });
    setPreferences({ language: 'ko' });
    await waitFor(() => expect(first().content.title).toBe('하준 · 08:00 복약 시간이에요'));
    expect(buttonsOf(first()).slice(0, 2)).toEqual(['복용함', '건너뛰기']);
  });

  test('a medicine of someone whom another phone removed does not ring as the member’s own', async () => {
    await startApp();
    const person = { kind: 'person', id: newId() };
    await saveRecords([{ ...person, body: { name: '하준' } }]);
    await saveRecords([{ ...person, body: null }]);
    await addMedicine({ personId: person.id });
    expect(first().content.title).toBe('Removed person · Time for the 08:00 dose');
  });

  test('an infusion’s reminder says 투여, and its instructions only where names are shown', async () => {
    await startApp();
    await addMedicine({ route: 'infusion', instructions: '실온에 30분 두기' });
    setPreferences({ language: 'ko' });
    await waitFor(() => expect(first().content.title).toBe('08:00 투여 시간이에요'));
    expect(buttonsOf(first())[0]).toBe('투여함');
    expect(JSON.stringify(first().content)).not.toContain('실온');
    await change({ showNames: true });
    expect(first().content.body).toBe('Ramipril 5 mg (실온에 30분 두기)');
  });

  test('case 12: the phone drops nothing of 72 doses a day and a far visit', async () => {
    await startApp();
    await addVisit('2027-05-01 10:00');
    for (let n = 10; n < 22; n++) {
      await addMedicine({ times: ['08', '10', '12', '14', '16', '18'].map((h) => `${h}:${n}`) });
    }
    expect(phone.upcoming()).toHaveLength(IS_IOS ? 63 : 449);
    expect(first().at).toBe(ms(`${TODAY} 08:10`));
    expect([ofKind('visit').length, ofKind('lastCall').length]).toEqual([1, IS_IOS ? 1 : 0]);
  });

  test('a reminder that the system is late with is shown, not cancelled', async () => {
    await startApp();
    await addMedicine(WEEK);
    setClock('08:20');
    await refreshReminders();
    expect(phone.deliver()).toMatchObject([{ content: { title: 'Time for the 08:00 dose' } }]);
  });

  test('a repeating one that the system is late with survives a planning in the background', async () => {
    await startApp();
    await addMedicine();
    await closeApp();
    setClock('08:20');
    await refreshReminders({ rewrite: true });
    expect(phone.deliver()).toMatchObject([{ content: { title: 'Time for the 08:00 dose' } }]);
  });

  test('a repeating one names no amount that will change, and no medicines that differ', async () => {
    await startApp();
    await change({ showNames: true });
    await addMedicine({ steps: [{ fromDate: '2027-05-01', doseText: '2.5 mg' }] });
    expect([first().content.body, buttonsOf(first())[0]]).toEqual(['Ramipril', 'Taken']);
    await addMedicine({ name: 'Amoxicillin', ...WEEK });
    expect([first().content.body, buttonsOf(first())]).toEqual([
      'Open the app for details.',
      ['Snooze 10 min'],
    ]);
  });

  test('a medicine that must not be missed rings every 10 minutes until it is recorded', async () => {
    await startApp();
    await addMedicine({ mustNotMiss: true });
    const shown = ringAt('08:35');
    expect(phone.rung.map(({ at: when }) => when)).toEqual(
      ['00', '10', '20', '30'].map((minute) => ms(`${TODAY} 08:${minute}`)),
    );
    await phone.press(shown.at(-1).identifier, 'taken');
    await waitFor(() => expect(phone.shown.size).toBe(0));
    expect(ringAt('23:00')).toEqual([]);
  });

  test('a reminder on the screen stops naming a dose that was given, or an amount that changed', async () => {
    await startApp();
    await change({ showNames: true });
    const given = await addMedicine({ name: 'Aspirin' });
    const { medication } = await addMedicine();
    await closeApp();
    ringAt('08:00');
    const bodies = async () => {
      await refreshReminders();
      return [...(await system.shown()).values()].map(({ body }) => body);
    };
    expect(await bodies()).toEqual(['Aspirin 5 mg, Ramipril 5 mg']);
    setClock('08:02');
    await logDoses([keyOf(given)], 'taken');
    expect(await bodies()).toEqual(['Ramipril 5 mg']);
    const [regimen] = await loadCurrentRegimens(new Date(), { medicationId: medication.id });
    await saveRecords(writesOf(changed(regimen, `${TODAY} 08:02`, { doseText: '2 mg' })).slice(-1));
    expect(await bodies()).toEqual(['Ramipril 2 mg']);
  });

  test('logging in the app takes the reminder off the screen, and its follow-up away', async () => {
    await startApp();
    const medicine = await addMedicine();
    ringAt('08:00');
    await refreshReminders();
    expect(phone.deliver()).toHaveLength(1);
    await logDoses([keyOf(medicine)], 'taken');
    await refreshReminders();
    expect(ringAt('09:00')).toEqual([]);
  });

  test('one refusal by the system costs no other reminder, is told, and is made up', async () => {
    await startApp();
    await change({ doses: false });
    await addMedicine(WEEK);
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('busy'));
    await change({ doses: true });
    expect([ofKind('dose').length, useReminderStatus.getState().failed]).toEqual([6, true]);
    await refreshReminders();
    expect([ofKind('dose').length, useReminderStatus.getState().failed]).toEqual([7, false]);
  });

  test.each([
    ['the background task', () => phone.wakeInBackground()],
    [
      'coming to the front',
      async (account) => {
        setClock('07:00');
        await openApp(account);
        setClock('2027-04-15 12:00');
        for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
      },
    ],
  ])('%s tops the plan up', async (_name, wake) => {
    const account = await startApp();
    await addMedicine();
    await closeApp();
    setClock('2027-04-15 12:00');
    await wake(account);
    await waitFor(() => expect(ofKind('followUp').at(-1).at).toBe(ms('2027-04-22 08:30')));
  });
});

describe('accounts', () => {
  test('case 22: an expired session keeps its reminders, but not for another member', async () => {
    const owner = await startApp();
    await addMedicine();
    setSession({ profile: owner, expired: true });
    await refreshReminders();
    const [{ identifier }] = ringAt('08:00');
    const left = phone.shown.get(identifier);

    await closeApp();
    await openApp(await signIn());
    expect([phone.upcoming(), phone.deliver()]).toEqual([[], []]);
    phone.shown.set(identifier, left);
    await phone.press(identifier, 'taken');
    await refreshReminders();
    expect([await logs(), useWantedPath.getState().path]).toEqual([[], undefined]);

    await closeApp();
    setSession({ profile: owner, expired: false });
    await openApp(owner);
    expect([ofKind('repeat').length, await logs()]).toEqual([1, []]);
  });

  test('signing out clears them; closing the app does not', async () => {
    const account = await startApp();
    await addMedicine();
    await closeApp();
    expect(ofKind('repeat')).toHaveLength(1);
    await openApp(account);
    await forgetAccount(account.id);
    await closeApp();
    expect(phone.upcoming()).toEqual([]);
  });
});

describe('with the app killed', () => {
  async function pressWhileKilled(action) {
    const account = await startApp();
    await addMedicine();
    await closeApp();
    const [{ identifier }] = ringAt('08:03');
    await phone.press(identifier, action);
    if (IS_IOS || !action) await openApp(account);
    await waitFor(() => expect(phone.shown.has(identifier)).toBe(false));
    return account;
  }

  test.each(['taken', 'skipped'])('case 13: %s is saved once', async (state) => {
    const account = await pressWhileKilled(state);
    await waitFor(async () => expect(await logs()).toMatchObject([{ state, date: TODAY }]));
    await waitFor(() => expect(first().at).toBe(ms('2027-04-11 08:00')));
    expect(useWantedPath.getState().path).toBe(IS_IOS ? `/doses?date=${TODAY}` : undefined);

    // Undone in the app, it must not come back when the same press is reported at a later start.
    await saveRecords([{ kind: 'dose', id: (await logs())[0].id, body: null }]);
    await closeApp();
    await openApp(account);
    await refreshReminders();
    expect(await logs()).toEqual([]);
  });

  test('case 13: a tap opens that day’s list and saves nothing', async () => {
    await pressWhileKilled(undefined);
    await waitFor(() => expect(useWantedPath.getState().path).toBe(`/doses?date=${TODAY}`));
    expect(await logs()).toEqual([]);
  });

  test('Snooze rings again in ten minutes, with the same buttons', async () => {
    await pressWhileKilled('snooze');
    await waitFor(() => expect(ofKind('snooze')).toHaveLength(1));
    expect(ringAt('08:12')).toEqual([]);
    const [again] = ringAt('08:14');
    expect([again.content.title, buttonsOf(again)[0]]).toEqual([
      'Snoozed: the 08:00 dose',
      'Taken',
    ]);
  });

  test('a press that cannot be saved says so', async () => {
    await startApp();
    await addMedicine();
    const [{ identifier }] = ringAt('08:00');
    const write = jest.spyOn(recordsDatabase, 'write').mockRejectedValue(new Error('disk full'));
    await phone.press(identifier, 'taken');
    const titles = () => phone.deliver().map(({ content }) => content.title);
    await waitFor(() =>
      IS_IOS
        ? expect(useFeedback.getState().toast.failed).toBe(true)
        : expect(titles()).toContain('That was not saved'),
    );
    await refreshReminders();
    write.mockRestore();
    expect(ofKind('followUp')[0].at).toBe(ms(`${TODAY} 08:30`));
  });
});
