import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  action?: ReactNode;
};

export function StackHeader({ title, isModal = false, action }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[commonStyles.row, styles.header]}>
      <IconButton
        label={isModal ? 'Close' : 'Back'}
        icon={isModal ? 'close' : 'chevron-back'}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="heading" isCentered style={commonStyles.fill}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  action: { minWidth: sizes.touchTarget },
});
