import type { ReactElement } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CHECKLIST_ITEM_MAX_LENGTH } from '../../domain/checklist';
import { countCharacters } from '../../domain/fields';
import type { PlanFormValues } from '../../domain/planForm';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { FormField } from '../editor/FormField';
import { AppText } from '../ui/AppText';
import { ErrorMessage } from '../ui/ErrorMessage';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Touchable } from '../ui/Touchable';

// A counter above every short item would double the height of the list.
const COUNTER_MIN_LENGTH = 45;

type Props = {
  control: Control<PlanFormValues>;
  index: number;
  shouldAutoFocus: boolean;
  onRemove: () => void;
};

export function ChecklistEditorRow({
  control,
  index,
  shouldAutoFocus,
  onRemove,
}: Props): ReactElement {
  return (
    <FormField control={control} name={`checklist.${index}.text`}>
      {({ value, onChange, error }, focusHandlers) => {
        const itemName = value.trim() || `empty item ${index + 1}`;
        const characterCount = countCharacters(value);
        return (
          <View style={styles.item}>
            {characterCount >= COUNTER_MIN_LENGTH && (
              <AppText variant="caption" color="mutedText" style={styles.counter}>
                {`${characterCount}/${CHECKLIST_ITEM_MAX_LENGTH}`}
              </AppText>
            )}
            <View style={styles.row}>
              <Controller
                control={control}
                name={`checklist.${index}.done`}
                render={({ field }) => (
                  <Touchable
                    role="checkbox"
                    label={itemName}
                    aria-checked={field.value}
                    onPress={() => field.onChange(!field.value)}
                    style={commonStyles.centered}
                  >
                    <Icon
                      name={field.value ? 'checkmark-circle' : 'ellipse-outline'}
                      size={28}
                      color={field.value ? 'statusSuccess' : 'mutedText'}
                    />
                  </Touchable>
                )}
              />
              <Input
                label={`Item ${index + 1}`}
                placeholder="New item"
                value={value}
                onChangeText={onChange}
                hasError={error !== undefined}
                autoFocus={shouldAutoFocus}
                returnKeyType="done"
                style={styles.input}
                {...focusHandlers}
              />
              <IconButton
                label={`Remove ${itemName}`}
                icon="close"
                color="mutedText"
                variant="plain"
                onPress={onRemove}
              />
            </View>
            {error !== undefined && <ErrorMessage message={error} />}
          </View>
        );
      }}
    </FormField>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  counter: { textAlign: 'right' },
});
