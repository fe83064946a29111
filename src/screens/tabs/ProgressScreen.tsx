import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatMatchCount } from '../../components/progress/formatProgress';
import { ProgressReport } from '../../components/progress/ProgressReport';
import { ScoreboardArtwork } from '../../components/progress/ScoreboardArtwork';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { type Period, PERIODS } from '../../domain/period';
import { useProgress } from '../../hooks/useProgress';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';

const PERIOD_LABELS: Record<Period, string> = { '30days': '30 days', allTime: 'All time' };

export function ProgressScreen(): ReactElement {
  const navigation = useRootNavigation();
  const [period, setPeriod] = useState<Period>('30days');
  const progress = useProgress(period);
  const isFiltered = period === '30days' && progress.hasAllTimeActivity;

  const emptyStateProps = progress.hasAllTimeActivity
    ? {
        message: 'Nothing in the last 30 days. Your older records are here.',
        actionLabel: 'Show all time',
        onAction: () => setPeriod('allTime'),
      }
    : {
        message: 'Rate a match, focus or take a penalty. Your form starts there.',
        actionLabel: 'Log a match',
        onAction: () => navigation.navigate('JournalEditor'),
      };

  return (
    <TabScreen
      overline={`${formatMatchCount(progress.matchCount)} ${isFiltered ? 'in 30 days' : 'logged'}`}
      title="Progress"
      isScrollable={false}
      action={
        <IconButton
          label="How scores are worked out"
          icon="information-circle-outline"
          onPress={() => navigation.navigate('ScoreGuide')}
        />
      }
    >
      {progress.hasAllTimeActivity && (
        <View style={styles.periodSwitch}>
          <ChipGroup
            label="Period"
            options={PERIODS}
            value={period}
            onChange={setPeriod}
            getOptionLabel={(option) => PERIOD_LABELS[option]}
            isStretched
          />
        </View>
      )}
      {/* The key resets the scroll offset when the report replaces the empty state. */}
      <ScrollView
        key={String(progress.isEmpty)}
        tabIndex={0}
        contentContainerStyle={commonStyles.screenContent}
      >
        {progress.isEmpty ? (
          <EmptyState
            artwork={<ScoreboardArtwork />}
            title="Play and log to see progress"
            {...emptyStateProps}
          />
        ) : (
          <ProgressReport progress={progress} />
        )}
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  periodSwitch: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.md },
});
