import type { ImproveAreaInsight, MoodTrend } from '../../domain/insights';
import { IMPROVE_AREA_LABELS } from '../../domain/plan';
import { formatCount } from '../../utils/formatText';
import type { Insight } from './InsightCard';

const MOOD_TRENDS = {
  rising: { comparison: 'better than', icon: 'trending-up', color: 'statusSuccess' },
  steady: { comparison: 'much like', icon: 'arrow-forward', color: 'focusAccent' },
  falling: { comparison: 'worse than', icon: 'trending-down', color: 'accentText' },
} as const;

export function describeImproveArea(insight: ImproveAreaInsight | null): Insight {
  const emblem = { icon: 'bulb', color: 'statusWarning' } as const;
  if (!insight) {
    const subtitle = 'Pick one in each match plan to see what keeps coming up';
    return { ...emblem, title: 'Area to improve', subtitle };
  }
  const { area, areaCount, planCount } = insight;
  const name = area === 'other' ? '“Other”' : IMPROVE_AREA_LABELS[area];
  return {
    ...emblem,
    title: `${name} ${areaCount > 1 ? 'keeps coming up' : 'came up last'}`,
    subtitle: `Your area to improve in ${areaCount} of ${formatCount(planCount, 'plan')}`,
  };
}

export function describeMoodTrend(trend: MoodTrend): Insight {
  if (trend.direction === 'unknown') {
    const subtitle = `Log ${formatCount(trend.missingEntryCount, 'more match', 'more matches')} to see it`;
    return { title: 'Mood trend', subtitle, icon: 'happy', color: 'focusAccent' };
  }
  const { direction, entriesPerHalf } = trend;
  const { comparison, ...emblem } = MOOD_TRENDS[direction];
  return {
    ...emblem,
    title: `Your mood is ${direction}`,
    subtitle: `Your last ${entriesPerHalf} matches felt ${comparison} the first ${entriesPerHalf}`,
  };
}
