import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { type ColorName, colors } from '../../theme/colors';

const GLOW_SIZE = 420;

/** The light at the top right of a screen. */
export const Glow = memo(function Glow({ color }: { color: ColorName }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE}>
        <Defs>
          <RadialGradient id={gradientId} cx="88%" cy="0%" r="85%" fx="88%" fy="0%">
            <Stop offset={0} stopColor={colors[color]} stopOpacity={0.24} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={GLOW_SIZE} height={GLOW_SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
