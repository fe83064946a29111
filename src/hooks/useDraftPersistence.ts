import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useActions, useServices } from './useAppStore';
import type { EditorForm } from './useEditorForm';
import { useForegroundChange } from './useForegroundChange';

/**
 * Stores the form's values as a draft when the app leaves the foreground, and deletes the draft as
 * soon as the changes are saved, discarded or undone.
 */
export function useDraftPersistence<Values extends FieldValues>(
  { editor, recordId, isRestoredFromDraft, form }: EditorForm<Values>,
  hasUnsavedChanges: boolean,
): void {
  const { clock } = useServices();
  const { saveDraft, deleteDraft } = useActions();
  const hasDraftRef = useRef(isRestoredFromDraft);

  useForegroundChange((isForeground) => {
    if (isForeground || !hasUnsavedChanges) return;
    hasDraftRef.current = true;
    const updatedAt = clock.getNow().toISOString();
    void saveDraft({ id: recordId, editor, values: form.getValues(), updatedAt });
  });

  useEffect(() => {
    if (!hasUnsavedChanges && hasDraftRef.current) void deleteDraft(recordId);
  }, [hasUnsavedChanges, deleteDraft, recordId]);
}
