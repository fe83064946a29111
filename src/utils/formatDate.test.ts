import { TEST_NOW } from '../../test/builders';
import {
  formatFullDate,
  formatMinutesAndSeconds,
  formatRelativeDay,
  formatTime,
} from './formatDate';

test.each([
  ['00:05', '12:05 am'],
  ['09:30', '9:30 am'],
  ['12:00', '12:00 pm'],
  ['15:00', '3:00 pm'],
])('formatTime gives %s on a 24-hour clock and %s on a 12-hour clock', (time24, time12) => {
  const date = new Date(`2027-01-16T${time24}`);
  expect([formatTime(date, true), formatTime(date, false)]).toEqual([time24, time12]);
});

test('formatTime follows summer time', () => {
  expect(formatTime(new Date('2027-07-03T14:00:00.000Z'), true)).toBe('15:00');
});

test.each([
  ['2027-01-15T23:59', 'Yesterday'],
  ['2027-01-16T23:59', 'Today'],
  ['2027-01-17T00:00', 'Tomorrow'],
  ['2027-01-18T00:00', 'Mon 18 Jan'],
  ['2026-12-26T15:00', 'Sat 26 Dec 2026'],
])('formatRelativeDay formats %s as %s', (localTime, expected) => {
  expect(formatRelativeDay(new Date(localTime), TEST_NOW)).toBe(expected);
});

test('formatFullDate includes the year', () => {
  expect(formatFullDate(TEST_NOW)).toBe('16 Jan 2027');
});

test.each([
  [0, '0:00'],
  [485, '8:05'],
  [900, '15:00'],
])('formatMinutesAndSeconds formats %i as %s', (totalSeconds, expected) => {
  expect(formatMinutesAndSeconds(totalSeconds)).toBe(expected);
});
