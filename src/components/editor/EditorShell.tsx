import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDraftPersistence } from '../../hooks/useDraftPersistence';
import { useEditorExit } from '../../hooks/useEditorExit';
import type { EditorForm } from '../../hooks/useEditorForm';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useHaptics } from '../../hooks/useHaptics';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { FormScrollView } from './FormScrollView';

const LABELS = {
  plan: { save: 'Save plan', saved: 'Plan saved', deleted: 'Plan deleted' },
  journal: { save: 'Save entry', saved: 'Entry saved', deleted: 'Entry deleted' },
};

type Props<Values extends FieldValues> = {
  editorForm: EditorForm<Values>;
  title: string;
  headerAction?: ReactNode;
  /** Resolves to whether the record was stored. */
  saveRecord: (values: Values) => Promise<boolean>;
  navigateAfterSave: () => void;
  /** Absent for a record that is not stored yet. */
  deletion?: {
    renderConfirmation: (sheetProps: { onConfirm: () => void; onClose: () => void }) => ReactNode;
    deleteRecord: () => Promise<boolean>;
    navigateAfterDelete: () => void;
  };
  children: ReactNode;
};

/** The frame of an editor: header, scrolling fields, pinned Save, Delete, discard guard and drafts. */
export function EditorShell<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { editorForm, title, headerAction, saveRecord, navigateAfterSave, deletion, children } =
    props;
  const { editor, form, isRestoredFromDraft } = editorForm;
  const labels = LABELS[editor];
  const { isDirty } = useFormState({ control: form.control });
  const exit = useEditorExit(isDirty || isRestoredFromDraft);
  useDraftPersistence(editorForm, exit.hasUnsavedChanges);
  const { runTask } = useExclusiveTask();
  const playHaptic = useHaptics();
  const showSuccess = useSuccessFeedback();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function exitIfStored(
    write: Promise<boolean>,
    message: string,
    navigate: () => void,
  ): Promise<void> {
    if (!(await write)) return;
    showSuccess(message);
    exit.exitEditor(navigate);
  }

  function submitForm(): void {
    if (exit.isExiting) return;
    Keyboard.dismiss();
    void runTask(
      form.handleSubmit(
        (values) => exitIfStored(saveRecord(values), labels.saved, navigateAfterSave),
        () => playHaptic('warning'),
      ),
    );
  }

  function confirmDelete(): void {
    if (!deletion) return;
    const { deleteRecord, navigateAfterDelete } = deletion;
    void runTask(() => exitIfStored(deleteRecord(), labels.deleted, navigateAfterDelete));
  }

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader isModal title={title} action={headerAction} />}
      footer={<Button label={labels.save} onPress={submitForm} />}
    >
      <FormScrollView>
        {isRestoredFromDraft && (
          <Card tint="focusAccent">
            <ListRow
              leading={<Icon name="refresh" color="focusAccent" />}
              title="Your changes are back"
              subtitle="Save to keep them."
            />
          </Card>
        )}
        {children}
        {deletion && (
          <Button
            label="Delete"
            variant="destructive"
            icon="trash-outline"
            onPress={() => {
              Keyboard.dismiss();
              setIsConfirmingDelete(true);
            }}
          />
        )}
      </FormScrollView>
      {isConfirmingDelete &&
        deletion?.renderConfirmation({
          onConfirm: confirmDelete,
          onClose: () => setIsConfirmingDelete(false),
        })}
      {exit.isDiscardPending && (
        <ConfirmSheet
          title="Discard changes?"
          message="What you changed here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={exit.confirmDiscard}
          onClose={exit.cancelDiscard}
        />
      )}
    </Screen>
  );
}
