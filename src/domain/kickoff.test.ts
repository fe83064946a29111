import { buildPlan, TEST_NOW } from '../../test/builders';
import { toCalendarDate } from './fields';
import { getDateShortcuts, suggestKickoff } from './kickoff';

test.each([
  ['Wednesday', '2027-01-13', ['2027-01-13', '2027-01-14', '2027-01-16', '2027-01-17']],
  ['Saturday', '2027-01-16', ['2027-01-16', '2027-01-17', '2027-01-23', '2027-01-17']],
  ['Sunday', '2027-01-17', ['2027-01-17', '2027-01-18', '2027-01-23', '2027-01-24']],
])('getDateShortcuts on a %s', (_weekday, today, expectedDates) => {
  const shortcuts = getDateShortcuts(new Date(`${today}T10:00:00.000Z`));
  expect(shortcuts.map(({ day }) => toCalendarDate(day))).toEqual(expectedDates);
});

describe('suggestKickoff', () => {
  test('is the next Saturday at 15:00 without a template', () => {
    expect(suggestKickoff(undefined, [], TEST_NOW)).toBe('2027-01-16T15:00:00.000Z');
  });

  test('is a week later from the moment of kickoff', () => {
    const kickoff = new Date('2027-01-16T15:00:00.000Z');
    expect(suggestKickoff(undefined, [], kickoff)).toBe('2027-01-23T15:00:00.000Z');
  });

  test('repeats the weekday and time of the template', () => {
    const plan = buildPlan({ kickoffAt: '2026-12-02T19:30:00.000Z' });
    expect(suggestKickoff(plan, [plan], TEST_NOW)).toBe('2027-01-20T19:30:00.000Z');
  });

  test('skips a kickoff that is already planned', () => {
    const plan = buildPlan();
    expect(suggestKickoff(plan, [plan], TEST_NOW)).toBe('2027-01-23T15:00:00.000Z');
  });

  test('keeps the local time across a daylight saving change', () => {
    const plan = buildPlan({ kickoffAt: '2027-03-27T15:00:00.000Z' });
    expect(suggestKickoff(plan, [plan], new Date(plan.kickoffAt))).toBe('2027-04-03T14:00:00.000Z');
  });
});
