import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ACTIVITY_ICONS } from '../../components/ui/activityIcons';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { RoutineCard } from '../../components/warmup/RoutineCard';
import { hasKickedOff } from '../../domain/planSchedule';
import { ROUTINE_IDS, suggestRoutine, WARMUP_ROUTINES } from '../../domain/warmupRoutines';
import { useAppState } from '../../hooks/useAppStore';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { usePlanSchedule } from '../../hooks/usePlanSchedule';
import { useWarmupSummaryRedirect } from '../../hooks/useWarmupSummaryRedirect';
import type { StackScreenProps } from '../../navigation/routes';
import { commonStyles } from '../../theme/commonStyles';
import { formatPlanTitle } from '../../utils/formatText';

export function WarmupPickerScreen({
  navigation,
  route,
}: StackScreenProps<'WarmupPicker'>): ReactElement {
  const planId = route.params?.planId;
  const requestedPlan = useAppState(({ plans }) => plans.find(({ id }) => id === planId));
  const now = useNow(MINUTE_MS);
  const { upcoming } = usePlanSchedule(now);
  const activeRoutineId = useAppState(({ activeWarmups }) => activeWarmups[0]?.routineId);
  const isFocused = useIsFocused();
  useWarmupSummaryRedirect();

  const plan = requestedPlan ?? upcoming.find((other) => !hasKickedOff(other, now));
  const suggestedId = plan && suggestRoutine(plan.intensity).id;
  const routineIds = suggestedId
    ? [suggestedId, ...ROUTINE_IDS.filter((id) => id !== suggestedId)]
    : ROUTINE_IDS;
  // Without the focus check, the cards would change while the timer slides over them.
  const isResumeOffered = activeRoutineId !== undefined && isFocused;

  return (
    <Screen glowColor="accentFill" header={<StackHeader title="Warm-up" />}>
      {isResumeOffered && (
        <Card tint="statusWarning" style={commonStyles.stack}>
          <ListRow
            leading={<IconTile {...ACTIVITY_ICONS.warmup} />}
            overline="In progress"
            overlineColor="statusWarning"
            title={WARMUP_ROUTINES[activeRoutineId].name}
            subtitle="Finish or stop it before you start another."
          />
          <Button
            label="Resume"
            accessibleName="Resume warm-up"
            icon="play"
            onPress={() => navigation.navigate('WarmupTimer')}
          />
        </Card>
      )}
      <View style={commonStyles.row}>
        <Icon name="medkit-outline" size={18} color="mutedText" />
        <AppText color="mutedText" style={commonStyles.fill}>
          Stop if anything hurts
        </AppText>
      </View>
      {routineIds.map((routineId) => (
        <RoutineCard
          key={routineId}
          routine={WARMUP_ROUTINES[routineId]}
          suggestion={
            plan && routineId === suggestedId && !isResumeOffered
              ? `Suggested for ${formatPlanTitle(plan)}`
              : undefined
          }
          onStart={
            isResumeOffered
              ? undefined
              : () => navigation.navigate('WarmupTimer', { routineId, planId })
          }
        />
      ))}
    </Screen>
  );
}
