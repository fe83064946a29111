import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, getTint } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';

export function Tag({ text, color }: { text: string; color: ColorName }): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: getTint(color) }]}>
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.chip,
  },
});
