import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { ErrorMessage } from './ErrorMessage';

type Props = { label: string; hint?: string; error?: string; children: ReactNode };

/** A form control with its label and hint above it and its error below it. */
export function Field({ label, hint, error, children }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <View style={commonStyles.spaceBetween}>
        <AppText variant="label" color="mutedText">
          {label}
        </AppText>
        {hint !== undefined && (
          <AppText variant="caption" color="mutedText">
            {hint}
          </AppText>
        )}
      </View>
      {children}
      {error !== undefined && <ErrorMessage message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
