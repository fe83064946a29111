import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PenaltyAttempt, type PenaltySetup, ZONE_LABELS } from '../../domain/penalty';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ShotState } from '../../hooks/usePenaltyShot';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { GoalScene } from './GoalScene';
import { explainAttempt, formatMissChance, OUTCOME_APPEARANCES } from './penaltyText';
import { Scoreboard } from './Scoreboard';

type Props = {
  attemptsOldestFirst: readonly PenaltyAttempt[];
  setup: PenaltySetup;
  shot: ShotState;
  onZoneChange: (zone: number) => void;
};

const INSTRUCTIONS = {
  aim: 'Tap the goal to pick your spot. Choose early and don’t change your mind.',
  breath: 'One slow breath out. Eyes on the ball.',
  flight: 'Hit through it.',
};

function getAnnouncement(shot: ShotState): string | undefined {
  if (shot.phase === 'breath') return 'Exhale';
  if (shot.phase !== 'result') return undefined;
  return `${OUTCOME_APPEARANCES[shot.attempt.outcome].label}. ${explainAttempt(shot.attempt)}`;
}

/** The scoreboard and goal scene, with the miss chance and an instruction or the result. */
export function ShotCard({ attemptsOldestFirst, setup, shot, onZoneChange }: Props): ReactElement {
  const announcement = getAnnouncement(shot);
  const isResult = shot.phase === 'result';
  useAnnouncement(announcement);
  return (
    <Card style={styles.card}>
      <Scoreboard attemptsOldestFirst={attemptsOldestFirst} />
      <GoalScene zone={setup.zone} onZoneChange={onZoneChange} shot={shot} />
      <View style={styles.text}>
        <View style={commonStyles.spaceBetween}>
          <AppText variant="bodyBold">{ZONE_LABELS[setup.zone]}</AppText>
          <AppText variant="captionBold" color="accentText">
            {`Miss chance ${formatMissChance(setup)}`}
          </AppText>
        </View>
        <AppText
          variant="caption"
          color={isResult ? 'text' : 'mutedText'}
          accessibilityLabel={isResult ? announcement : undefined}
          style={styles.message}
        >
          {isResult ? explainAttempt(shot.attempt) : INSTRUCTIONS[shot.phase]}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The maximum width keeps the whole scene in view in a wide window.
  card: { alignSelf: 'center', width: '100%', maxWidth: 480, padding: 0, overflow: 'hidden' },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // Two lines, so that the controls below do not move when the message changes.
  message: { minHeight: 36 },
});
