import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityTile } from '../../components/home/ActivityTile';
import { FloodlitPitch } from '../../components/home/FloodlitPitch';
import { FormTiles } from '../../components/home/FormTiles';
import { MatchHero } from '../../components/home/MatchHero';
import { NewestBadgeCard } from '../../components/home/NewestBadgeCard';
import { UpNextCard } from '../../components/home/UpNextCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { TabScreen } from '../../components/ui/TabScreen';
import { getChecklistProgress } from '../../domain/checklist';
import { findFeaturedPlan, hasKickedOff } from '../../domain/planSchedule';
import type { UpNext } from '../../domain/upNext';
import { suggestRoutine } from '../../domain/warmupRoutines';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useCurrentForm } from '../../hooks/useCurrentForm';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { usePlanChecklist } from '../../hooks/usePlanChecklist';
import { usePlanSchedule } from '../../hooks/usePlanSchedule';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useUpNext } from '../../hooks/useUpNext';
import type { RootNavigation } from '../../navigation/routes';
import { commonStyles } from '../../theme/commonStyles';

const QUICK_ACTIONS = [
  { activity: 'plan', label: 'New plan', routeName: 'PlanEditor' },
  { activity: 'warmup', label: 'Warm-up', routeName: 'WarmupPicker' },
  { activity: 'focus', label: 'Focus', routeName: 'FocusSetup' },
  { activity: 'penalty', label: 'Penalty', routeName: 'Penalty' },
] as const;

function openUpNext(navigation: RootNavigation, upNext: UpNext): void {
  switch (upNext.type) {
    case 'resumeWarmup':
      return navigation.navigate('WarmupTimer');
    case 'reflect':
      return navigation.navigate('JournalEditor', { planId: upNext.plan.id });
    case 'focus':
      return navigation.navigate('FocusSetup', { planId: upNext.plan.id });
    case 'warmUp': {
      const routineId = suggestRoutine(upNext.plan.intensity).id;
      return navigation.navigate('WarmupTimer', { routineId, planId: upNext.plan.id });
    }
    default:
      return navigation.navigate('Match', { planId: upNext.plan.id });
  }
}

export function HomeScreen(): ReactElement {
  const navigation = useRootNavigation();
  const uses24HourClock = useServices().clock.uses24HourClock();
  const { dismissReflection } = useActions();
  const now = useNow(MINUTE_MS);
  const plan = findFeaturedPlan(usePlanSchedule(now).upcoming, now);
  const checklist = usePlanChecklist(plan?.id);
  const upNext = useUpNext(now);
  const form = useCurrentForm();
  const badgeUnlocks = useAppState((state) => state.badgeUnlocks);
  const isMatchday = plan && (isSameDay(plan.kickoffAt, now) || hasKickedOff(plan, now));

  return (
    <TabScreen
      overline={format(now, 'EEEE d MMMM')}
      title={isMatchday ? 'Matchday' : 'Floodlit'}
      action={
        <IconButton
          label="Settings"
          icon="settings-outline"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {plan && (
        <MatchHero
          plan={plan}
          kit={getChecklistProgress(checklist)}
          now={now}
          uses24HourClock={uses24HourClock}
          onPress={() => navigation.navigate('Match', { planId: plan.id })}
        />
      )}
      {upNext && (
        <UpNextCard
          upNext={upNext}
          now={now}
          uses24HourClock={uses24HourClock}
          onOpen={() => openUpNext(navigation, upNext)}
          onDismissReflection={dismissReflection}
        />
      )}
      {!plan && (
        <EmptyState
          artwork={<FloodlitPitch />}
          title="No match planned"
          message="Set your kickoff, one goal and your kit list. The countdown starts here."
          actionLabel="Create plan"
          actionIcon="add"
          onAction={() => navigation.navigate('PlanEditor')}
        />
      )}
      <View style={commonStyles.wrap}>
        {QUICK_ACTIONS.map(({ routeName, ...tile }) => (
          <ActivityTile key={routeName} {...tile} onPress={() => navigation.navigate(routeName)} />
        ))}
      </View>
      {(plan || form.formScore !== null) && <FormTiles form={form} now={now} />}
      <NewestBadgeCard
        badgeUnlocks={badgeUnlocks}
        onOpenBadge={(badgeId) =>
          navigation.navigate('Tabs', { screen: 'Badges', params: { badgeId } })
        }
      />
      {!plan && (
        <Button
          label="How Floodlit works"
          icon="help-circle-outline"
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('HowItWorks')}
        />
      )}
    </TabScreen>
  );
}
