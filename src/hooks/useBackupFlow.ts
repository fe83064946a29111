import { useState } from 'react';
import { useAppContext } from '../context/AppContext';
import { type BackupCollections, mergeCollections } from '../domain/mergeCollections';
import type { Backup } from '../storage/backupFormat';
import type { BackupFile } from '../store/backupActions';
import { useExclusiveTask } from './useExclusiveTask';

type Operation = 'save' | 'restore';

type Confirmation = { onConfirm: () => void } & (
  | { type: 'incompleteFile'; file: BackupFile }
  | { type: 'preview'; backup: Backup; countNewRecords: (name: keyof BackupCollections) => number }
);

type BackupFlow = {
  runningOperation: Operation | undefined;
  /** What the player has to confirm before the operation continues. */
  confirmation: Confirmation | undefined;
  closeConfirmation: () => void;
  startSave: () => void;
  startRestore: () => void;
};

/** The steps of saving and restoring a backup. One operation runs at a time. */
export function useBackupFlow(): BackupFlow {
  const { store, actions, services } = useAppContext();
  const { runTask } = useExclusiveTask();
  const [runningOperation, setRunningOperation] = useState<Operation>();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  function runOperation(operation: Operation, task: () => Promise<unknown>): void {
    void runTask(() => {
      setRunningOperation(operation);
      return task().finally(() => setRunningOperation(undefined));
    });
  }

  async function saveBackup(): Promise<void> {
    const file = await actions.createBackupFile();
    if (file.incompleteCollections.length === 0) return actions.shareBackupFile(file);
    const onConfirm = (): void => runOperation('save', () => actions.shareBackupFile(file));
    setConfirmation({ type: 'incompleteFile', file, onConfirm });
  }

  async function previewBackup(): Promise<void> {
    const backup = await actions.pickBackup();
    if (!backup) return;
    const stored = store.getState();
    const merged = mergeCollections(stored, backup.collections, services.clock.getNow());
    setConfirmation({
      type: 'preview',
      backup,
      countNewRecords: (name) => merged[name].length - stored[name].length,
      onConfirm: () => runOperation('restore', () => actions.restoreBackup(backup)),
    });
  }

  return {
    runningOperation,
    confirmation,
    closeConfirmation: () => setConfirmation(undefined),
    startSave: () => runOperation('save', saveBackup),
    startRestore: () => runOperation('restore', previewBackup),
  };
}
