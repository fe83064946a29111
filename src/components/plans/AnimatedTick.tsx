import { type ReactElement, useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { durations } from '../../theme/metrics';
import { Icon } from '../ui/Icon';

const TICK_SIZE = 24;

/** A ring that fills with a tick. With Reduce Motion on, the tick only fades. */
export function AnimatedTick({ isTicked }: { isTicked: boolean }): ReactElement {
  const toValue = isTicked ? 1 : 0;
  const progress = useAnimatedValue(toValue);
  const isMotionReduced = useReduceMotion();

  useEffect(() => {
    Animated.timing(progress, {
      toValue,
      duration: durations.medium,
      easing: Easing.out(Easing.back(2)),
      useNativeDriver: true,
    }).start();
  }, [progress, toValue]);

  const scale = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 1 : 0.4, 1],
  });
  return (
    <View>
      <View style={[styles.circle, styles.ring]} />
      <Animated.View
        style={[
          commonStyles.centered,
          styles.circle,
          styles.tick,
          { opacity: progress, transform: [{ scale }] },
        ]}
      >
        <Icon name="checkmark-sharp" size={17} color="screenBackground" />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: TICK_SIZE, height: TICK_SIZE, borderRadius: TICK_SIZE / 2 },
  ring: { borderWidth: 2, borderColor: colors.mutedText },
  tick: { position: 'absolute', backgroundColor: colors.statusSuccess },
});
