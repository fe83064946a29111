import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';

// Above this scale the placeholder is clipped on a 320-point screen.
const MAX_QUERY_SCALE = 1.4;

type Props = { label: string; value: string; onChange: (query: string) => void };

export function SearchInput({ label, value, onChange }: Props): ReactElement {
  return (
    <View>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_QUERY_SCALE}
        style={[styles.input, value !== '' && styles.inputWithQuery]}
      />
      <View style={[commonStyles.centered, styles.accessory, styles.icon]}>
        <Icon name="search" size={20} color="mutedText" />
      </View>
      {value !== '' && (
        <View style={[commonStyles.centered, styles.accessory, styles.clearButton]}>
          <IconButton
            label="Clear search"
            icon="close-circle"
            color="mutedText"
            variant="plain"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: sizes.touchTarget },
  inputWithQuery: { paddingRight: sizes.touchTarget },
  accessory: { position: 'absolute', top: 0, bottom: 0 },
  icon: { left: spacing.lg, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
