import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistProgress } from '../../domain/checklist';
import type { MatchPlan } from '../../domain/plan';
import { hasKickedOff } from '../../domain/planSchedule';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { formatKickoff, formatKitCount, formatSpokenKitCount } from '../../utils/formatMatchday';
import { formatPlanTitle } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';
import { HeroBackground } from './HeroBackground';
import { KickoffCountdown } from './KickoffCountdown';

type Props = {
  plan: MatchPlan;
  kit: ChecklistProgress;
  now: Date;
  uses24HourClock: boolean;
  onPress: () => void;
};

export function MatchHero({ plan, kit, now, uses24HourClock, onPress }: Props): ReactElement {
  return (
    <View>
      {/* Behind the text and not around it, so that screen readers reach each line. */}
      <Touchable
        label="Open match plan"
        onPress={onPress}
        style={[StyleSheet.absoluteFill, styles.background]}
      >
        <HeroBackground />
      </Touchable>
      <View style={styles.content}>
        <View style={[commonStyles.spaceBetween, styles.header]}>
          <AppText variant="label" color="onAccentFill" style={styles.kickoff}>
            {formatKickoff(plan, now, uses24HourClock)}
          </AppText>
          <View style={styles.intensity}>
            <AppText variant="label" color="onAccentFill">{`Intensity ${plan.intensity}`}</AppText>
          </View>
        </View>
        <AppText role="heading" variant="title" color="onAccentFill">
          {formatPlanTitle(plan)}
        </AppText>
        {hasKickedOff(plan, now) ? (
          <AppText variant="hero" color="onAccentFill">
            Under way
          </AppText>
        ) : (
          <KickoffCountdown kickoffAt={plan.kickoffAt} />
        )}
        <AppText color="onAccentFill">{plan.goal}</AppText>
        {kit.itemCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={`Kit bag, ${formatSpokenKitCount(kit)}`}
            style={styles.kit}
          >
            <View style={commonStyles.spaceBetween}>
              <AppText variant="captionBold" color="onAccentFill">
                Kit bag
              </AppText>
              <AppText variant="captionBold" color="onAccentFill">
                {formatKitCount(kit)}
              </AppText>
            </View>
            <ProgressBar
              fraction={kit.doneCount / kit.itemCount}
              color="onAccentFill"
              style={styles.track}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const SHADE = getTint('shadow', 0.25);

const styles = StyleSheet.create({
  background: { borderRadius: radii.hero, overflow: 'hidden', backgroundColor: colors.accentFill },
  content: { gap: spacing.xs, padding: spacing.xl, pointerEvents: 'none' },
  header: { rowGap: spacing.xs },
  kickoff: { flexShrink: 1 },
  intensity: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: SHADE,
  },
  kit: { gap: spacing.sm, marginTop: spacing.sm },
  track: { backgroundColor: SHADE },
});
