import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import type { MatchPlan } from '../../domain/plan';
import type { PlanListItem, PlanSection } from '../../hooks/usePlanSections';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatPlanTitle } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SectionLabel } from '../ui/SectionLabel';
import { Touchable } from '../ui/Touchable';
import { PlanRow } from './PlanRow';

const DELETE_BUTTON_WIDTH = 88;

type DeleteButtonProps = { plan: MatchPlan; isRevealed: boolean; onPress: () => void };

/** While the row covers it, screen readers use the row's accessibility action instead. */
function DeleteButton({ plan, isRevealed, onPress }: DeleteButtonProps): ReactElement {
  return (
    <View aria-hidden={!isRevealed} style={styles.deleteBackground}>
      <Touchable
        label={`Delete ${formatPlanTitle(plan)}`}
        tabIndex={isRevealed ? 0 : -1}
        onPress={onPress}
        style={[commonStyles.centered, styles.deleteButton]}
      >
        <Icon name="trash" color="onAccentFill" />
        <AppText variant="captionBold" color="onAccentFill" maxFontSizeMultiplier={1.5}>
          Delete
        </AppText>
      </Touchable>
    </View>
  );
}

type Props = {
  sections: PlanSection[];
  header: ReactElement;
  now: Date;
  uses24HourClock: boolean;
  onOpenPlan: (plan: MatchPlan) => void;
  onDeletePlan: (plan: MatchPlan) => void;
};

export function PlanList(props: Props): ReactElement {
  const { sections, header, now, uses24HourClock, onOpenPlan, onDeletePlan } = props;
  const listRef = useRef<SwipeListView<PlanListItem>>(null);
  const isRowMovingRef = useRef(false);
  const [revealedPlanId, setRevealedPlanId] = useState<string>();

  const handleRowPress = useCallback(
    (plan: MatchPlan) => {
      if (isRowMovingRef.current) return;
      if (revealedPlanId === undefined) onOpenPlan(plan);
      else listRef.current?.closeAllOpenRows();
    },
    [revealedPlanId, onOpenPlan],
  );

  function handleRowAnimationEnd(): void {
    isRowMovingRef.current = false;
  }

  return (
    <SwipeListView<PlanListItem>
      ref={listRef}
      useSectionList
      sections={sections}
      keyExtractor={({ plan }) => plan.id}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <View style={styles.row}>
          <SectionLabel text={section.title} />
        </View>
      )}
      renderItem={({ item }) => (
        <PlanRow
          {...item}
          now={now}
          uses24HourClock={uses24HourClock}
          onPress={handleRowPress}
          onDelete={onDeletePlan}
        />
      )}
      renderHiddenItem={({ item: { plan } }) => (
        <DeleteButton
          plan={plan}
          isRevealed={plan.id === revealedPlanId}
          onPress={() => {
            listRef.current?.closeAllOpenRows();
            onDeletePlan(plan);
          }}
        />
      )}
      swipeGestureBegan={() => {
        isRowMovingRef.current = true;
      }}
      onRowDidOpen={handleRowAnimationEnd}
      onRowDidClose={handleRowAnimationEnd}
      onRowOpen={(planId) => setRevealedPlanId(planId)}
      onRowClose={(planId) => setRevealedPlanId((id) => (id === planId ? undefined : id))}
      rightOpenValue={-DELETE_BUTTON_WIDTH}
      stopRightSwipe={-1.4 * DELETE_BUTTON_WIDTH}
      directionalDistanceChangeThreshold={spacing.sm}
      restSpeedThreshold={10}
      restDisplacementThreshold={1}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      closeOnRowBeginSwipe
      useNativeDriver
      swipeRowStyle={styles.row}
      stickySectionHeadersEnabled={false}
      initialNumToRender={10}
      maxToRenderPerBatch={6}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.xl },
  row: { marginTop: spacing.md },
  // The margin keeps the red from showing around the corners of the row.
  deleteBackground: {
    flex: 1,
    margin: 1,
    alignItems: 'flex-end',
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
  deleteButton: { flex: 1, width: DELETE_BUTTON_WIDTH },
});
