import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type PenaltyAttempt, SCENARIO_DETAILS, ZONE_LABELS } from '../../domain/penalty';
import { calculatePenaltyReadiness, READINESS_ATTEMPT_COUNT } from '../../domain/scores';
import { spacing } from '../../theme/metrics';
import { formatScore } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressRing } from '../ui/ProgressRing';
import { SectionLabel } from '../ui/SectionLabel';
import { OUTCOME_APPEARANCES } from './penaltyText';

const VISIBLE_ATTEMPT_COUNT = 10;

type Props = { attemptsOldestFirst: readonly PenaltyAttempt[] };

function ReadinessCard({ attemptsOldestFirst }: Props): ReactElement {
  const attempts = attemptsOldestFirst.slice(-READINESS_ATTEMPT_COUNT);
  const readiness = calculatePenaltyReadiness(attempts);
  const scoredCount = attempts.filter(({ outcome }) => outcome === 'scored').length;
  const isLimited = attempts.length < attemptsOldestFirst.length;
  const caption =
    readiness === null
      ? 'Take your first penalty to get a score'
      : `Scored ${scoredCount} of ${isLimited ? 'your last ' : ''}${attempts.length}`;
  const spokenValue = readiness === null ? 'none yet' : `${formatScore(readiness)} out of 100`;
  return (
    <Card accessible role="img" aria-label={`Readiness: ${spokenValue}, ${caption}`}>
      <ListRow
        title="Readiness"
        subtitle={caption}
        leading={
          <ProgressRing
            fraction={(readiness ?? 0) / 100}
            size={60}
            strokeWidth={5}
            color="statusSuccess"
          >
            <AppText variant="figureSmall">{formatScore(readiness)}</AppText>
          </ProgressRing>
        }
      />
    </Card>
  );
}

const AttemptRow = memo(function AttemptRow({
  attempt,
}: {
  attempt: PenaltyAttempt;
}): ReactElement {
  const { label, icon, color } = OUTCOME_APPEARANCES[attempt.outcome];
  return (
    <View accessible role="listitem">
      <ListRow
        leading={<IconTile icon={icon} color={color} />}
        title={`${label} · ${ZONE_LABELS[attempt.zone]}`}
        overline={SCENARIO_DETAILS[attempt.scenario].name}
        subtitle={`Power ${attempt.power} · Pressure ${attempt.pressure}`}
      />
    </View>
  );
});

export const AttemptHistory = memo(function AttemptHistory({
  attemptsOldestFirst,
}: Props): ReactElement {
  const recentAttempts = attemptsOldestFirst.slice(-VISIBLE_ATTEMPT_COUNT).reverse();
  return (
    <>
      <SectionLabel text="Recent attempts" />
      <ReadinessCard attemptsOldestFirst={attemptsOldestFirst} />
      {recentAttempts.length > 0 && (
        <Card role="list" style={styles.list}>
          {recentAttempts.map((attempt) => (
            <AttemptRow key={attempt.id} attempt={attempt} />
          ))}
        </Card>
      )}
    </>
  );
});

const styles = StyleSheet.create({ list: { gap: spacing.xl } });
