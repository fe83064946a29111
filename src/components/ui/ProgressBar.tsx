import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
};

const BAR_HEIGHT = 6;

/** Decorative: text beside it states the value. */
export function ProgressBar({ fraction, color = 'accentText', style }: Props): ReactElement {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.controlBackground,
    overflow: 'hidden',
  },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
