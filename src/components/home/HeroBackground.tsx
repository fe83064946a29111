import { memo, type ReactElement, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../theme/colors';

/** A red gradient with the halfway line and the centre circle. */
export const HeroBackground = memo(function HeroBackground(): ReactElement {
  const gradientId = useId();
  // Measured, because react-native-svg on Android keeps percentage geometry after a resize.
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const centreSpot = { cx: width * 0.86, cy: 92 };
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      // Rounded up, because react-native-svg truncates a fractional size.
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) })
      }
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0.1} stopColor={colors.accentFill} />
            <Stop offset={1} stopColor={colors.accentFillDark} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <G opacity={0.13} stroke={colors.onAccentFill} strokeWidth={2} fill="none">
          <Line x1={centreSpot.cx} x2={centreSpot.cx} y1={0} y2={height} />
          <Circle {...centreSpot} r={64} />
          <Circle {...centreSpot} r={3} fill={colors.onAccentFill} />
        </G>
      </Svg>
    </View>
  );
});
