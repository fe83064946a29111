import * as v from 'valibot';
import { buildFocusSession, buildList, buildPlan } from '../../test/builders';
import { cueSchema, getRecentCues } from './cues';

test('lists distinct custom cues from plans and sessions, most recent first', () => {
  const plans = [buildPlan({ focusCue: 'Head up', updatedAt: '2027-01-12T10:00:00.000Z' })];
  const sessions = [
    buildFocusSession({ cue: 'Be brave', createdAt: '2027-01-10T10:00:00.000Z' }),
    buildFocusSession({ cue: 'Stay tight', createdAt: '2027-01-11T10:00:00.000Z' }),
    buildFocusSession({ cue: 'Be brave', createdAt: '2027-01-13T10:00:00.000Z' }),
  ];
  expect(getRecentCues(plans, sessions)).toEqual(['Be brave', 'Head up', 'Stay tight']);
});

test('omits preset cues from the recent cues', () => {
  expect(getRecentCues([buildPlan()], [buildFocusSession()])).toEqual([]);
});

test('limits the recent cues to four', () => {
  const sessions = buildList(6, (index) =>
    buildFocusSession({ cue: `Cue ${index}`, createdAt: `2027-01-1${index}T10:00:00.000Z` }),
  );
  expect(getRecentCues([], sessions)).toEqual(['Cue 5', 'Cue 4', 'Cue 3', 'Cue 2']);
});

test.each([
  [60, true],
  [61, false],
])('validates a cue of %i code points as %s', (codePointCount, isValid) => {
  expect(v.is(cueSchema, '🧤'.repeat(codePointCount))).toBe(isValid);
});
