import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type JournalEntry, MOOD_LABELS } from '../../domain/journal';
import type { MatchPreparation } from '../../domain/matchPreparation';
import type { MatchPlan } from '../../domain/plan';
import { hasKickedOff } from '../../domain/planSchedule';
import { suggestRoutine, WARMUP_ROUTINES } from '../../domain/warmupRoutines';
import { spacing } from '../../theme/metrics';
import { formatRelativeDay } from '../../utils/formatDate';
import { formatWarmupStart } from '../../utils/formatMatchday';
import { ACTIVITY_ICONS } from '../ui/activityIcons';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

type Step = {
  subtitle: string;
  isDone?: boolean;
  button?: { label: string; accessibleName: string; onPress: () => void };
};

type Props = {
  plan: MatchPlan;
  preparation: MatchPreparation;
  entry: JournalEntry | undefined;
  isWarmupRunning: boolean;
  now: Date;
  uses24HourClock: boolean;
  onStartFocus: () => void;
  onOpenWarmup: () => void;
  onOpenEntry: () => void;
};

function getFocusStep({ plan, preparation, now, onStartFocus }: Props): Step {
  const { focusSession, isFocusDone } = preparation;
  if (focusSession && isFocusDone) {
    const { calmBefore, calmAfter } = focusSession;
    const subtitle = calmAfter === null ? 'Done' : `Done · calm ${calmBefore} to ${calmAfter}`;
    return { subtitle, isDone: true };
  }
  const lastSession =
    focusSession && `Last done: ${formatRelativeDay(new Date(focusSession.createdAt), now)}`;
  if (plan.status === 'played') return { subtitle: lastSession ?? 'Not logged' };
  return {
    subtitle: lastSession ?? 'Six breaths',
    button: { label: 'Start', accessibleName: 'Start focus', onPress: onStartFocus },
  };
}

function getWarmupStep(props: Props): Step {
  const { plan, preparation, isWarmupRunning, now, uses24HourClock, onOpenWarmup } = props;
  const { warmupRun, isWarmupDone } = preparation;
  if (warmupRun && isWarmupDone) {
    return { subtitle: `Done · ${WARMUP_ROUTINES[warmupRun.routineId].name}`, isDone: true };
  }
  if (plan.status === 'played') return { subtitle: 'Not logged' };
  if (isWarmupRunning) {
    return {
      subtitle: 'In progress',
      button: { label: 'Resume', accessibleName: 'Resume warm-up', onPress: onOpenWarmup },
    };
  }
  const routineName = suggestRoutine(plan.intensity).name;
  return {
    subtitle: hasKickedOff(plan, now)
      ? routineName
      : `${routineName}\n${formatWarmupStart(plan, now, uses24HourClock)}`,
    button: { label: 'Start', accessibleName: 'Start warm-up', onPress: onOpenWarmup },
  };
}

function getReflectionStep({ plan, entry, now, onOpenEntry }: Props): Step {
  if (entry) {
    return {
      subtitle: `Rated ${entry.rating} · ${MOOD_LABELS[entry.mood]}`,
      isDone: true,
      button: { label: 'Open', accessibleName: 'Open journal entry', onPress: onOpenEntry },
    };
  }
  if (!hasKickedOff(plan, now)) return { subtitle: 'After the final whistle' };
  return {
    subtitle: 'How did it go?',
    button: { label: 'Reflect', accessibleName: 'Reflect', onPress: onOpenEntry },
  };
}

type StepRowProps = Step & {
  title: string;
  activity: keyof typeof ACTIVITY_ICONS;
  isNext: boolean;
};

function StepRow({
  title,
  activity,
  subtitle,
  isDone,
  button,
  isNext,
}: StepRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile {...ACTIVITY_ICONS[activity]} />}
      action={
        button && <Button size="small" variant={isNext ? 'primary' : 'secondary'} {...button} />
      }
      trailing={
        isDone && !button && <Icon name="checkmark-circle" size={28} color="statusSuccess" />
      }
    />
  );
}

/** Focus, warm-up and reflection. Only the next step has a primary button. */
export function MatchSteps(props: Props): ReactElement {
  const focus = getFocusStep(props);
  const warmup = getWarmupStep(props);
  const reflection = getReflectionStep(props);
  const nextStep = [reflection, focus, warmup].find(({ button, isDone }) => button && !isDone);
  return (
    <Card style={styles.card}>
      <StepRow title="Focus" activity="focus" {...focus} isNext={focus === nextStep} />
      <StepRow title="Warm-up" activity="warmup" {...warmup} isNext={warmup === nextStep} />
      <StepRow
        title="Reflect"
        activity="journal"
        {...reflection}
        isNext={reflection === nextStep}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
