import { type ReactElement, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { type JournalFormValues, toEntryContent } from '../../domain/journalForm';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { formatShareText } from '../../utils/formatJournalEntry';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

/** Previews the form's current values as text, then passes that text to the share sheet. */
export function ShareEntryButton({
  form,
}: {
  form: UseFormReturn<JournalFormValues>;
}): ReactElement {
  const { fileTransfer } = useServices();
  const { showMessage } = useActions();
  const plans = useAppState((state) => state.plans);
  const [previewText, setPreviewText] = useState<string>();

  function openPreview(): void {
    Keyboard.dismiss();
    void form.handleSubmit((values) => {
      const plan = plans.find(({ id }) => id === values.planId);
      setPreviewText(formatShareText(toEntryContent(values), plan));
    })();
  }

  function shareText(text: string): void {
    fileTransfer
      .shareText(text)
      .catch(() => showMessage('error', 'Couldn’t open sharing. Nothing was sent. Try again.'));
  }

  return (
    <>
      <IconButton label="Share entry" icon="share-outline" onPress={openPreview} />
      {previewText !== undefined && (
        <BottomSheet
          title="Share this entry"
          onClose={() => setPreviewText(undefined)}
          renderFooter={(close) => (
            <Button
              label="Share"
              icon="share-outline"
              onPress={() => close(() => shareText(previewText))}
            />
          )}
        >
          <AppText color="mutedText">Only this text is shared. You choose who gets it.</AppText>
          <Card>
            <AppText>{previewText}</AppText>
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
