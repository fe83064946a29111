import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
  onClose: () => void;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: Props): ReactElement {
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      renderFooter={(close) => (
        <>
          <Button label={confirmLabel} onPress={() => close(onConfirm)} />
          <Button label={cancelLabel} variant="secondary" onPress={() => close()} />
        </>
      )}
    >
      <AppText color="mutedText">{message}</AppText>
    </BottomSheet>
  );
}
