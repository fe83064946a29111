import { type ReactElement, useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors } from '../../theme/colors';
import { durations } from '../../theme/metrics';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A non-interactive switch. Its row is the control, because `Switch` ignores the sound setting. */
export function SwitchTrack({ isChecked }: { isChecked: boolean }): ReactElement {
  const thumbOffset = isChecked ? THUMB_TRAVEL : 0;
  const translateX = useAnimatedValue(thumbOffset);
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: isMotionReduced ? 0 : durations.short,
      useNativeDriver: true,
    }).start();
  }, [translateX, thumbOffset, isMotionReduced]);

  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View
        style={[styles.thumb, isChecked && styles.checkedThumb, { transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.divider,
  },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.mutedText,
  },
  checkedThumb: { backgroundColor: colors.onAccentFill },
});
