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
