import { type ReactElement, useEffect } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { PRE_SHOT_BREATH_MS } from '../../domain/penalty';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { BreathOrb } from '../focus/BreathOrb';
import { AppText } from '../ui/AppText';

const EXHALED_LEVEL = 0.55;

/** Dims the scene and shrinks a circle for the length of one breath out. */
export function PreShotBreath(): ReactElement {
  const isMotionReduced = useReduceMotion();
  const level = useAnimatedValue(1);

  useEffect(() => {
    Animated.timing(level, {
      toValue: EXHALED_LEVEL,
      duration: PRE_SHOT_BREATH_MS,
      useNativeDriver: true,
    }).start();
  }, [level]);

  return (
    <View style={[StyleSheet.absoluteFill, commonStyles.centered, styles.overlay]}>
      <Animated.View
        style={[
          styles.orb,
          isMotionReduced ? { opacity: level } : { transform: [{ scale: level }] },
        ]}
      >
        <BreathOrb color="focusAccent" />
      </Animated.View>
      <AppText variant="heading" allowFontScaling={false}>
        Exhale
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { backgroundColor: getTint('screenBackground', 0.82) },
  orb: { position: 'absolute', height: '92%', aspectRatio: 1 },
});
