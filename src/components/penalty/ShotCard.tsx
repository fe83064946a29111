import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PenaltySetup, ZONE_LABELS } from '../../domain/penalty';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ShotState } from '../../hooks/usePenaltyShot';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { GoalScene } from './GoalScene';
import { explainAttempt, formatMissChance, OUTCOME_APPEARANCES } from './penaltyText';

type Props = { setup: PenaltySetup; shot: ShotState; onZoneChange: (zone: number) => void };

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

/** The goal scene above the chosen zone, its miss chance and an instruction or the result. */
export function ShotCard({ setup, shot, onZoneChange }: Props): ReactElement {
  const announcement = getAnnouncement(shot);
  const isResult = shot.phase === 'result';
  useAnnouncement(announcement);
  return (
    <Card style={styles.card}>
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
  card: { padding: 0, overflow: 'hidden' },
  text: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
  // Two lines, so that the controls below do not move when the message changes.
  message: { minHeight: 36 },
});
