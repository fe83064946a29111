import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MatchPlan } from '../../domain/plan';
import { hasKickedOff } from '../../domain/planSchedule';
import type { PlanListItem } from '../../hooks/usePlanSections';
import { type ColorName, colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatKitCount, formatShortKickoff } from '../../utils/formatMatchday';
import { formatPlanTitle } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete plan' }];

type RowTag = { text: string; color: ColorName; spokenSuffix?: string };

function getTag({ plan, kit, rating }: PlanListItem, now: Date): RowTag | undefined {
  if (rating !== undefined) return { text: `Rated ${rating}`, color: 'statusSuccess' };
  if (plan.status === 'played') return { text: 'Reflect', color: 'accentText' };
  if (hasKickedOff(plan, now)) return { text: 'Under way', color: 'accentText' };
  if (!kit || kit.itemCount === 0) return undefined;
  const count = { text: formatKitCount(kit), spokenSuffix: ' packed' };
  if (kit.doneCount === kit.itemCount) return { ...count, color: 'statusSuccess' };
  return { ...count, color: kit.doneCount > 0 ? 'statusWarning' : 'mutedText' };
}

function DateTile({ date, isToday }: { date: Date; isToday: boolean }): ReactElement {
  return (
    <View style={[commonStyles.centered, styles.dateTile, isToday && styles.todayTile]}>
      <AppText variant="heading" color={isToday ? 'accentText' : 'text'} style={styles.day}>
        {date.getDate()}
      </AppText>
      <AppText
        variant="label"
        color={isToday ? 'accentText' : 'mutedText'}
        maxFontSizeMultiplier={1.2}
      >
        {format(date, 'MMM')}
      </AppText>
    </View>
  );
}

type Props = PlanListItem & {
  now: Date;
  uses24HourClock: boolean;
  onPress: (plan: MatchPlan) => void;
  onDelete: (plan: MatchPlan) => void;
};

export const PlanRow = memo(function PlanRow(props: Props): ReactElement {
  const { plan, now, uses24HourClock, onPress, onDelete } = props;
  const kickoff = new Date(plan.kickoffAt);
  const title = formatPlanTitle(plan);
  const tag = getTag(props, now);
  const subtitle = formatShortKickoff(plan, now, uses24HourClock);
  const accessibleName = [
    format(kickoff, 'd MMM'),
    title,
    subtitle,
    tag && tag.text + (tag.spokenSuffix ?? ''),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    // The background is outside the Touchable, whose pressed opacity would reveal Delete.
    <View style={styles.card}>
      <Touchable
        label={accessibleName}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete(plan);
        }}
        onPress={() => onPress(plan)}
        style={styles.content}
      >
        <ListRow
          title={title}
          subtitle={subtitle}
          leading={<DateTile date={kickoff} isToday={isSameDay(kickoff, now)} />}
          action={tag && <Tag text={tag.text} color={tag.color} />}
        />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.cardBackground },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  dateTile: {
    minWidth: sizes.iconTile,
    padding: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colors.controlBackground,
  },
  todayTile: { backgroundColor: getTint('accentText') },
  day: { lineHeight: 26 },
});
