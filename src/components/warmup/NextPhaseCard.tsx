import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WarmupPhase } from '../../domain/warmupRoutines';
import { spacing } from '../../theme/metrics';
import { formatMinutesAndSeconds } from '../../utils/formatDate';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** `phase` is `undefined` during the final phase. */
export function NextPhaseCard({ phase }: { phase: WarmupPhase | undefined }): ReactElement {
  return (
    <Card accessible style={styles.card}>
      {phase ? (
        <ListRow
          overline="Next"
          title={phase.name}
          trailing={
            <AppText variant="figureSmall" color="mutedText">
              {formatMinutesAndSeconds(phase.seconds)}
            </AppText>
          }
        />
      ) : (
        <ListRow
          overline="Last phase"
          title="Then you’re ready"
          trailing={<Icon name="flag" color="statusSuccess" />}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.sm } });
