import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from './AppText';
import { Screen, type ScreenProps } from './Screen';

type Props = Pick<ScreenProps, 'isScrollable' | 'children'> & {
  overline: string;
  title: string;
  action?: ReactNode;
};

export function TabScreen({ overline, title, action, ...screenProps }: Props): ReactElement {
  const header = (
    <View style={styles.header}>
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <AppText variant="label" color="mutedText" maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}>
            {overline}
          </AppText>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
        </View>
        {action}
      </View>
      <StorageNotice />
    </View>
  );
  return <Screen hasTabBar glowColor="accentFill" header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
