import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { DeleteAllSheet } from '../../components/settings/DeleteAllSheet';
import { RestoreSheet } from '../../components/settings/RestoreSheet';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { getSettings } from '../../domain/settings';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useBackupFlow } from '../../hooks/useBackupFlow';
import { useHaptics } from '../../hooks/useHaptics';
import type { StackScreenProps } from '../../navigation/routes';
import { formatCollectionNames } from '../../utils/formatCollections';

const SOUND_SUBTITLE = Platform.OS === 'ios' ? 'iOS has no tap sound' : 'Tap sound on buttons';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const settings = useAppState(getSettings);
  const { toggleSetting, deleteAllData } = useActions();
  const playHaptic = useHaptics();
  const { runningOperation, confirmation, closeConfirmation, startSave, startRestore } =
    useBackupFlow();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  async function toggleHaptics(): Promise<void> {
    if (await toggleSetting('haptics')) playHaptic('medium');
  }

  async function deleteAndReturnHome(): Promise<void> {
    // A reset also drops the search text and period that the tabs hold.
    if (await deleteAllData()) navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Screen glowColor="accentFill" header={<StackHeader title="Settings" />}>
      <SettingsGroup title="Feedback">
        <SettingsRow
          title="Haptics"
          subtitle="Feel phases, breaths and shots"
          icon="pulse"
          color="statusWarning"
          isChecked={settings.haptics}
          onPress={toggleHaptics}
        />
        <SettingsRow
          title="Sound"
          subtitle={SOUND_SUBTITLE}
          icon="volume-medium"
          color="statusWarning"
          isChecked={settings.sound}
          onPress={() => toggleSetting('sound')}
        />
      </SettingsGroup>

      <SettingsGroup
        title="Your data"
        note="Floodlit has no account. Keep a backup file somewhere off this phone."
      >
        <SettingsRow
          title="Save a backup"
          icon="share-outline"
          color="statusSuccess"
          isBusy={runningOperation === 'save'}
          onPress={startSave}
        />
        <SettingsRow
          title="Restore"
          icon="download-outline"
          color="statusSuccess"
          isBusy={runningOperation === 'restore'}
          onPress={startRestore}
        />
      </SettingsGroup>

      <SettingsGroup title="Help">
        <SettingsRow
          title="How Floodlit works"
          icon="football"
          color="focusAccent"
          onPress={() => navigation.navigate('HowItWorks')}
        />
        <SettingsRow
          title="How scores are worked out"
          icon="stats-chart"
          color="focusAccent"
          onPress={() => navigation.navigate('ScoreGuide')}
        />
        <SettingsRow
          title="About"
          icon="information-circle"
          color="focusAccent"
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>

      <SettingsGroup title="Start again">
        <SettingsRow
          title="Delete all data"
          icon="trash"
          color="accentText"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      </SettingsGroup>

      {confirmation?.type === 'incompleteFile' && (
        <ConfirmSheet
          title="This backup is incomplete"
          message={`Floodlit couldn’t read your ${formatCollectionNames(confirmation.file.incompleteCollections)}, so this file can’t restore them. Keep your earlier backups.`}
          confirmLabel="Save it anyway"
          onConfirm={confirmation.onConfirm}
          onClose={closeConfirmation}
        />
      )}
      {confirmation?.type === 'preview' && (
        <RestoreSheet
          backup={confirmation.backup}
          countNewRecords={confirmation.countNewRecords}
          onConfirm={confirmation.onConfirm}
          onClose={closeConfirmation}
        />
      )}
      {isDeleteSheetOpen && (
        <DeleteAllSheet
          onConfirm={deleteAndReturnHome}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
