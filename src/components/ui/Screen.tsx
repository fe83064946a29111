import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { type ColorName, colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { ToastHost } from '../toast/ToastHost';
import { Glow } from './Glow';

export type ScreenProps = {
  header?: ReactNode;
  /** Pinned above the keyboard and the bottom inset. Toasts appear above it. */
  footer?: ReactNode;
  glowColor?: ColorName;
  /** With `false`, `children` fill the screen unpadded: pass a list or a fixed layout. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  glowColor,
  isScrollable = true,
  hasTabBar = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // With nothing pinned below it, the content scrolls under the home indicator.
  const contentInset = isScrollable && !footer ? bottomInset : 0;
  const paddingBottom = bottomInset - contentInset;
  // A tab's primary button is in its content, where a toast on a short phone would cover it.
  const isToastAtTop = useIsShortWindow() && hasTabBar;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {glowColor && <Glow color={glowColor} />}
      {/* Edge to edge, Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
        {header}
        <View style={commonStyles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                commonStyles.screenContent,
                { paddingBottom: spacing.xl + contentInset },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!isToastAtTop && <ToastHost position={{ bottom: contentInset + spacing.sm }} />}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
        {isToastAtTop && <ToastHost position={{ top: spacing.sm }} />}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.screenBackground },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
});
