import { buildPlan } from '../../test/builders';
import { formatCount, formatPlanTitle, formatScore } from './formatText';

test.each([
  [0, '0 matches'],
  [1, '1 match'],
  [1500, '1,500 matches'],
])('formatCount formats %i as %s', (count, expected) => {
  expect(formatCount(count, 'match', 'matches')).toBe(expected);
});

test.each([
  [null, 0, '–'],
  [0, 0, '0'],
  [39.5, 0, '40'],
  [7, 1, '7.0'],
  [6.35, 1, '6.4'],
])('formatScore formats %s with %i decimals as %s', (score, decimalCount, expected) => {
  expect(formatScore(score, decimalCount)).toBe(expected);
});

test('formatPlanTitle shows a label as typed', () => {
  expect(formatPlanTitle(buildPlan({ label: 'vs st mary’s <B>' }))).toBe('vs st mary’s <B>');
});

test.each([undefined, ''])('formatPlanTitle names the day when the label is %j', (label) => {
  expect(formatPlanTitle(buildPlan({ label }))).toBe('Saturday’s match');
});

test('formatPlanTitle names the local day, not the UTC day', () => {
  const plan = buildPlan({ label: undefined, kickoffAt: '2027-07-03T23:30:00.000Z' });
  expect(formatPlanTitle(plan)).toBe('Sunday’s match');
});
