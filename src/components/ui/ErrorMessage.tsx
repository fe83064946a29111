import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function ErrorMessage({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" size={18} color="accentText" />
      <AppText variant="caption" color="accentText" style={commonStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
