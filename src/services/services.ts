import type { ComponentType } from 'react';

export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type HapticPattern =
  'selection' | 'light' | 'medium' | 'heavy' | 'success' | 'warning' | 'error';

type PickedFile = { byteCount: number; readText: () => Promise<string> };

export type FileTransfer = {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, text: string) => Promise<void>;
  /** Resolves to `null` when the player cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking left in the app's cache. */
  deleteCachedFiles: () => Promise<void>;
};

/** The picker is open while it is mounted. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Called once, when the player confirms a value. */
  onConfirm: (value: Date) => void;
  /** Called when the picker closes, confirmed or not. */
  onClose: () => void;
};

/** Everything that the app needs from the device. An entry point or a test supplies it. */
export type Services = {
  storage: KeyValueStorage;
  clock: { getNow: () => Date; uses24HourClock: () => boolean };
  random: () => number;
  createId: () => string;
  playHaptic: (pattern: HapticPattern) => void;
  keepAwake: { activate: (tag: string) => void; deactivate: (tag: string) => void };
  fileTransfer: FileTransfer;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
