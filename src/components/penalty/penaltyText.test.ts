import { buildPenaltyAttempt } from '../../../test/builders';
import { explainAttempt } from './penaltyText';

test.each([
  [0, 5, 'right', 'scored', 'The keeper dived right and you went left.'],
  [4, 5, 'left', 'scored', 'The keeper dived left and you went down the middle.'],
  [0, 8, 'left', 'scored', 'The keeper dived left, but power 8 was too much.'],
  [4, 5, 'centre', 'saved', 'The keeper stayed central, and power 5 was too soft.'],
  [0, 8, 'left', 'missed', 'Wide of the post: that shot misses 15.5% of the time.'],
  [1, 5, 'left', 'missed', 'Over the bar: that shot misses 3.75% of the time.'],
])('explains zone %i, power %i, dive %s, %s', (zone, power, keeperDive, outcome, expected) => {
  expect(explainAttempt(buildPenaltyAttempt({ zone, power, keeperDive, outcome }))).toBe(expected);
});

test.each([
  ['right', 'You read the keeper.'],
  ['centre', 'You misread the keeper.'],
])('compares the read %s with a dive right', (keeperRead, expected) => {
  expect(explainAttempt(buildPenaltyAttempt({ keeperRead }))).toBe(
    `The keeper dived right and you went left. ${expected}`,
  );
});
