import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { type ColorName, colors, getTint } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Touchable } from './Touchable';

const CARD_TINT_OPACITY = 0.1;

export function Card({ tint, style, ...props }: ViewProps & { tint?: ColorName }): ReactElement {
  const tintStyle = tint && { backgroundColor: getTint(tint, CARD_TINT_OPACITY) };
  return <View style={[styles.card, tintStyle, style]} {...props} />;
}

type TouchableCardProps = {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function TouchableCard({ style, ...props }: TouchableCardProps): ReactElement {
  return <Touchable style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.cardBackground },
});
