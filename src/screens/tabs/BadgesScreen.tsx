import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgeCard } from '../../components/badges/BadgeCard';
import { BadgeSheet } from '../../components/badges/BadgeSheet';
import { TabScreen } from '../../components/ui/TabScreen';
import { getBadgeStatuses } from '../../domain/badgeProgress';
import type { BadgeId } from '../../domain/badges';
import { useAppState } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVisibleRecords } from '../../hooks/useVisibleRecords';
import type { TabParamList } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

const WARMUP_ACTION = { label: 'Start a warm-up', routeName: 'WarmupPicker' } as const;
const PENALTY_ACTION = { label: 'Take penalties', routeName: 'Penalty' } as const;

const BADGE_ACTIONS = {
  firstWhistle: { label: 'Plan a match', routeName: 'PlanEditor' },
  warmedUp: WARMUP_ACTION,
  routineMachine: WARMUP_ACTION,
  reflector: { label: 'Log a match', routeName: 'JournalEditor' },
  lockedIn: { label: 'Start a focus session', routeName: 'FocusSetup' },
  spotKick: PENALTY_ACTION,
  iceCold: PENALTY_ACTION,
} as const satisfies Record<BadgeId, unknown>;

type Props = BottomTabScreenProps<TabParamList, 'Badges'>;

export function BadgesScreen({ navigation, route }: Props): ReactElement {
  const rootNavigation = useRootNavigation();
  const records = useVisibleRecords();
  const badgeUnlocks = useAppState((state) => state.badgeUnlocks);
  const statuses = useMemo(() => getBadgeStatuses(records, badgeUnlocks), [records, badgeUnlocks]);
  const unlockedCount = statuses.filter(({ isLocked }) => !isLocked).length;
  const openStatus = statuses.find(({ badgeId }) => badgeId === route.params?.badgeId);
  const openBadge = useCallback(
    (badgeId: BadgeId) => navigation.setParams({ badgeId }),
    [navigation],
  );

  return (
    <TabScreen overline={`${unlockedCount} of ${statuses.length} unlocked`} title="Badges">
      <View style={styles.grid}>
        {statuses.map((status) => (
          <BadgeCard key={status.badgeId} status={status} onOpen={openBadge} />
        ))}
      </View>
      {openStatus && (
        <BadgeSheet
          status={openStatus}
          actionLabel={BADGE_ACTIONS[openStatus.badgeId].label}
          onAction={() => rootNavigation.navigate(BADGE_ACTIONS[openStatus.badgeId].routeName)}
          onClose={() => navigation.setParams({ badgeId: undefined })}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
