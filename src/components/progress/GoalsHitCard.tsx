import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GoalResultCounts } from '../../domain/breakdowns';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';
import { ChartCard } from './ChartCard';
import { formatPercent } from './formatProgress';
import { InsightCard } from './InsightCard';

const TITLE = 'Goals hit';

export function GoalsHitCard({ counts }: { counts: GoalResultCounts }): ReactElement {
  const totalCount = counts.yes + counts.partly + counts.no;
  if (totalCount === 0) {
    const subtitle = 'Reflect on a planned match and say whether you hit your goal';
    return <InsightCard title={TITLE} subtitle={subtitle} icon="flag" color="statusSuccess" />;
  }

  const results = [
    { label: 'Yes', count: counts.yes, color: 'statusSuccess' },
    { label: 'Partly', count: counts.partly, color: 'statusWarning' },
    { label: 'No', count: counts.no, color: 'accentText' },
  ] as const;

  return (
    <ChartCard
      title={TITLE}
      subtitle={`${counts.yes} of ${formatCount(totalCount, 'match goal')}`}
      trailing={<AppText variant="figure">{formatPercent(counts.yes / totalCount)}</AppText>}
    >
      <View style={styles.segments}>
        {results
          .filter(({ count }) => count > 0)
          .map(({ label, count, color }) => (
            <ProgressBar key={label} fraction={1} color={color} style={{ flex: count }} />
          ))}
      </View>
      <View style={commonStyles.wrap}>
        {results.map(({ label, count, color }) => (
          <Tag key={label} text={`${label} ${count}`} color={color} />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({ segments: { flexDirection: 'row', gap: spacing.xs } });
