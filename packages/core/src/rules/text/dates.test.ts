import { expect, test } from 'vitest';
import { readDate, readWholeDate } from './dates';

test.each([
  '2027-01-05',
  '2027.01.05',
  '2027. 1. 5.',
  '2027/1/5',
  '2027 01 05',
  '20270105',
  '２０２７．０１．０５',
  '2027–01–05',
  '2027년 1월 5일',
  '2027년1월5일 화요일',
  '2027년 1월 5일'.normalize('NFD'),
  '27년 1월 5일',
  '2027年1月5日',
  '2027.01.05(화)',
  '입력 2027.01.05. 오후 3:20',
  '2027-01-05T23:30:00-08:00',
  '5 Jan 2027',
  '05-JAN-2027',
  'Jan. 5, 2027',
  'Tuesday, January 5th, 2027 at 3:20 PM',
  'Published: 5th of January 2027',
  '2027 Jan 5',
])('%s is 5 January', (typed) => expect(readWholeDate(typed)).toBe('2027-01-05'));

test.each([
  ['2027', '2027'],
  ['2027년', '2027'],
  ['2027.1', '2027-01'],
  ['2027년 1월호', '2027-01'],
  ['Sept 2027', '2027-09'],
  ['01/2027', '2027-01'],
  ['25.01.2027', '2027-01-25'],
  ['1/25/2027', '2027-01-25'],
  ['5/5/2027', '2027-05-05'],
  ['2028.2.29', '2028-02-29'],
])('%s is %s', (typed, date) => expect(readWholeDate(typed)).toBe(date));

test.each([
  ['05/01/2027', '2027'],
  ['2027.02.29', '2027-02'],
  ['2027.13.01', '2027'],
  ['2027.00.00', '2027'],
  ['2027년 1분기', '2027'],
  ['2027 4th Quarter', '2027'],
  ['5 Okt 2027', '2027'],
  ['2027 Nov-Dec', '2027-11'],
  ['2026 Dec-2027 Jan 3', '2026-12'],
  ['Nov 3-5, 2027', '2027-11-03'],
  ['27.01.05', undefined],
  ['Aug 15', undefined],
  ['', undefined],
])('of %s only %s is sure, so typing it is refused', (written, date) => {
  expect(readDate(written)?.date).toBe(date);
  expect(readWholeDate(written)).toBeUndefined();
});
