import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';
import { type EditorDraft, restoreDraftValues } from '../domain/editorDraft';
import { useInitialState } from './useInitialState';

type EditorFormOptions<Values extends FieldValues> = {
  editor: EditorDraft['editor'];
  recordId: string;
  schema: v.GenericSchema<Values>;
  initialValues: Partial<Values>;
  /** Applies to a restored draft what was stored after it. */
  reconcileDraft?: (values: Partial<Values>) => Partial<Values>;
};

export type EditorForm<Values extends FieldValues> = {
  editor: EditorDraft['editor'];
  recordId: string;
  isRestoredFromDraft: boolean;
  form: UseFormReturn<Values>;
};

/** A form that starts from the stored draft of `recordId`, or from `initialValues` without one. */
export function useEditorForm<Values extends FieldValues>(
  options: EditorFormOptions<Values>,
): EditorForm<Values> {
  const { editor, recordId, schema, initialValues, reconcileDraft } = options;
  const { defaultValues, isRestoredFromDraft } = useInitialState(({ editorDrafts }) => {
    const draft = editorDrafts.find(({ id }) => id === recordId);
    const values = restoreDraftValues(schema, initialValues, draft);
    return {
      defaultValues: (reconcileDraft?.(values) ?? values) as DefaultValues<Values>,
      isRestoredFromDraft: draft !== undefined,
    };
  });
  const form = useForm<Values>({
    defaultValues,
    resolver: valibotResolver(schema),
    mode: 'onChange',
    // Without this, the resolver skips a rule across fields while any single field is invalid.
    criteriaMode: 'all',
  });

  // A restored value shows its error at once. A field that is still empty waits for Save.
  const { trigger } = form;
  useEffect(() => {
    if (!isRestoredFromDraft) return;
    const filledEntries = Object.entries(defaultValues).filter(([, value]) => value);
    void trigger(filledEntries.map(([name]) => name as FieldPath<Values>));
  }, [isRestoredFromDraft, defaultValues, trigger]);

  return { editor, recordId, isRestoredFromDraft, form };
}
