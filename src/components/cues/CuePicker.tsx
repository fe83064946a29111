import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CUE_MAX_LENGTH, PRESET_CUES } from '../../domain/cues';
import { countCharacters } from '../../domain/fields';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { BottomSheet, type CloseSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';

type Props = {
  /** The visible label, and the accessible name of the text input. */
  label: string;
  value: string;
  onChange: (cue: string) => void;
  /** Custom cues, listed before the presets. See `useRecentCues`. */
  recentCues?: readonly string[];
  error?: string;
};

/** A text input for a custom cue, with a sheet that lists the recent and preset cues. */
export function CuePicker({ label, value, onChange, recentCues = [], error }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function renderCues(title: string, cues: readonly string[], close: CloseSheet): ReactElement {
    return (
      <Field label={title}>
        <ChipGroup
          label={title}
          options={cues}
          value={value.trim()}
          getOptionLabel={(cue) => cue}
          isStretched
          onChange={(cue) => {
            onChange(cue);
            close();
          }}
        />
      </Field>
    );
  }

  return (
    <Field label={label} hint={`${countCharacters(value)}/${CUE_MAX_LENGTH}`} error={error}>
      <View style={styles.row}>
        <Input
          label={label}
          value={value}
          onChangeText={onChange}
          placeholder="Write your own"
          returnKeyType="done"
          hasError={error !== undefined}
          style={commonStyles.fill}
        />
        <Button
          label="Pick"
          accessibleName="Pick a cue"
          variant="secondary"
          size="small"
          onPress={openSheet}
        />
      </View>
      {isSheetOpen && (
        <BottomSheet title="Cues" onClose={() => setIsSheetOpen(false)}>
          {(close) => (
            <>
              {recentCues.length > 0 && renderCues('Your recent cues', recentCues, close)}
              {renderCues('Match cues', PRESET_CUES, close)}
            </>
          )}
        </BottomSheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm } });
