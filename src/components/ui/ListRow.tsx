import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

type Props = {
  title: string;
  /** An uppercase label above the title. */
  overline?: string;
  overlineColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  /** Sits beside the text, and wraps below it when the two do not fit on one line. */
  action?: ReactNode;
  trailing?: ReactNode;
};

/** The content of a list card or settings row: tile, text and an inline action. */
export function ListRow({
  title,
  overline,
  overlineColor = 'mutedText',
  subtitle,
  leading,
  action,
  trailing,
}: Props): ReactElement {
  return (
    <View style={commonStyles.row}>
      {leading}
      <View style={[commonStyles.spaceBetween, styles.content]}>
        <View style={styles.text}>
          {overline !== undefined && (
            <AppText variant="label" color={overlineColor}>
              {overline}
            </AppText>
          )}
          <AppText variant="bodyBold">{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="mutedText">
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, rowGap: spacing.sm },
  text: { flexShrink: 1, gap: 2 },
});
