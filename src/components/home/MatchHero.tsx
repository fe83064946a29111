import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChecklistProgress } from '../../domain/checklist';
import type { MatchPlan } from '../../domain/plan';
import { hasKickedOff } from '../../domain/planSchedule';
import { colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import {
  formatKickoff,
  formatKitCount,
  formatMatchStatus,
  formatSpokenKitCount,
} from '../../utils/formatMatchday';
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
  const title = formatPlanTitle(plan);
  const kickoff = formatKickoff(plan, now, uses24HourClock);
  const status = formatMatchStatus(plan, now);
  const hasKit = kit.itemCount > 0;
  const accessibleName = [
    `Next match: ${title}`,
    kickoff,
    status,
    hasKit && formatSpokenKitCount(kit),
    `Goal: ${plan.goal}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable label={accessibleName} onPress={onPress} style={styles.hero}>
      <HeroBackground />
      <View style={[commonStyles.spaceBetween, styles.header]}>
        <AppText variant="label" color="onAccentFill" style={styles.kickoff}>
          {kickoff}
        </AppText>
        <View style={styles.intensity}>
          <AppText variant="label" color="onAccentFill">{`Intensity ${plan.intensity}`}</AppText>
        </View>
      </View>
      <AppText variant="title" color="onAccentFill">
        {title}
      </AppText>
      {hasKickedOff(plan, now) ? (
        <AppText variant="hero" color="onAccentFill">
          {status}
        </AppText>
      ) : (
        <KickoffCountdown kickoffAt={plan.kickoffAt} />
      )}
      <AppText color="onAccentFill">{plan.goal}</AppText>
      {hasKit && (
        <View style={styles.kit}>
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
    </Touchable>
  );
}

const SHADE = getTint('shadow', 0.25);

const styles = StyleSheet.create({
  hero: {
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.accentFill,
  },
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
