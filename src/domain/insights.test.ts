import { buildJournalEntry, buildPlan } from '../../test/builders';
import { calculateMoodTrend, findTopImproveArea } from './insights';

function buildPlanOnDay(day, improveArea) {
  return buildPlan({ improveArea, kickoffAt: `2027-01-0${day}T15:00:00.000Z` });
}

function calculateTrend(moods) {
  return calculateMoodTrend(moods.map((mood) => buildJournalEntry({ mood })));
}

describe('findTopImproveArea', () => {
  test('finds the most frequent area', () => {
    const plans = [
      buildPlanOnDay(1, 'passing'),
      buildPlanOnDay(2, 'passing'),
      buildPlanOnDay(3, 'fitness'),
    ];
    expect(findTopImproveArea(plans)).toEqual({ area: 'passing', areaCount: 2, planCount: 3 });
  });

  test('gives a tie to the tied area with the latest kickoff', () => {
    const plans = [
      buildPlanOnDay(1, 'passing'),
      buildPlanOnDay(4, 'fitness'),
      buildPlanOnDay(2, 'fitness'),
      buildPlanOnDay(3, 'passing'),
      buildPlanOnDay(5, 'finishing'),
    ];
    expect(findTopImproveArea(plans).area).toBe('fitness');
  });

  test('is null when the only plan is a draft', () => {
    expect(findTopImproveArea([buildPlan({ status: 'draft' })])).toBeNull();
  });
});

describe('calculateMoodTrend', () => {
  test.each([
    [['low', 'low', 'low', 'neutral'], 'rising'],
    [['great', 'great', 'great', 'good'], 'falling'],
    [['good', 'low', 'low', 'good'], 'steady'],
    [['low', 'low', 'low', 'low', 'low', 'neutral'], 'steady'],
  ])('reads %j as %s', (moods, expected) => {
    expect(calculateTrend(moods).direction).toBe(expected);
  });

  test('omits the middle entry of an odd count', () => {
    expect(calculateTrend(['good', 'good', 'frustrated', 'good', 'good'])).toEqual({
      direction: 'steady',
      entriesPerHalf: 2,
    });
  });

  test.each([
    [[], 4],
    [['good', 'good', 'good'], 1],
  ])('with %j, needs %i more', (moods, missingEntryCount) => {
    expect(calculateTrend(moods)).toEqual({ direction: 'unknown', missingEntryCount });
  });
});
