import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedValue } from '../../hooks/useAnimatedValue';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { durations, radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * Animates the sheet out, then calls `onClose` and `afterClose`. Navigate or open a share sheet in
 * `afterClose`: iOS cannot present one modal while it dismisses another.
 */
export type CloseSheet = (afterClose?: () => void) => void;

type Props = {
  title: string;
  /** The sheet is open while it is mounted. `onClose` has to unmount it. */
  onClose: () => void;
  renderFooter?: (close: CloseSheet) => ReactNode;
  children: ReactNode | ((close: CloseSheet) => ReactNode);
};

const SLIDE_DISTANCE = 240;

export function BottomSheet({ title, onClose, renderFooter, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const progress = useAnimatedValue(0);
  const [closeRequest, setCloseRequest] = useState<{ afterClose?: () => void }>();
  const [isHidden, setIsHidden] = useState(false);

  // The first request wins, so a double tap acts once.
  const close: CloseSheet = (afterClose) => setCloseRequest((request) => request ?? { afterClose });

  useEffect(() => {
    Animated.timing(progress, {
      toValue: closeRequest ? 0 : 1,
      duration: closeRequest ? durations.short : durations.medium,
      useNativeDriver: true,
    }).start(() => setIsHidden(closeRequest !== undefined));
  }, [progress, closeRequest]);

  function notifyClosed(): void {
    onClose();
    closeRequest?.afterClose?.();
  }

  // iOS dismisses a modal asynchronously and then calls `onDismiss`, which Android does not have.
  const isIos = Platform.OS === 'ios';
  const handleHidden = useEffectEvent(notifyClosed);
  useEffect(() => {
    if (isHidden && !isIos) handleHidden();
  }, [isHidden, isIos]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : SLIDE_DISTANCE, 0],
  });

  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => close()}
      onDismiss={isIos ? notifyClosed : undefined}
    >
      <Animated.View style={[styles.backdrop, { opacity: progress }]}>
        <KeyboardAvoidingView behavior="padding" style={commonStyles.fill}>
          <View
            aria-hidden
            style={{ flexGrow: 1, minHeight: insets.top + spacing.lg }}
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => close()}
          />
          <Animated.View
            onAccessibilityEscape={() => close()}
            style={[
              styles.sheet,
              { paddingBottom: insets.bottom + spacing.md, transform: [{ translateY }] },
            ]}
          >
            <View style={[commonStyles.row, styles.header]}>
              <AppText role="heading" variant="heading" style={commonStyles.fill}>
                {title}
              </AppText>
              <IconButton label="Close sheet" icon="close" onPress={() => close()} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={commonStyles.screenContent}
            >
              {typeof children === 'function' ? children(close) : children}
            </ScrollView>
            {renderFooter && <View style={styles.footer}>{renderFooter(close)}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: getTint('shadow', 0.7) },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.screenBackground,
  },
  header: {
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
});
