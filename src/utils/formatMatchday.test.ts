import { buildPlan, TEST_NOW } from '../../test/builders';
import { formatMatchStatus, formatShortKickoff, formatWarmupStart } from './formatMatchday';

const buildPlanAt = (time) => buildPlan({ kickoffAt: `${time}:00.000Z` });

test.each([
  ['2027-01-16T10:00', 'Under way'],
  ['2027-01-16T10:01', 'In 1 min'],
  ['2027-01-16T12:14', 'In 2 h 14 min'],
  ['2027-01-17T09:00', 'In 23 h'],
  ['2027-01-17T10:00', 'In 1 day'],
  ['2027-01-19T09:00', 'In 3 days'],
])('formatMatchStatus describes a kickoff at %s as %s', (time, expected) => {
  expect(formatMatchStatus(buildPlanAt(time), TEST_NOW)).toBe(expected);
});

test.each([
  ['2027-01-17T11:00', 'Tomorrow 11:00'],
  ['2027-01-23T15:00', 'Sat 15:00'],
  ['2026-12-26T15:00', 'Sat 15:00 · 2026'],
])('formatShortKickoff formats %s as %s', (time, expected) => {
  expect(formatShortKickoff(buildPlanAt(time), TEST_NOW, true)).toBe(expected);
});

test.each([
  ['2027-01-16T10:19', 'Start by 10:01'],
  ['2027-01-16T10:18', 'Start now'],
])('formatWarmupStart formats the quick routine before %s as %s', (time, expected) => {
  expect(formatWarmupStart(buildPlanAt(time), TEST_NOW, true)).toBe(expected);
});
