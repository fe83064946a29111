import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import type { Progress } from '../../domain/progress';
import { READINESS_ATTEMPT_COUNT } from '../../domain/scores';
import { commonStyles } from '../../theme/commonStyles';
import { formatNumber, formatCount, formatScore } from '../../utils/formatText';
import { StatTile } from '../ui/StatTile';
import { formatLatestCount, formatMatchCount, formatPenaltyCount } from './formatProgress';

type ScoreTileProps = Omit<ComponentProps<typeof StatTile>, 'value'> & {
  score: number | null;
  decimalCount?: number;
};

function ScoreTile({ score, decimalCount, maximum, ...props }: ScoreTileProps): ReactElement {
  return (
    <StatTile
      isBottomAligned
      value={formatScore(score, decimalCount)}
      maximum={score === null ? undefined : maximum}
      {...props}
    />
  );
}

export function ScoreTiles({ progress }: { progress: Progress }): ReactElement {
  const { attemptCount, completedRunSeconds } = progress;
  return (
    <>
      <View style={commonStyles.columns}>
        <ScoreTile
          label="Average rating"
          score={progress.averageRating}
          decimalCount={1}
          maximum={10}
          caption={formatMatchCount(progress.matchCount)}
        />
        <ScoreTile
          label="Focus score"
          score={progress.focusScore}
          maximum={100}
          caption={formatCount(progress.completedSessionCount, 'session')}
        />
      </View>
      <View style={commonStyles.columns}>
        <ScoreTile
          label="Readiness"
          score={progress.penaltyReadiness}
          maximum={100}
          caption={formatLatestCount(attemptCount, READINESS_ATTEMPT_COUNT, formatPenaltyCount)}
        />
        <StatTile
          isBottomAligned
          label="Routines done"
          value={formatNumber(progress.completedRunCount)}
          caption={formatCount(Math.round(completedRunSeconds / 60), 'minute')}
        />
      </View>
    </>
  );
}
