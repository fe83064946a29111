import { type ReactElement, useEffect, useRef } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useHaptics } from '../../hooks/useHaptics';
import { colors } from '../../theme/colors';

const FLASH_OPACITY = 0.6;
/** Longer than a transition, so that a player who is looking elsewhere notices it. */
const FLASH_DURATION_MS = 900;

/** Flashes the screen and plays one haptic each time `phaseKey` changes. */
export function PhaseChangeSignal({ phaseKey }: { phaseKey: string }): ReactElement {
  const opacity = useAnimatedValue(0);
  const playHaptic = useHaptics();
  const previousPhaseKey = useRef(phaseKey);

  useEffect(() => {
    if (phaseKey === previousPhaseKey.current) return;
    previousPhaseKey.current = phaseKey;
    playHaptic('heavy');
    opacity.setValue(FLASH_OPACITY);
    Animated.timing(opacity, {
      toValue: 0,
      duration: FLASH_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [phaseKey, opacity, playHaptic]);

  return (
    <Animated.View
      aria-hidden
      testID="phase-flash"
      style={[StyleSheet.absoluteFill, styles.flash, { opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  flash: { backgroundColor: colors.accentFill, pointerEvents: 'none' },
});
