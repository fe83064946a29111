import { type ReactElement, useState } from 'react';
import { DELETE_CONFIRMATION_WORD, isDeleteConfirmed } from '../../domain/settings';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Input } from '../ui/Input';

const INPUT_LABEL = `Type ${DELETE_CONFIRMATION_WORD} to confirm`;

type Props = {
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
};

export function DeleteAllSheet({ onConfirm, onClose }: Props): ReactElement {
  const [typedText, setTypedText] = useState('');
  return (
    <BottomSheet
      title="Delete all data?"
      onClose={onClose}
      renderFooter={(close) => (
        <Button
          label="Delete everything"
          icon="trash"
          isDisabled={!isDeleteConfirmed(typedText)}
          onPress={() => close(onConfirm)}
        />
      )}
    >
      <AppText color="mutedText">
        Every record and badge goes. Only a backup can bring them back.
      </AppText>
      <Field label={INPUT_LABEL}>
        <Input
          label={INPUT_LABEL}
          placeholder={DELETE_CONFIRMATION_WORD}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Field>
    </BottomSheet>
  );
}
