import { CommonActions } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { RunningWarmup } from '../../components/warmup/RunningWarmup';
import { WarmupSummary } from '../../components/warmup/WarmupSummary';
import { useActions, useAppState } from '../../hooks/useAppStore';
import type { StackScreenProps } from '../../navigation/routes';

export function WarmupTimerScreen({
  navigation,
  route,
}: StackScreenProps<'WarmupTimer'>): ReactElement | null {
  const { startWarmup, dismissWarmupResult } = useActions();
  const warmup = useAppState((state) => state.activeWarmups[0]);
  const result = useAppState((state) => state.warmupResult);

  const openWarmup = useEffectEvent(() => {
    if (route.params) startWarmup(route.params.routineId, route.params.planId);
    else if (!warmup && !result) navigation.replace('WarmupPicker');
  });
  useEffect(() => {
    openWarmup();
    return dismissWarmupResult;
  }, [dismissWarmupResult]);

  /** Closes the timer and the picker under it in one transition, and opens `nextRoutes`. */
  function closeWarmup(...nextRoutes: { name: 'FocusSetup'; params?: { planId: string } }[]): void {
    navigation.dispatch((state) => {
      const otherRoutes = state.routes.filter(
        ({ name }) => name !== 'WarmupPicker' && name !== 'WarmupTimer',
      );
      const routes = [...otherRoutes, ...nextRoutes];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  if (result) {
    const { planId } = result.run;
    return (
      <WarmupSummary
        result={result}
        onDone={() => closeWarmup()}
        onStartFocus={() =>
          closeWarmup({ name: 'FocusSetup', params: planId ? { planId } : undefined })
        }
      />
    );
  }
  return warmup ? <RunningWarmup warmup={warmup} /> : null;
}
