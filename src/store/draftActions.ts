import type { EditorDraft } from '../domain/editorDraft';
import { removeRecords, upsertRecord } from '../domain/records';
import type { ActionContext } from './persistence';

export type DraftActions = {
  saveDraft: (draft: EditorDraft) => Promise<boolean>;
  deleteDraft: (draftId: string) => Promise<boolean>;
};

export function createDraftActions({ saveSilently }: ActionContext): DraftActions {
  return {
    saveDraft: (draft) =>
      saveSilently(['editorDrafts'], ({ editorDrafts }) => ({
        editorDrafts: upsertRecord(editorDrafts, draft),
      })),

    deleteDraft: (draftId) =>
      saveSilently(['editorDrafts'], ({ editorDrafts }) => ({
        editorDrafts: removeRecords(editorDrafts, ({ id }) => id === draftId),
      })),
  };
}
