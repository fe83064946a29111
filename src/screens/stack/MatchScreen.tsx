import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeletePlanSheet } from '../../components/plans/DeletePlanSheet';
import { GoalCard } from '../../components/plans/GoalCard';
import { KitCard } from '../../components/plans/KitCard';
import { MatchSteps } from '../../components/plans/MatchSteps';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { getMatchPreparation } from '../../domain/matchPreparation';
import type { MatchPlan } from '../../domain/plan';
import { suggestRoutine } from '../../domain/warmupRoutines';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useDeletePlan } from '../../hooks/useDeletePlan';
import { useHaptics } from '../../hooks/useHaptics';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { usePlanChecklist } from '../../hooks/usePlanChecklist';
import { usePlanSchedule } from '../../hooks/usePlanSchedule';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { StackScreenProps } from '../../navigation/routes';
import { commonStyles } from '../../theme/commonStyles';
import { formatKickoff, formatMatchStatus } from '../../utils/formatMatchday';
import { formatPlanTitle } from '../../utils/formatText';

const DISPLAY_TITLE_MAX_LENGTH = 20;

function MatchDetails({ plan, now }: { plan: MatchPlan; now: Date }): ReactElement {
  const planId = plan.id;
  const navigation = useRootNavigation();
  const uses24HourClock = useServices().clock.uses24HourClock();
  const { toggleChecklistItem } = useActions();
  const deletePlan = useDeletePlan();
  const playHaptic = useHaptics();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const checklist = usePlanChecklist(planId);
  const focusSessions = useAppState((state) => state.focusSessions);
  const warmupRuns = useAppState((state) => state.warmupRuns);
  const isWarmupRunning = useAppState((state) => state.activeWarmups.length > 0);
  const entry = useAppState((state) =>
    state.journalEntries.find((other) => other.planId === planId),
  );
  const preparation = useMemo(
    () => getMatchPreparation(plan, { focusSessions, warmupRuns }),
    [plan, focusSessions, warmupRuns],
  );
  const title = formatPlanTitle(plan);
  const routineId = suggestRoutine(plan.intensity).id;

  return (
    <>
      <View>
        <AppText variant="label" color="accentText">
          {`${formatKickoff(plan, now, uses24HourClock)} · ${formatMatchStatus(plan, now)}`}
        </AppText>
        <AppText
          role="heading"
          variant={title.length > DISPLAY_TITLE_MAX_LENGTH ? 'title' : 'display'}
        >
          {title}
        </AppText>
      </View>
      <GoalCard plan={plan} />
      <KitCard
        checklist={checklist}
        onToggle={(itemId) => {
          playHaptic('selection');
          void toggleChecklistItem(itemId);
        }}
      />
      <MatchSteps
        plan={plan}
        preparation={preparation}
        entry={entry}
        isWarmupRunning={isWarmupRunning}
        now={now}
        uses24HourClock={uses24HourClock}
        onStartFocus={() => navigation.navigate('FocusSetup', { planId })}
        onOpenWarmup={() => navigation.navigate('WarmupTimer', { routineId, planId })}
        onOpenEntry={() =>
          navigation.navigate('JournalEditor', entry ? { entryId: entry.id } : { planId })
        }
      />
      {plan.status !== 'played' && !isWarmupRunning && !preparation.isWarmupDone && (
        <Button
          label="Pick another warm-up"
          icon="swap-horizontal"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('WarmupPicker', { planId })}
        />
      )}
      <View style={commonStyles.wrap}>
        <Button
          label="Duplicate"
          icon="copy-outline"
          variant="secondary"
          style={styles.action}
          onPress={() => navigation.navigate('PlanEditor', { duplicateOfPlanId: planId })}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="destructive"
          style={styles.action}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
      {isConfirmingDelete && (
        <DeletePlanSheet
          plan={plan}
          onConfirm={() => void deletePlan(planId)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

export function MatchScreen({ navigation, route }: StackScreenProps<'Match'>): ReactElement {
  const { planId } = route.params;
  const now = useNow(MINUTE_MS);
  const { upcoming, past } = usePlanSchedule(now);
  const plan = [...upcoming, ...past].find(({ id }) => id === planId);

  // Waits for focus, because `goBack` would otherwise close a screen above this one.
  const isDeleted = plan === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  const editButton = plan && (
    <IconButton
      label="Edit plan"
      icon="create-outline"
      onPress={() => navigation.navigate('PlanEditor', { planId })}
    />
  );
  return (
    <Screen glowColor="accentFill" header={<StackHeader title="Match plan" action={editButton} />}>
      {plan && <MatchDetails plan={plan} now={now} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: 134 } });
