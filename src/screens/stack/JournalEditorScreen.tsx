import type { ReactElement } from 'react';
import { EditorShell } from '../../components/editor/EditorShell';
import { JournalFields } from '../../components/journal/JournalFields';
import { ShareEntryButton } from '../../components/journal/ShareEntryButton';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { findEntryDraft } from '../../domain/editorDraft';
import {
  createJournalFormSchema,
  getNewEntryValues,
  getStoredEntryValues,
  toEntryContent,
} from '../../domain/journalForm';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useInitialState } from '../../hooks/useInitialState';
import type { StackScreenProps } from '../../navigation/routes';

export function JournalEditorScreen({
  navigation,
  route,
}: StackScreenProps<'JournalEditor'>): ReactElement {
  const { clock, createId } = useServices();
  const { saveJournalEntry, deleteJournalEntry } = useActions();

  const { recordId, storedEntry, initialValues } = useInitialState((state) => {
    const { entryId, draftId, planId } = route.params ?? {};
    const id = entryId ?? draftId ?? findEntryDraft(state.editorDrafts, planId)?.id ?? createId();
    const entry = state.journalEntries.find((record) => record.id === id);
    const plan = state.plans.find((record) => record.id === planId);
    return {
      recordId: id,
      storedEntry: entry,
      initialValues: entry
        ? getStoredEntryValues(entry)
        : getNewEntryValues(plan, state, clock.getNow()),
    };
  });
  const schema = createJournalFormSchema(storedEntry, clock.getNow);
  const editorForm = useEditorForm({ editor: 'journal', recordId, schema, initialValues });

  return (
    <EditorShell
      editorForm={editorForm}
      title={storedEntry ? 'Edit entry' : 'New entry'}
      headerAction={storedEntry && <ShareEntryButton form={editorForm.form} />}
      saveRecord={(values) => saveJournalEntry({ id: recordId, ...toEntryContent(values) })}
      navigateAfterSave={navigation.goBack}
      deletion={
        storedEntry && {
          renderConfirmation: (sheetProps) => (
            <ConfirmSheet
              title="Delete this entry?"
              message="Its rating and notes will be deleted. Your plans and badges are kept."
              confirmLabel="Delete entry"
              {...sheetProps}
            />
          ),
          deleteRecord: () => deleteJournalEntry(recordId),
          navigateAfterDelete: navigation.goBack,
        }
      }
    >
      <JournalFields form={editorForm.form} entryId={recordId} />
    </EditorShell>
  );
}
