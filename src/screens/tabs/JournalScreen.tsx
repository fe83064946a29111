import { type ReactElement, useCallback, useMemo } from 'react';
import { NotebookArtwork } from '../../components/journal/JournalArtwork';
import { JournalList } from '../../components/journal/JournalList';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { getJournalListItems } from '../../domain/journalList';
import { useAppState } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatCount } from '../../utils/formatText';

export function JournalScreen(): ReactElement {
  const navigation = useRootNavigation();
  const journalEntries = useAppState((state) => state.journalEntries);
  const plans = useAppState((state) => state.plans);
  const items = useMemo(() => getJournalListItems(journalEntries, plans), [journalEntries, plans]);
  const isEmpty = items.length === 0;

  const addEntry = (): void => navigation.navigate('JournalEditor');
  const openEntry = useCallback(
    (entryId: string) => navigation.navigate('JournalEditor', { entryId }),
    [navigation],
  );

  return (
    <TabScreen
      overline={isEmpty ? 'After the whistle' : formatCount(items.length, 'reflection')}
      title="Journal"
      action={<IconButton label="New entry" icon="add" onPress={addEntry} />}
      isScrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          artwork={<NotebookArtwork />}
          title="No reflections yet"
          message="Rate your match. Note one thing to keep and one to work on."
          actionLabel="Add entry"
          actionIcon="add"
          onAction={addEntry}
        />
      ) : (
        <JournalList items={items} onOpenEntry={openEntry} />
      )}
    </TabScreen>
  );
}
