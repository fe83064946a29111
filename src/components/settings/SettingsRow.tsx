import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { SwitchTrack } from './SwitchTrack';

// Above this text size the title needs the icon tile's width on a small phone.
const MAX_FONT_SCALE_WITH_ICON = 1.5;

type Props = {
  title: string;
  subtitle: string;
  icon: IconName;
  color: ColorName;
  onPress: () => void;
  /** Makes the row a switch. */
  isChecked?: boolean;
  isBusy?: boolean;
};

function RowAccessory({ isChecked, isBusy }: Pick<Props, 'isChecked' | 'isBusy'>): ReactElement {
  if (isChecked !== undefined) return <SwitchTrack isChecked={isChecked} />;
  if (isBusy) return <ActivityIndicator aria-hidden color={colors.mutedText} />;
  return <Icon name="chevron-forward" size={20} color="mutedText" />;
}

export function SettingsRow(props: Props): ReactElement {
  const { title, subtitle, icon, color, onPress, isChecked, isBusy } = props;
  const hasIcon = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICON;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isChecked}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={hasIcon && <IconTile icon={icon} color={color} />}
        trailing={<RowAccessory isChecked={isChecked} isBusy={isBusy} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
