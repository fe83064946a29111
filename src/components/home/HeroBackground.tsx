import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

const CENTRE_SPOT = { cx: '86%', cy: 92 };

/** A red gradient with the halfway line and the centre circle. */
export const HeroBackground = memo(function HeroBackground(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0.1} stopColor={colors.accentFill} />
            <Stop offset={1} stopColor={colors.accentFillDark} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <G opacity={0.13} stroke={colors.onAccentFill} strokeWidth={2} fill="none">
          <Line x1={CENTRE_SPOT.cx} x2={CENTRE_SPOT.cx} y1={0} y2="100%" />
          <Circle {...CENTRE_SPOT} r={64} />
          <Circle {...CENTRE_SPOT} r={3} fill={colors.onAccentFill} />
        </G>
      </Svg>
    </View>
  );
});
