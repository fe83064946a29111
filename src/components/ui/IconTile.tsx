import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon, color }: { icon: IconName; color: ColorName }): ReactElement {
  return (
    <View style={[commonStyles.centered, styles.tile, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.input },
});
