import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import {
  getSearchableText,
  insertMonthHeadings,
  type JournalListItem,
} from '../../domain/journalList';
import { createTextSearch } from '../../domain/textSearch';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { EmptyState } from '../ui/EmptyState';
import { SectionLabel } from '../ui/SectionLabel';
import { NoResultsArtwork } from './JournalArtwork';
import { JournalEntryCard } from './JournalEntryCard';
import { SearchInput } from './SearchInput';

const INITIAL_ROW_COUNT = 7;
const WINDOW_SIZE = 3;

type Row = JournalListItem | string;

function getRowKey(row: Row): string {
  return typeof row === 'string' ? row : row.entry.id;
}

type Props = { items: readonly JournalListItem[]; onOpenEntry: (entryId: string) => void };

export function JournalList({ items, onOpenEntry }: Props): ReactElement {
  const listRef = useRef<FlatList<Row>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchItems = useMemo(() => createTextSearch(items, getSearchableText), [items]);
  const rows = useMemo(
    () => insertMonthHeadings(searchItems(deferredQuery)),
    [searchItems, deferredQuery],
  );
  useAnnouncement(rows.length === 0 ? 'Nothing found' : undefined);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<Row>) =>
      typeof row === 'string' ? (
        <SectionLabel text={format(parseISO(row), 'MMMM yyyy')} />
      ) : (
        <JournalEntryCard {...row} onOpen={onOpenEntry} />
      ),
    [onOpenEntry],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchInput label="Search your notes" value={query} onChange={changeQuery} />
      </View>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_ROW_COUNT}
        maxToRenderPerBatch={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={commonStyles.screenContent}
        ListEmptyComponent={
          <EmptyState
            artwork={<NoResultsArtwork />}
            title="Nothing found"
            message="No opponent or note has those words. Try fewer letters."
            actionLabel="Show all entries"
            onAction={() => setQuery('')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.sm },
});
