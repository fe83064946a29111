import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchPlan } from '../../domain/plan';
import { sumPhaseSeconds, WARMUP_ROUTINES } from '../../domain/warmupRoutines';
import type { WarmupOutcome, WarmupRun } from '../../domain/warmupRun';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useAppStore';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatRelativeDay, formatTime } from '../../utils/formatDate';
import { formatPlanTitle } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

export const OUTCOME_STYLES = {
  completed: {
    state: 'complete',
    title: 'Ready to play',
    icon: 'checkmark',
    color: 'statusSuccess',
  },
  finishedAway: {
    state: 'complete',
    title: 'Finished while you were away',
    icon: 'time-outline',
    color: 'statusSuccess',
  },
  stopped: { state: 'stopped', title: 'Stopped early', icon: 'stop', color: 'statusWarning' },
} as const;

const MAX_COUNTDOWN_MINUTES = 90;

type Props = { run: WarmupRun; outcome: WarmupOutcome; plan: MatchPlan | undefined };

function formatDetail({ run, outcome, plan }: Props, now: Date, uses24HourClock: boolean): string {
  if (outcome === 'stopped') return 'It doesn’t count as a completed routine.';
  if (outcome === 'finishedAway') {
    const endedAt = new Date(run.endedAt);
    return `${formatRelativeDay(endedAt, now)} at ${formatTime(endedAt, uses24HourClock)}. It still counts.`;
  }
  if (!plan) return 'Keep moving and stay warm.';
  const minutesLeft = differenceInMinutes(plan.kickoffAt, now, { roundingMethod: 'ceil' });
  const isKickoffNear = minutesLeft > 0 && minutesLeft <= MAX_COUNTDOWN_MINUTES;
  return formatPlanTitle(plan) + (isKickoffNear ? ` · kickoff in ${minutesLeft} min` : '');
}

export function SummaryHeadline(props: Props): ReactElement {
  const { run, outcome } = props;
  const { state, title, icon, color } = OUTCOME_STYLES[outcome];
  const { name, phases } = WARMUP_ROUTINES[run.routineId];
  const { clock } = useServices();
  const now = useNow(MINUTE_MS);
  const isCompact = useIsShortWindow();
  const markSize = isCompact ? 72 : 168;

  useAnnouncement(`${name} ${state}`);

  return (
    <View style={[commonStyles.centered, styles.headline]}>
      <Entrance motion="pop" style={{ marginBottom: markSize / 8 }}>
        <ProgressRing
          fraction={run.completed ? 1 : run.secondsDone / sumPhaseSeconds(phases)}
          size={markSize}
          strokeWidth={markSize / 14}
          color={color}
        >
          <Icon name={icon} size={markSize * 0.45} color={color} />
        </ProgressRing>
      </Entrance>
      <AppText variant="label" color="mutedText" isCentered>
        {`${name} ${state}`}
      </AppText>
      <AppText role="heading" variant={isCompact ? 'title' : 'hero'} isCentered>
        {title}
      </AppText>
      <AppText color="mutedText" isCentered>
        {formatDetail(props, now, clock.uses24HourClock())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.md },
});
