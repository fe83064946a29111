import * as v from 'valibot';

export const settingsSchema = v.object({ haptics: v.boolean(), sound: v.boolean() });
export type Settings = v.InferOutput<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = { haptics: true, sound: true };

export function getSettings({ settings }: { settings: readonly Settings[] }): Settings {
  return settings[0] ?? DEFAULT_SETTINGS;
}

export const DELETE_CONFIRMATION_WORD = 'DELETE';

/** Ignores letter case, and the space that a keyboard adds after a suggested word. */
export function isDeleteConfirmed(typedText: string): boolean {
  return typedText.trim().toUpperCase() === DELETE_CONFIRMATION_WORD;
}
