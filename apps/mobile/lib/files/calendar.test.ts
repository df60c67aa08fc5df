import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addMedicine, startApp } from '../../testing/reminders';
import { doseCalendar } from '../reminders/browser-choices';
import { exportDoseTimes } from '../reminders/dose-calendar';
import { refreshReminders } from '../reminders/refresh';
import { shareFile } from './share-file';
import { addToCalendar } from './visit-calendar';
import { addToCalendar as download } from './visit-calendar.web';

jest.mock('./share-file', () => ({ shareFile: jest.fn() }));

const VISIT = {
  id: 'visit-1',
  at: '2027-07-01T01:00:00.000Z',
  hospitalName: `${'예시병원😀'.repeat(12)}; A, B\nEND:VEVENT`,
  leadTimes: ['1h', '1d'],
  notes: 'Private',
};
const file = () => shareFile.mock.lastCall[2];
const lines = () => file().replaceAll('\r\n ', '').split('\r\n');

test('a visit’s file is folded at 75 octets, has no METHOD, and keeps text as text', async () => {
  await download(VISIT, 'Visit');
  expect(
    Math.max(
      ...file()
        .split('\r\n')
        .map((line) => Buffer.byteLength(line)),
    ),
  ).toBeLessThan(76);
  expect(Buffer.from(file()).toString()).toBe(file());
  expect(lines()).toEqual(
    expect.arrayContaining([
      'UID:visit-1',
      'DTSTART:20270701T010000Z',
      `LOCATION:${'예시병원😀'.repeat(12)}\\; A\\, B\\nEND:VEVENT`,
      'TRIGGER:-PT1H',
      'TRIGGER:-P1D',
    ]),
  );
  expect(file()).not.toMatch(/METHOD|Private/);
});

test.each(['16.7', '27.0'])('a phone opens its own form, filled in (iOS %s)', async (version) => {
  if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  createEventInCalendarAsync.mockClear();
  await addToCalendar(VISIT, 'Visit');
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Visit',
    location: VISIT.hospitalName,
    startDate: new Date('2027-07-01T01:00:00Z'),
    endDate: new Date('2027-07-01T02:00:00Z'),
    alarms: [{ relativeOffset: -60 }, { relativeOffset: -1440 }],
  });
});

test('dose times are floating alarms that name nothing, and are outdated by a new time', async () => {
  await startApp();
  await addMedicine({ times: ['20:00'], endDate: '2027-04-16' });
  await addMedicine();
  await exportDoseTimes();
  expect(lines().filter((line) => /^(DTSTART|RRULE|TRIGGER)/.test(line))).toEqual([
    'DTSTART:20270410T080000',
    'RRULE:FREQ=DAILY;INTERVAL=1',
    'TRIGGER:PT0S',
    'DTSTART:20270410T200000',
    'RRULE:FREQ=DAILY;INTERVAL=1;COUNT=7',
    'TRIGGER:PT0S',
  ]);
  expect(file()).not.toMatch(/Ramipril|5 mg/);

  await addMedicine({ name: 'At the same time' });
  expect(doseCalendar.get().outdated).toBe(false);
  await addMedicine({ times: ['12:00'] });
  expect(doseCalendar.get().outdated).toBe(true);
  await exportDoseTimes();
  await refreshReminders();
  expect(doseCalendar.get().outdated).toBe(false);
});
