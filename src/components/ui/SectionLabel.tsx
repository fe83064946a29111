import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

export function SectionLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="mutedText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: spacing.sm } });
