import * as v from 'valibot';
import { idSchema, instantSchema } from './fields';

/** The unsaved form values of an editor. `id` is the id of the record being edited. */
export const editorDraftSchema = v.object({
  id: idSchema,
  editor: v.picklist(['plan', 'journal']),
  values: v.record(v.string(), v.unknown()),
  updatedAt: instantSchema,
});
export type EditorDraft = v.InferOutput<typeof editorDraftSchema>;

/**
 * Overlays the values of `draft` on `initialValues`. A value that only breaks a rule, such as
 * over-long text, is restored. One that is missing or of the wrong type keeps its initial value.
 */
export function restoreDraftValues<Values extends object>(
  formSchema: v.GenericSchema,
  initialValues: Values,
  draft: EditorDraft | undefined,
): Values {
  if (!draft) return initialValues;
  const { issues = [] } = v.safeParse(formSchema, draft.values);
  const malformedNames = issues
    .filter(({ kind }) => kind === 'schema')
    .map(({ path }) => path?.[0].key);
  const entries = Object.entries(draft.values).filter(([name]) => !malformedNames.includes(name));
  return { ...initialValues, ...Object.fromEntries(entries) };
}

/** The unsaved journal entry that links to `planId`. */
export function findEntryDraft(
  drafts: readonly EditorDraft[],
  planId: string | undefined,
): EditorDraft | undefined {
  return planId === undefined ? undefined : drafts.find(({ values }) => values.planId === planId);
}

/** The texts by which the player can recognise `draft`. */
export function getDraftTexts({ values }: EditorDraft): string[] {
  return [values.label, values.goal, values.note, values.wentWell, values.improve].filter(
    (value): value is string => typeof value === 'string' && value.trim() !== '',
  );
}
