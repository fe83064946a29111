import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  COMPARISON_MIN_MATCH_COUNT,
  type RatingComparison,
  type RatingGroup,
} from '../../domain/ratingComparison';
import type { ColorName } from '../../theme/colors';
import { formatScore } from '../../utils/formatText';
import type { IconName } from '../ui/Icon';
import { ChartCard } from './ChartCard';
import { formatMatchCount } from './formatProgress';
import { InsightCard } from './InsightCard';
import { ScoreBar } from './ScoreBar';

type GroupProps = RatingGroup & { label: string; color: ColorName };

function GroupBar({ label, color, matchCount, averageRating }: GroupProps): ReactElement {
  const matches = formatMatchCount(matchCount);
  const value = formatScore(averageRating, 1);
  return (
    <View accessible role="img" aria-label={`${label}: average rating ${value}, ${matches}`}>
      <ScoreBar
        label={`${label} · ${matches}`}
        value={value}
        fraction={(averageRating ?? 0) / 10}
        color={color}
      />
    </View>
  );
}

type Props = {
  title: string;
  preparationName: string;
  icon: IconName;
  color: ColorName;
  comparison: RatingComparison;
};

export function ComparisonCard({
  title,
  preparationName,
  icon,
  color,
  comparison,
}: Props): ReactElement {
  const { withPreparation, withoutPreparation, isComparable } = comparison;
  if (!isComparable) {
    const subtitle = `Needs ${COMPARISON_MIN_MATCH_COUNT} matches with a ${preparationName} and ${COMPARISON_MIN_MATCH_COUNT} without. You have ${withPreparation.matchCount} with and ${withoutPreparation.matchCount} without.`;
    return <InsightCard title={title} subtitle={subtitle} icon={icon} color={color} />;
  }
  return (
    <ChartCard title={title} subtitle="Average rating: what happened, not why">
      <GroupBar label={`With a ${preparationName}`} color={color} {...withPreparation} />
      <GroupBar label={`No ${preparationName}`} color="mutedText" {...withoutPreparation} />
    </ChartCard>
  );
}
