import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { type PenaltyAttempt, ZONE_LABELS } from '../../domain/penalty';
import type { ShotState } from '../../hooks/usePenaltyShot';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { BreathOrb } from '../focus/BreathOrb';
import { AppText } from '../ui/AppText';
import { Entrance } from '../ui/Entrance';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { OUTCOME_APPEARANCES } from './penaltyText';
import { PreShotBreath } from './PreShotBreath';
import {
  getBallDestination,
  getBoxStyle,
  getZoneCentre,
  GOAL,
  PENALTY_SPOT,
  SCENE,
  ZONE,
} from './sceneGeometry';
import { RestingFigures, ShotAnimation } from './ShotAnimation';
import { Stadium } from './Stadium';

const IMPACT = { width: 44, height: 44 };
const GRASS = { width: SCENE.width, height: 44 };
const GRID_PATH = [1, 2]
  .map(
    (index) =>
      `M${GOAL.x + index * ZONE.width} ${GOAL.y}v${GOAL.height}M${GOAL.x} ${GOAL.y + index * ZONE.height}h${GOAL.width}`,
  )
  .join('');

function AimOverlay({ zone }: { zone: number }): ReactElement {
  const { x, y } = getZoneCentre(zone);
  const width = ZONE.width - 5;
  const height = ZONE.height - 5;
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={`0 0 ${SCENE.width} ${SCENE.height}`}
    >
      <G fill="none" stroke={colors.text} strokeLinecap="round">
        <Path d={GRID_PATH} strokeOpacity={0.35} strokeWidth={0.8} strokeDasharray="3 4" />
        <Rect
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={6}
          fill={colors.accentFill}
          fillOpacity={0.4}
          stroke={colors.accentText}
          strokeWidth={1.5}
        />
        <Path
          d={`M${PENALTY_SPOT.x} ${PENALTY_SPOT.y - 17}Q${(x + PENALTY_SPOT.x * 3) / 4} ${(y + PENALTY_SPOT.y) / 2} ${x} ${y}`}
          strokeOpacity={0.7}
          strokeWidth={1.8}
          strokeDasharray="0.1 6"
        />
        <Circle cx={x} cy={y} r={8} strokeWidth={1.6} />
        <Circle cx={x} cy={y} r={1.4} fill={colors.text} />
      </G>
    </Svg>
  );
}

function OutcomeOverlay({ attempt }: { attempt: PenaltyAttempt }): ReactElement {
  const { label, icon, color } = OUTCOME_APPEARANCES[attempt.outcome];
  return (
    <>
      <Entrance motion="pop" style={getBoxStyle(getBallDestination(attempt), IMPACT)}>
        <BreathOrb color={color} />
      </Entrance>
      <Entrance motion="pop" style={[commonStyles.centered, getBoxStyle(PENALTY_SPOT, GRASS)]}>
        <View style={[styles.banner, { backgroundColor: colors[color] }]}>
          <Icon name={icon} color="screenBackground" />
          <AppText variant="title" color="screenBackground" allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      </Entrance>
    </>
  );
}

type Props = { zone: number; onZoneChange: (zone: number) => void; shot: ShotState };

export function GoalScene({ zone, onZoneChange, shot }: Props): ReactElement {
  const [scale, setScale] = useState(1);
  const isResult = shot.phase === 'result';
  return (
    <View onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / SCENE.width)}>
      <Stadium frameColor={isResult ? OUTCOME_APPEARANCES[shot.attempt.outcome].color : 'text'} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {isResult && <OutcomeOverlay attempt={shot.attempt} />}
        {'attempt' in shot ? (
          <ShotAnimation attempt={shot.attempt} scale={scale} />
        ) : (
          <>
            <RestingFigures />
            <AimOverlay zone={zone} />
          </>
        )}
        {shot.phase === 'breath' && <PreShotBreath />}
      </View>
      <View role="radiogroup" aria-label="Shot zone" style={StyleSheet.absoluteFill}>
        {ZONE_LABELS.map((label, option) => (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={option === zone}
            disabled={shot.phase === 'flight'}
            onPress={() => onZoneChange(option)}
            style={getBoxStyle(getZoneCentre(option), ZONE)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: spacing.sm,
  },
});
