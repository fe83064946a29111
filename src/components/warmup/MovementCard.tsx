import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WarmupPhase } from '../../domain/warmupRoutines';
import { LEAD_IN_SECONDS } from '../../domain/warmupTimer';
import { SECOND_MS } from '../../hooks/useNow';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ConeDiagram } from './ConeDiagram';
import { FIGURE_ANIMATIONS } from './figurePoses';
import { FigureScene } from './FigureScene';
import { SCENE_SIZE } from './scene';

type Props = { phase: WarmupPhase; isPlaying: boolean };

/** The phase's instruction beside a demonstration of it. */
export function MovementCard({
  phase: { movement, instruction, seconds },
  isPlaying,
}: Props): ReactElement {
  const playMs = isPlaying ? (LEAD_IN_SECONDS + seconds) * SECOND_MS : 0;
  return (
    <Card style={[commonStyles.row, styles.card]}>
      <View aria-hidden testID="movement-scene" style={styles.scene}>
        {movement === 'cut' ? (
          <ConeDiagram playMs={playMs} />
        ) : (
          <FigureScene animation={FIGURE_ANIMATIONS[movement]} playMs={playMs} />
        )}
      </View>
      <AppText variant="large" style={commonStyles.fill}>
        {instruction}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, paddingRight: spacing.md },
  scene: {
    width: SCENE_SIZE,
    height: SCENE_SIZE,
    borderRadius: radii.card - spacing.xs,
    backgroundColor: colors.screenBackground,
    overflow: 'hidden',
  },
});
