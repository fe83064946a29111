import { format } from 'date-fns/format';
import type { CollectionName } from '../domain/collections';
import { BACKUP_COLLECTION_NAMES, mergeCollections } from '../domain/mergeCollections';
import {
  type Backup,
  type BackupProblem,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../storage/backupFormat';
import { formatCollectionNames } from '../utils/formatCollections';
import { formatCount } from '../utils/formatText';
import type { ActionContext } from './persistence';

export type BackupFile = {
  name: string;
  text: string;
  incompleteCollections: readonly CollectionName[];
};

export type BackupActions = {
  /** Serialises what is stored. A collection that cannot be read marks the file as incomplete. */
  createBackupFile: () => Promise<BackupFile>;
  shareBackupFile: (file: BackupFile) => Promise<void>;
  /** Picks, reads and validates a file. Resolves to `undefined` on cancel or after an error toast. */
  pickBackup: () => Promise<Backup | undefined>;
  /** Merges `backup` into the stored records in one transaction. */
  restoreBackup: (backup: Backup) => Promise<boolean>;
};

type FileProblem = BackupProblem | { type: 'tooLarge' | 'unreadable' };

const FILE_PROBLEM_MESSAGES = {
  truncated: 'That file is cut short or damaged. Nothing was changed. Try another copy.',
  foreign: 'That file isn’t a Floodlit backup. Nothing was changed. Pick another file.',
  newerVersion: 'That backup is from a newer Floodlit. Nothing was changed. Update the app.',
  tooLarge: 'That file is over 20 MB, too big for a backup. Nothing was changed. Pick another.',
  unreadable: 'Couldn’t open that file. Nothing was changed. Pick a Floodlit backup.',
};

function getFileProblemMessage(problem: FileProblem): string {
  if (problem.type === 'invalidField') {
    return `That backup’s “${problem.fieldPath}” is missing or damaged. Nothing was changed. Try another copy.`;
  }
  if (problem.type !== 'invalidRecords') return FILE_PROBLEM_MESSAGES[problem.type];
  const records = formatCount(problem.recordCount, 'damaged record');
  const collection = formatCollectionNames([problem.collectionName]);
  return `That backup has ${records} in its ${collection}. Nothing was changed. Try another copy.`;
}

export function createBackupActions(context: ActionContext): BackupActions {
  const { store, services, repository, toastActions, save } = context;

  async function readPickedFile(): Promise<{ text?: string } | { problem: FileProblem }> {
    try {
      const file = await services.fileTransfer.pickFile();
      if (file && file.byteCount > MAX_BACKUP_BYTES) return { problem: { type: 'tooLarge' } };
      return { text: await file?.readText() };
    } catch {
      return { problem: { type: 'unreadable' } };
    }
  }

  function showFileProblem(problem: FileProblem): undefined {
    toastActions.showMessage('error', getFileProblemMessage(problem));
  }

  return {
    async createBackupFile() {
      const { recoveryCopies, ...snapshot } = await repository.readSnapshot();
      const { incompleteCollections } = snapshot;
      const now = services.clock.getNow();
      const suffix = incompleteCollections.length > 0 ? '-incomplete' : '';
      return {
        name: `floodlit-backup-${format(now, 'yyyy-MM-dd-HHmm')}${suffix}.json`,
        text: serializeBackup({ ...snapshot, createdAt: now.toISOString() }, recoveryCopies),
        incompleteCollections,
      };
    },

    async shareBackupFile({ name, text }) {
      try {
        await services.fileTransfer.shareJsonFile(name, text);
      } catch {
        toastActions.showMessage(
          'error',
          'Couldn’t save the backup. Nothing is lost. Free some space on your phone and try again.',
        );
      }
    },

    async pickBackup() {
      toastActions.dismissErrorToast();
      const file = await readPickedFile();
      if ('problem' in file) return showFileProblem(file.problem);
      if (file.text === undefined) return undefined;
      const result = parseBackup(file.text);
      return 'problem' in result ? showFileProblem(result.problem) : result.backup;
    },

    async restoreBackup(backup) {
      const isRestored = await save(BACKUP_COLLECTION_NAMES, (stored) =>
        mergeCollections(stored, backup.collections, services.clock.getNow()),
      );
      if (!isRestored) return false;
      store.setState(({ storageProblems }) => ({
        storageProblems: storageProblems.filter(
          ({ collectionName }) => !(collectionName in backup.collections),
        ),
      }));
      toastActions.showMessage('success', 'Backup restored');
      return true;
    },
  };
}
