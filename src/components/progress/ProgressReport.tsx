import { memo, type ReactElement, useDeferredValue } from 'react';
import type { Progress } from '../../domain/progress';
import { ACTIVITY_ICONS } from '../ui/activityIcons';
import { SectionLabel } from '../ui/SectionLabel';
import { ComparisonCard } from './ComparisonCard';
import { describeImproveArea, describeMoodTrend } from './describeInsights';
import { FormCard } from './FormCard';
import { GoalMap } from './GoalMap';
import { GoalsHitCard } from './GoalsHitCard';
import { InsightCard } from './InsightCard';
import { LineChart } from './LineChart';
import { PositionChart } from './PositionChart';
import { ScoreTiles } from './ScoreTiles';

type Props = { progress: Progress };

const ProgressDetails = memo(function ProgressDetails({ progress }: Props): ReactElement {
  return (
    <>
      <LineChart
        title="Match rating"
        points={progress.ratingSeries}
        maximum={10}
        color="accentText"
        emptyMessage="Log a match in your journal to start this line"
      />

      <SectionLabel text="Insights" />
      <InsightCard {...describeImproveArea(progress.topImproveArea)} />
      <InsightCard {...describeMoodTrend(progress.moodTrend)} />

      <SectionLabel text="From the spot" />
      <LineChart
        title="Penalty readiness"
        points={progress.readinessSeries}
        maximum={100}
        color="statusSuccess"
        emptyMessage="Take a penalty to start this line and your goal map"
      />
      {progress.attemptCount > 0 && (
        <GoalMap tallies={progress.zoneTallies} attemptCount={progress.attemptCount} />
      )}

      <SectionLabel text="On the pitch" />
      <PositionChart shares={progress.positionSplit} />
      <GoalsHitCard counts={progress.goalResultCounts} />
      <ComparisonCard
        title="Warm-up and rating"
        preparationName="warm-up"
        {...ACTIVITY_ICONS.warmup}
        comparison={progress.warmupComparison}
      />
      <ComparisonCard
        title="Focus and rating"
        preparationName="focus session"
        {...ACTIVITY_ICONS.focus}
        comparison={progress.focusComparison}
      />
    </>
  );
});

const ProgressSummary = memo(function ProgressSummary({ progress }: Props): ReactElement {
  return (
    <>
      <FormCard progress={progress} />
      <ScoreTiles progress={progress} />
    </>
  );
});

/** The summary paints first. The details, most of them off screen, follow in a deferred render. */
export function ProgressReport({ progress }: Props): ReactElement {
  const deferredProgress = useDeferredValue(progress);
  return (
    <>
      <ProgressSummary progress={progress} />
      <ProgressDetails progress={deferredProgress} />
    </>
  );
}
