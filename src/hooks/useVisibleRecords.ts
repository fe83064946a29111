import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { shallow, useShallow } from 'zustand/shallow';
import { useAppContext } from '../context/AppContext';
import type { ActivityRecords } from '../domain/activityRecords';
import { useAppState } from './useAppStore';

function selectRecords(state: ActivityRecords): ActivityRecords {
  const { plans, warmupRuns, focusSessions, penaltyAttempts, journalEntries } = state;
  return { plans, warmupRuns, focusSessions, penaltyAttempts, journalEntries };
}

/**
 * The activity records as of the last render in which the screen was focused. A save made on
 * another screen causes no render here, and the result keeps its identity until a record changes.
 */
export function useVisibleRecords(): ActivityRecords {
  const { store } = useAppContext();
  const isFocused = useIsFocused();
  const [records, setRecords] = useState(() => selectRecords(store.getState()));
  const latestRecords = useAppState(
    useShallow((state) => (isFocused ? selectRecords(state) : records)),
  );
  if (!shallow(latestRecords, records)) setRecords(latestRecords);
  return records;
}
