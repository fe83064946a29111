import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FOCUS_CYCLE_COUNT, type FocusSession } from '../../domain/focus';
import { calculateSessionPoints } from '../../domain/scores';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Entrance } from '../ui/Entrance';
import { ProgressRing } from '../ui/ProgressRing';
import { StatTile } from '../ui/StatTile';

const RING_WINDOW_FRACTION = 0.22;

function describeCalmChange({ calmBefore, calmAfter }: FocusSession): string {
  if (calmBefore === null || calmAfter === null) return 'Not rated';
  if (calmAfter === calmBefore) return 'Calm held steady';
  return `Calm ${calmAfter > calmBefore ? 'rose' : 'fell'} by ${Math.abs(calmAfter - calmBefore)}`;
}

function describeScore(session: FocusSession): {
  score: number | null;
  title: string;
  explanation: string;
} {
  if (!session.completed) {
    return {
      score: null,
      title: 'Stopped',
      explanation: `${session.cyclesDone} of ${FOCUS_CYCLE_COUNT} breaths. A stopped session has no score.`,
    };
  }
  const { cyclePoints, calmPoints } = calculateSessionPoints(session);
  return {
    score: cyclePoints + calmPoints,
    title: describeCalmChange(session),
    explanation: `${cyclePoints} for six breaths + ${calmPoints} for calm gained`,
  };
}

export function FocusResult({ session }: { session: FocusSession }): ReactElement {
  const ringSize = Math.round(useWindowDimensions().height * RING_WINDOW_FRACTION);
  const { score, title, explanation } = describeScore(session);
  const scoreLabel = score === null ? 'No focus score' : `Focus score: ${score} out of 100`;
  useAnnouncement(`${title}. ${scoreLabel}`);

  return (
    <View style={styles.result}>
      <Entrance motion="pop" style={commonStyles.centered}>
        <View accessible role="img" aria-label={scoreLabel}>
          <ProgressRing
            fraction={(score ?? 0) / 100}
            size={ringSize}
            strokeWidth={ringSize / 16}
            color="focusAccent"
          >
            <AppText variant="figure" allowFontScaling={false} style={{ fontSize: ringSize * 0.4 }}>
              {score ?? '–'}
            </AppText>
            <AppText variant="label" color="mutedText" allowFontScaling={false}>
              Score
            </AppText>
          </ProgressRing>
        </View>
      </Entrance>
      <View>
        <AppText role="heading" variant="display" isCentered>
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {explanation}
        </AppText>
      </View>
      <View style={commonStyles.stack}>
        {session.calmAfter !== null && (
          <View style={commonStyles.columns}>
            <StatTile label="Before" value={String(session.calmBefore)} maximum={10} />
            <StatTile
              label="Now"
              value={String(session.calmAfter)}
              maximum={10}
              color="focusAccent"
            />
          </View>
        )}
        <Card tint="focusAccent" style={styles.cue}>
          <AppText variant="label" color="focusAccent">
            Take it with you
          </AppText>
          <AppText variant="heading">{session.cue}</AppText>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  cue: { gap: spacing.xs },
});
