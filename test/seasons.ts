import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { findEarnedBadgeIds } from '../src/domain/badgeProgress';
import { type Collections, EMPTY_COLLECTIONS } from '../src/domain/collections';
import { PRESET_CUES } from '../src/domain/cues';
import { FOCUS_MODES, type FocusSession } from '../src/domain/focus';
import { GOAL_RESULTS, type JournalEntry, MOODS } from '../src/domain/journal';
import {
  KEEPER_READS,
  type PenaltyAttempt,
  SCENARIOS,
  simulatePenalty,
  ZONES,
} from '../src/domain/penalty';
import { IMPROVE_AREAS, type MatchPlan } from '../src/domain/plan';
import { ROUTINE_IDS, sumPhaseSeconds, WARMUP_ROUTINES } from '../src/domain/warmupRoutines';
import type { WarmupRun } from '../src/domain/warmupRun';
import { buildChecklist, buildList } from './builders';
import { GOALS, IMPROVE_NOTES, OPPONENTS, WENT_WELL_NOTES } from './seasonText';

const MATCHES_PER_SEASON = 45;
const RUNS_PER_SEASON = 120;
const SESSIONS_PER_SEASON = 90;
const ATTEMPTS_PER_SEASON = 1500;

type RandomSource = {
  random: () => number;
  pickInteger: (minimum: number, maximum: number) => number;
  pickItem: <T>(items: readonly T[]) => T;
  createId: () => string;
};

function createRandomSource(seed: number): RandomSource {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const random = (): number => uniformFloat64(generator);
  const pickInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(random() * (maximum - minimum + 1));
  const pickHexDigits = (): string => pickInteger(0x1000, 0xffff).toString(16);
  return {
    random,
    pickInteger,
    pickItem: <T>(items: readonly T[]) => items[pickInteger(0, items.length - 1)] as T,
    // The length of a UUID, so that documents have their real size.
    createId: () => 'xx-x-x-x-xxx'.replace(/x/g, pickHexDigits),
  };
}

function generatePlan(source: RandomSource, kickoff: Date, now: Date): MatchPlan {
  const isPlayed = kickoff < now;
  const createdAt = addDays(isPlayed ? kickoff : now, -2).toISOString();
  return {
    id: source.createId(),
    label: OPPONENTS.at(differenceInCalendarWeeks(kickoff, now) % OPPONENTS.length),
    kickoffAt: kickoff.toISOString(),
    goal: source.pickItem(GOALS),
    intensity: source.pickInteger(2, 5),
    focusCue: source.pickItem(PRESET_CUES),
    improveArea: source.pickItem(IMPROVE_AREAS.slice(0, 5)),
    status: isPlayed ? 'played' : 'saved',
    createdAt,
    updatedAt: createdAt,
  };
}

function generateEntry(source: RandomSource, plan: MatchPlan): JournalEntry {
  const rating = source.pickInteger(3, 5) + source.pickInteger(1, 4);
  const moodIndex = Math.max(0, Math.min(rating - 4, 4));
  const createdAt = addMinutes(plan.kickoffAt, 150).toISOString();
  return {
    id: source.createId(),
    matchDate: format(plan.kickoffAt, 'yyyy-MM-dd'),
    planId: plan.id,
    rating,
    position: source.pickItem(['CM', 'CM', 'CM', 'DM', 'DM', 'AM', 'FB'] as const),
    mood: source.pickItem(MOODS.slice(Math.max(0, moodIndex - 1), moodIndex + 1)),
    wentWell: source.pickItem(WENT_WELL_NOTES),
    improve: source.pickItem(IMPROVE_NOTES),
    goalResult: source.pickItem(GOAL_RESULTS.slice(0, rating > 6 ? 2 : 3)),
    finalScore: { goalsFor: source.pickInteger(0, 4), goalsAgainst: source.pickInteger(0, 3) },
    createdAt,
    updatedAt: createdAt,
  };
}

type Occasion = { time: Date; planId?: string };

/** Spreads `count` occasions over the weeks before the matches. Most weeks end with a linked one. */
function generateOccasions(source: RandomSource, plans: MatchPlan[], count: number): Occasion[] {
  const countPerMatch = count / plans.length;
  return plans.flatMap((plan, planIndex) => {
    const length =
      Math.round((planIndex + 1) * countPerMatch) - Math.round(planIndex * countPerMatch);
    return buildList(length, (index) =>
      index === length - 1 && source.random() < 0.7
        ? { time: addMinutes(plan.kickoffAt, -30), planId: plan.id }
        : { time: addMinutes(plan.kickoffAt, -5400 + Math.round((index / length) * 4000)) },
    );
  });
}

function generateRun(source: RandomSource, { time, ...link }: Occasion): WarmupRun {
  const routineId = source.pickItem(ROUTINE_IDS);
  const completed = source.random() < 0.9;
  const secondsDone = completed ? sumPhaseSeconds(WARMUP_ROUTINES[routineId].phases) : 200;
  const startedAt = time.toISOString();
  const endedAt = addSeconds(time, secondsDone).toISOString();
  return { id: source.createId(), routineId, ...link, startedAt, endedAt, completed, secondsDone };
}

function generateSession(source: RandomSource, { time, ...link }: Occasion): FocusSession {
  const calmBefore = source.pickInteger(3, 6);
  return {
    id: source.createId(),
    mode: source.pickItem(FOCUS_MODES),
    cue: source.pickItem(PRESET_CUES),
    ...link,
    cyclesDone: 6,
    calmBefore,
    calmAfter: calmBefore + source.pickInteger(1, 4),
    completed: true,
    createdAt: time.toISOString(),
  };
}

function generateAttempt(source: RandomSource, { time }: Occasion): PenaltyAttempt {
  const shot = {
    zone: source.pickItem(ZONES),
    power: source.pickInteger(3, 10),
    pressure: source.pickInteger(2, 10),
    keeperRead: source.pickItem(KEEPER_READS),
  };
  return {
    id: source.createId(),
    scenario: source.pickItem(SCENARIOS),
    ...shot,
    ...simulatePenalty(shot, source.random),
    createdAt: time.toISOString(),
  };
}

/** Weekly matches that end three days before `now`, and two upcoming plans. */
export function generateSeasons(options: {
  seasonCount: number;
  seed: number;
  now: Date;
}): Collections {
  const { seasonCount, seed, now } = options;
  const source = createRandomSource(seed);
  const generatePlanOnDay = (dayOffset: number): MatchPlan => {
    const time = { hours: source.pickItem([11, 14, 15]), minutes: 0, seconds: 0, milliseconds: 0 };
    return generatePlan(source, set(addDays(now, dayOffset), time), now);
  };

  const matchCount = seasonCount * MATCHES_PER_SEASON;
  const playedPlans = buildList(matchCount, (index) =>
    generatePlanOnDay(-3 - 7 * (matchCount - 1 - index)),
  );
  const nextPlan = generatePlanOnDay(1);
  const laterPlan = generatePlanOnDay(8);
  const generateRecords = <T>(
    countPerSeason: number,
    generateRecord: (source: RandomSource, occasion: Occasion) => T,
  ): T[] =>
    generateOccasions(source, playedPlans, seasonCount * countPerSeason).map((occasion) =>
      generateRecord(source, occasion),
    );

  const collections = {
    ...EMPTY_COLLECTIONS,
    plans: [...playedPlans, nextPlan, laterPlan],
    checklistItems: [
      ...playedPlans.flatMap(({ id }) => buildChecklist(id, 5)),
      ...buildChecklist(nextPlan.id, 3),
      ...buildChecklist(laterPlan.id),
    ].map((item) => ({ ...item, id: source.createId() })),
    journalEntries: playedPlans.map((plan) => generateEntry(source, plan)),
    warmupRuns: generateRecords(RUNS_PER_SEASON, generateRun),
    focusSessions: generateRecords(SESSIONS_PER_SEASON, generateSession),
    penaltyAttempts: generateRecords(ATTEMPTS_PER_SEASON, generateAttempt),
  };
  const badgeUnlocks = findEarnedBadgeIds(collections, []).map((badgeId, index) => ({
    badgeId,
    unlockedAt: addDays(now, -7 * (matchCount - index * 2)).toISOString(),
  }));
  return { ...collections, badgeUnlocks };
}
