import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { ActivityTile } from '../../components/home/ActivityTile';
import { DeletePlanSheet } from '../../components/plans/DeletePlanSheet';
import { PlanList } from '../../components/plans/PlanList';
import { TacticsBoard } from '../../components/plans/TacticsBoard';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { FOCUS_MODES } from '../../domain/focus';
import type { MatchPlan } from '../../domain/plan';
import { calculatePenaltyReadiness } from '../../domain/scores';
import { ROUTINE_IDS } from '../../domain/warmupRoutines';
import { useAppState, useServices } from '../../hooks/useAppStore';
import { useDeletePlan } from '../../hooks/useDeletePlan';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { usePlanSections } from '../../hooks/usePlanSections';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { commonStyles } from '../../theme/commonStyles';
import { formatScore } from '../../utils/formatText';

function ToolTiles(): ReactElement {
  const navigation = useRootNavigation();
  const readiness = useAppState((state) => calculatePenaltyReadiness(state.penaltyAttempts));
  return (
    <View style={commonStyles.wrap}>
      <ActivityTile
        activity="warmup"
        label="Warm-up"
        caption={`${ROUTINE_IDS.length} routines`}
        onPress={() => navigation.navigate('WarmupPicker')}
      />
      <ActivityTile
        activity="focus"
        label="Focus"
        caption={`${FOCUS_MODES.length} modes`}
        onPress={() => navigation.navigate('FocusSetup')}
      />
      <ActivityTile
        activity="penalty"
        label="Penalty"
        caption={readiness === null ? 'Rehearse' : `Readiness ${formatScore(readiness)}`}
        onPress={() => navigation.navigate('Penalty')}
      />
    </View>
  );
}

export function PrepareScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const now = useNow(MINUTE_MS);
  const sections = usePlanSections(now);
  const deletePlan = useDeletePlan();
  const [planToDelete, setPlanToDelete] = useState<MatchPlan>();

  const openPlanEditor = (): void => navigation.navigate('PlanEditor');
  const openMatch = useCallback(
    (plan: MatchPlan) => navigation.navigate('Match', { planId: plan.id }),
    [navigation],
  );

  const isEmpty = sections.length === 0;
  return (
    <TabScreen
      overline="Before the whistle"
      title="Prepare"
      action={<IconButton label="New plan" icon="add" onPress={openPlanEditor} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <>
          <ToolTiles />
          <EmptyState
            artwork={<TacticsBoard />}
            title="No plans yet"
            message="Your matches line up here."
            actionLabel="Plan a match"
            actionIcon="add"
            onAction={openPlanEditor}
          />
        </>
      ) : (
        <PlanList
          sections={sections}
          header={<ToolTiles />}
          now={now}
          uses24HourClock={clock.uses24HourClock()}
          onOpenPlan={openMatch}
          onDeletePlan={setPlanToDelete}
        />
      )}
      {planToDelete && (
        <DeletePlanSheet
          plan={planToDelete}
          onConfirm={() => void deletePlan(planToDelete.id)}
          onClose={() => setPlanToDelete(undefined)}
        />
      )}
    </TabScreen>
  );
}
