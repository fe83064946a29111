import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useHaptics } from '../../hooks/useHaptics';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { WarmupResult } from '../../store/appState';
import { commonStyles } from '../../theme/commonStyles';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { ACTIVITY_ICONS } from '../ui/activityIcons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { StatTile } from '../ui/StatTile';
import { OUTCOME_STYLES, SummaryHeadline } from './SummaryHeadline';
import { UnlockedBadgeCard } from './UnlockedBadgeCard';

type Props = { result: WarmupResult; onDone: () => void; onStartFocus: () => void };

export function WarmupSummary({ result, onDone, onStartFocus }: Props): ReactElement {
  const { run, outcome, saveStatus, unlockedBadgeIds } = result;
  const { retryWarmupSave, discardWarmup } = useActions();
  const { runTask } = useExclusiveTask();
  const playHaptic = useHaptics();
  const plan = useAppState(({ plans }) => plans.find(({ id }) => id === run.planId));
  const warmupRuns = useAppState((state) => state.warmupRuns);

  const isSaved = saveStatus === 'saved';
  const hasFailed = saveStatus === 'failed';
  const otherRuns = warmupRuns.filter(({ id }) => id !== run.id);
  const completedCount = [...otherRuns, run].filter(({ completed }) => completed).length;

  // After the save, because a failed save plays the error toast's haptic instead.
  useEffect(() => {
    if (isSaved && run.completed) playHaptic('success');
  }, [isSaved, run.completed, playHaptic]);
  const { isLeavePending, leaveScreen, cancelLeave } = useLeaveGuard(!isSaved);

  const footer = hasFailed ? (
    <>
      <Button label="Leave without saving" variant="secondary" onPress={onDone} />
      <Button label="Retry" icon="refresh" onPress={() => void runTask(retryWarmupSave)} />
    </>
  ) : (
    <>
      <Button
        label="Start a focus session"
        variant="secondary"
        icon={ACTIVITY_ICONS.focus.icon}
        iconColor={ACTIVITY_ICONS.focus.color}
        onPress={onStartFocus}
      />
      <Button label="Done" onPress={onDone} />
    </>
  );

  return (
    <Screen glowColor={OUTCOME_STYLES[outcome].color} footer={footer}>
      <SummaryHeadline run={run} outcome={outcome} plan={plan} />
      <View style={commonStyles.columns}>
        <StatTile label="Time" value={formatMinutesAndSeconds(run.secondsDone)} />
        <StatTile label="Routines" value={String(completedCount)} />
      </View>
      {hasFailed && (
        <Card accessible tint="accentText">
          <ListRow
            leading={<IconTile icon="alert-circle" color="accentText" />}
            title="Not saved yet"
            subtitle="Tap Retry to keep this result."
          />
        </Card>
      )}
      {unlockedBadgeIds.map((badgeId) => (
        <UnlockedBadgeCard key={badgeId} badgeId={badgeId} />
      ))}
      {isLeavePending && (
        <ConfirmSheet
          title="Leave without saving?"
          message="This warm-up won’t count towards your progress or badges."
          confirmLabel="Leave"
          onConfirm={() => {
            discardWarmup();
            leaveScreen();
          }}
          onClose={cancelLeave}
        />
      )}
    </Screen>
  );
}
