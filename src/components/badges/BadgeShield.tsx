import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BadgeId } from '../../domain/badges';
import { type ColorName, colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { Icon, type IconName } from '../ui/Icon';

export const BADGE_EMBLEMS: Record<BadgeId, { icon: IconName; color: ColorName }> = {
  firstWhistle: { icon: 'flag', color: 'accentText' },
  warmedUp: { icon: 'flame', color: 'statusWarning' },
  routineMachine: { icon: 'repeat', color: 'statusWarning' },
  reflector: { icon: 'book', color: 'accentText' },
  lockedIn: { icon: 'locate', color: 'focusAccent' },
  spotKick: { icon: 'football', color: 'statusSuccess' },
  iceCold: { icon: 'snow', color: 'focusAccent' },
};

const OUTER_PATH = 'M32 2 L59 11 V32 C59 47 47 57 32 62 C17 57 5 47 5 32 V11 Z';
const INNER_PATH = 'M32 9 L53 16 V32 C53 43 44 51 32 55.5 C20 51 11 43 11 32 V16 Z';
const HIGHLIGHT_PATH = 'M32 2 V62 C17 57 5 47 5 32 V11 Z';

type Props = { badgeId: BadgeId; size: number; isLocked?: boolean };

export function BadgeShield({ badgeId, size, isLocked = false }: Props): ReactElement {
  const emblem = BADGE_EMBLEMS[badgeId];
  const color = isLocked ? 'mutedText' : emblem.color;
  return (
    <View
      aria-hidden
      style={[commonStyles.centered, { width: size, height: size }, isLocked && styles.locked]}
    >
      <Svg width={size} height={size} viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
        <Path d={OUTER_PATH} fill={colors.cardBackground} />
        <Path
          d={OUTER_PATH}
          fill={colors[color]}
          fillOpacity={0.18}
          stroke={colors[color]}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {!isLocked && <Path d={HIGHLIGHT_PATH} fill={colors[color]} fillOpacity={0.14} />}
        <Path d={INNER_PATH} fill="none" stroke={colors[color]} strokeOpacity={0.4} />
      </Svg>
      <Icon name={emblem.icon} size={size * 0.38} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ locked: { opacity: 0.45 } });
