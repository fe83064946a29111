import { useMemo } from 'react';
import { type JournalEntry, sortJournalEntries } from '../domain/journal';
import {
  calculateFocusScore,
  calculateFormScore,
  calculatePenaltyReadiness,
  FORM_RATING_COUNT,
} from '../domain/scores';
import { useAppState } from './useAppStore';

export type CurrentForm = {
  /** The entries whose ratings count, oldest first. */
  recentEntries: JournalEntry[];
  focusScore: number | null;
  penaltyReadiness: number | null;
  formScore: number | null;
};

/** The all-time form score and its inputs. */
export function useCurrentForm(): CurrentForm {
  const plans = useAppState((state) => state.plans);
  const journalEntries = useAppState((state) => state.journalEntries);
  const focusSessions = useAppState((state) => state.focusSessions);
  const penaltyReadiness = useAppState((state) => calculatePenaltyReadiness(state.penaltyAttempts));

  const recentEntries = useMemo(
    () => sortJournalEntries(journalEntries, plans).slice(-FORM_RATING_COUNT),
    [journalEntries, plans],
  );
  const focusScore = useMemo(() => calculateFocusScore(focusSessions), [focusSessions]);
  const ratingsOldestFirst = recentEntries.map(({ rating }) => rating);
  const formScore = calculateFormScore({ ratingsOldestFirst, focusScore, penaltyReadiness });
  return { recentEntries, focusScore, penaltyReadiness, formScore };
}
