import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';
import { SwitchTrack } from './SwitchTrack';

type Props = {
  title: string;
  subtitle?: string;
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
        leading={<IconTile icon={icon} color={color} />}
        trailing={<RowAccessory isChecked={isChecked} isBusy={isBusy} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
