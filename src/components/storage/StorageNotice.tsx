import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppContext } from '../../context/AppContext';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { MAX_DISPLAY_TEXT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { summarizeProblems } from './problemMessages';
import { StorageProblemsSheet } from './StorageProblemsSheet';

/** A banner for what could not be loaded. It stays small, because it is pinned above the content. */
export function StorageNotice(): ReactElement | null {
  const { store } = useAppContext();
  const problems = useAppState((state) => state.storageProblems);
  const { hydrate, showMessage, dismissStorageProblems } = useActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (problems.length === 0) return null;

  async function retryReads(): Promise<void> {
    await hydrate();
    if (store.getState().storageProblems.some(({ type }) => type === 'unreadable')) {
      showMessage('error', 'Still can’t read it. Nothing is lost. Close and reopen Floodlit.');
    } else {
      showMessage('success', 'Your data has loaded');
    }
  }

  const summary = summarizeProblems(problems);
  return (
    <>
      <Touchable
        label={summary}
        accessibilityHint="Shows what happened and what to do"
        onPress={() => setIsSheetOpen(true)}
        style={[commonStyles.row, styles.banner]}
      >
        <Icon name="warning" size={20} color="statusWarning" />
        <AppText
          variant="captionBold"
          maxFontSizeMultiplier={MAX_DISPLAY_TEXT_SCALE}
          style={commonStyles.fill}
        >
          {summary}
        </AppText>
        <Icon name="chevron-forward" size={18} color="statusWarning" />
      </Touchable>
      {isSheetOpen && (
        <StorageProblemsSheet
          problems={problems}
          onRetry={retryReads}
          onDismiss={dismissStorageProblems}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: getTint('statusWarning', 0.3),
    backgroundColor: getTint('statusWarning'),
  },
});
