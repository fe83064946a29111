import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { type ColorName, colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  children: ReactNode;
};

// The library's animated variant renders on the JavaScript thread in every frame, so it is not used.
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color,
  children,
}: Props): ReactElement {
  return (
    <View style={[commonStyles.centered, { width: size, height: size }]}>
      <CircularProgress
        size={size}
        width={strokeWidth}
        fill={fraction * 100}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors.controlBackground}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
