import { startOfDay } from 'date-fns/startOfDay';
import { useMemo } from 'react';
import type { Period } from '../domain/period';
import { calculateProgress, type Progress } from '../domain/progress';
import { MINUTE_MS, useNow } from './useNow';
import { useVisibleRecords } from './useVisibleRecords';

/** Recalculates when `period`, the records or the local day change, and only while focused. */
export function useProgress(period: Period): Progress {
  const records = useVisibleRecords();
  const dayStartMs = startOfDay(useNow(MINUTE_MS)).getTime();
  return useMemo(
    () => calculateProgress(records, period, new Date(dayStartMs)),
    [records, period, dayStartMs],
  );
}
