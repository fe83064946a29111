import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Progress } from '../../domain/progress';
import { FORM_RATING_COUNT, READINESS_ATTEMPT_COUNT } from '../../domain/scores';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { formatCount, formatScore } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressRing } from '../ui/ProgressRing';
import { formatLatestCount, formatMatchCount, formatPenaltyCount } from './formatProgress';
import { ScoreBar } from './ScoreBar';

export function FormCard({ progress }: { progress: Progress }): ReactElement {
  const { formScore, matchCount, completedSessionCount, attemptCount } = progress;
  const parts = [
    {
      label: 'Ratings',
      color: 'accentText',
      score: progress.ratingScore,
      basis: formatLatestCount(matchCount, FORM_RATING_COUNT, formatMatchCount),
    },
    {
      label: 'Focus',
      color: 'focusAccent',
      score: progress.focusScore,
      basis: formatCount(completedSessionCount, 'focus session'),
    },
    {
      label: 'Penalties',
      color: 'statusSuccess',
      score: progress.penaltyReadiness,
      basis: formatLatestCount(attemptCount, READINESS_ATTEMPT_COUNT, formatPenaltyCount),
    },
  ] as const;
  const scoredParts = parts.filter(({ score }) => score !== null);

  const caption =
    formScore === null
      ? 'Log a match, a focus session or a penalty to get your form'
      : `Based on ${scoredParts.map(({ basis }) => basis).join(', ')}`;
  const accessibleName = [
    formScore === null ? 'Form: no score yet' : `Form: ${formatScore(formScore)} out of 100`,
    ...scoredParts.map(({ label, score }) => `${label} ${formatScore(score)}`),
    caption,
  ].join(', ');

  return (
    <Card accessible role="img" aria-label={accessibleName} style={commonStyles.stack}>
      <View style={styles.row}>
        <ProgressRing
          fraction={(formScore ?? 0) / 100}
          size={112}
          strokeWidth={10}
          color="statusSuccess"
        >
          <AppText variant="hero">{formatScore(formScore)}</AppText>
          <AppText
            variant="label"
            color="mutedText"
            maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
            style={styles.ringLabel}
          >
            Form
          </AppText>
        </ProgressRing>
        <View style={styles.parts}>
          {parts.map(({ label, color, score }) => (
            <ScoreBar
              key={label}
              label={label}
              value={formatScore(score)}
              fraction={(score ?? 0) / 100}
              color={color}
            />
          ))}
        </View>
      </View>
      <AppText variant="caption" color="mutedText">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ringLabel: { marginTop: -spacing.xs },
  parts: { flex: 1, gap: spacing.sm },
});
