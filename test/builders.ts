import type { ChecklistItem } from '../src/domain/checklist';
import { DEFAULT_CHECKLIST } from '../src/domain/checklist';
import type { FocusSession } from '../src/domain/focus';
import type { JournalEntry } from '../src/domain/journal';
import type { PenaltyAttempt } from '../src/domain/penalty';
import type { MatchPlan } from '../src/domain/plan';
import type { WarmupRun } from '../src/domain/warmupRun';

/** Saturday 16 January 2027 at 10:00 in London: the time at which every test starts. */
export const TEST_NOW = new Date('2027-01-16T10:00:00.000Z');

const EARLIER_INSTANT = '2027-01-15T10:00:00.000Z';

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

/** Kicks off at 15:00 on the day of `TEST_NOW`. */
export function buildPlan(overrides: Partial<MatchPlan> = {}): MatchPlan {
  return {
    id: createId('plan'),
    label: 'Northside Rovers',
    kickoffAt: '2027-01-16T15:00:00.000Z',
    goal: 'Win my first three duels',
    intensity: 3,
    focusCue: 'Scan before it arrives',
    improveArea: 'firstTouch',
    status: 'saved',
    createdAt: EARLIER_INSTANT,
    updatedAt: EARLIER_INSTANT,
    ...overrides,
  };
}

/** The five default items, of which the first `doneCount` are ticked. */
export function buildChecklist(planId: string, doneCount = 0): ChecklistItem[] {
  return DEFAULT_CHECKLIST.map((text, order) => ({
    id: createId('item'),
    planId,
    text,
    done: order < doneCount,
    order,
  }));
}

export function buildWarmupRun(overrides: Partial<WarmupRun> = {}): WarmupRun {
  return {
    id: createId('run'),
    routineId: 'quick',
    startedAt: EARLIER_INSTANT,
    endedAt: '2027-01-15T10:08:00.000Z',
    completed: true,
    secondsDone: 480,
    ...overrides,
  };
}

export function buildFocusSession(overrides: Partial<FocusSession> = {}): FocusSession {
  return {
    id: createId('session'),
    mode: 'calm',
    cue: 'Next ball',
    cyclesDone: 6,
    calmBefore: 4,
    calmAfter: 7,
    completed: true,
    createdAt: EARLIER_INSTANT,
    ...overrides,
  };
}

export function buildPenaltyAttempt(overrides: Partial<PenaltyAttempt> = {}): PenaltyAttempt {
  return {
    id: createId('attempt'),
    zone: 0,
    scenario: 'league',
    power: 7,
    pressure: 5,
    keeperRead: 'none',
    keeperDive: 'right',
    outcome: 'scored',
    createdAt: EARLIER_INSTANT,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: createId('entry'),
    matchDate: '2027-01-09',
    rating: 7,
    position: 'CM',
    mood: 'good',
    wentWell: 'Kept it simple under pressure',
    improve: 'Check my shoulder before receiving',
    createdAt: EARLIER_INSTANT,
    updatedAt: EARLIER_INSTANT,
    ...overrides,
  };
}

export function buildList<T>(length: number, buildItem: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => buildItem(index));
}
