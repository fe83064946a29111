import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS } from '../../domain/journal';
import type { JournalListItem } from '../../domain/journalList';
import { useServices } from '../../hooks/useAppStore';
import { type ColorName, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatTime } from '../../utils/formatDate';
import { formatEntryTitle, formatFinalScore } from '../../utils/formatJournalEntry';
import { AppText } from '../ui/AppText';
import { TouchableCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MoodFace } from './MoodFace';

const EXCERPT_LINE_COUNT = 2;

function getRatingColor(rating: number): ColorName {
  if (rating >= 7) return 'statusSuccess';
  return rating >= 5 ? 'statusWarning' : 'accentText';
}

/** The day and, where it has several matches, the kickoff time or the match number. */
function formatMatchDay(
  { entry, plan, matchNumber }: JournalListItem,
  uses24HourClock: () => boolean,
): string {
  const day = format(parseISO(entry.matchDate), 'EEE d MMM');
  if (matchNumber === undefined) return day;
  return plan
    ? `${day} ${formatTime(new Date(plan.kickoffAt), uses24HourClock())}`
    : `${day} · Match ${matchNumber}`;
}

type Props = JournalListItem & { onOpen: (entryId: string) => void };

export const JournalEntryCard = memo(function JournalEntryCard({
  onOpen,
  ...item
}: Props): ReactElement {
  const { clock } = useServices();
  const { id, matchDate, rating, position, mood, wentWell, improve, finalScore } = item.entry;
  const title = formatEntryTitle(matchDate, item.plan);
  const subtitle = `${formatMatchDay(item, clock.uses24HourClock)} · ${position}`;
  const result = finalScore ? `${formatFinalScore(finalScore)}. ` : '';
  const excerpt = wentWell || improve;
  const ratingColor = getRatingColor(rating);
  return (
    <TouchableCard
      label={`Rated ${rating}, ${title}, ${subtitle}, ${MOOD_LABELS[mood]}. ${result}${excerpt}`}
      onPress={() => onOpen(id)}
      style={styles.card}
    >
      <ListRow
        leading={
          <View
            style={[
              commonStyles.centered,
              styles.rating,
              { backgroundColor: getTint(ratingColor) },
            ]}
          >
            <AppText variant="title" color={ratingColor}>
              {rating}
            </AppText>
          </View>
        }
        title={title}
        subtitle={subtitle}
        action={
          <View style={styles.mood}>
            <MoodFace mood={mood} size={22} />
            <AppText variant="caption" color="mutedText">
              {MOOD_LABELS[mood]}
            </AppText>
          </View>
        }
      />
      <AppText color="mutedText" numberOfLines={EXCERPT_LINE_COUNT}>
        {finalScore && <AppText variant="bodyBold">{result}</AppText>}
        {excerpt}
      </AppText>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  rating: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.input },
  mood: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
