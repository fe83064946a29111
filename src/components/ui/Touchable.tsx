import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { getSettings } from '../../domain/settings';
import { useAppState } from '../../hooks/useAppStore';
import { sizes } from '../../theme/metrics';

type Props = Omit<PressableProps, 'style' | 'children'> & {
  /** The accessible name. */
  label: string;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every control: accessible name, target size, press feedback and tap sound. */
export function Touchable({ label, role = 'button', style, ...props }: Props): ReactElement {
  const isSoundOn = useAppState((state) => getSettings(state).sound);
  return (
    <Pressable
      role={role}
      aria-label={label}
      android_disableSound={!isSoundOn}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
