import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { colors } from '../theme/colors';
import { commonStyles } from '../theme/commonStyles';
import { spacing } from '../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../theme/typography';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Prepare: 'shirt',
  Journal: 'book',
  Progress: 'stats-chart',
  Badges: 'ribbon',
} as const;

// iOS has no accessibility trait for the role `tab`, so VoiceOver would announce none.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

type TabButtonProps = Pick<BottomTabBarProps, 'navigation'> & { name: string; isSelected: boolean };

/** Built on `Touchable`, so that the tabs follow the sound setting. */
const TabButton = memo(function TabButton({
  name,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const icon = TAB_ICONS[name as keyof TabParamList];
  const color = isSelected ? 'accentText' : 'mutedText';
  return (
    <Touchable
      role={TAB_ROLE}
      label={name}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={[commonStyles.centered, styles.tab]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText
        variant="captionBold"
        color={color}
        maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
        style={styles.label}
      >
        {name}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  tab: { flex: 1, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  label: { fontSize: 11 },
});
