import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, View } from 'react-native';
import { AttemptHistory } from '../../components/penalty/AttemptHistory';
import { PenaltyRulesSheet } from '../../components/penalty/PenaltyRulesSheet';
import { ShotCard } from '../../components/penalty/ShotCard';
import { ShotControls } from '../../components/penalty/ShotControls';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ErrorMessage } from '../../components/ui/ErrorMessage';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { type PenaltySetup, SCENARIO_DETAILS } from '../../domain/penalty';
import { useAppState } from '../../hooks/useAppStore';
import { useHaptics } from '../../hooks/useHaptics';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePenaltyShot } from '../../hooks/usePenaltyShot';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { commonStyles } from '../../theme/commonStyles';

const INITIAL_SETUP: PenaltySetup = {
  zone: 2,
  scenario: 'league',
  power: 5,
  pressure: SCENARIO_DETAILS.league.pressure,
  keeperRead: 'none',
};

export function PenaltyScreen(): ReactElement {
  const attempts = useAppState((state) => state.penaltyAttempts);
  const isMotionReduced = useReduceMotion();
  const playHaptic = useHaptics();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [setup, setSetup] = useState(INITIAL_SETUP);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);
  const { shot, isSaving, hasSaveFailed, startBreath, kickBall, endFlight, retrySave, resetShot } =
    usePenaltyShot(setup);

  const isUnsaved = shot.phase === 'flight' || isSaving || hasSaveFailed;
  const { isLeavePending, leaveScreen, cancelLeave } = useLeaveGuard(isUnsaved, endFlight);

  useEffect(() => {
    if (shot.phase === 'breath' || shot.phase === 'flight') {
      scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
  }, [shot.phase, isMotionReduced]);

  function changeSetup(changes: Partial<PenaltySetup>): void {
    playHaptic('selection');
    setSetup((previousSetup) => ({ ...previousSetup, ...changes }));
    if (shot.phase === 'result' && !isUnsaved) resetShot();
  }

  function openRulesSheet(): void {
    if (shot.phase === 'breath') resetShot();
    setIsRulesSheetOpen(true);
  }

  function renderFooter(): ReactElement {
    if (hasSaveFailed) {
      return (
        <>
          <ErrorMessage message="Shot not stored yet" />
          <View style={commonStyles.columns}>
            <Button
              label="Discard"
              accessibleName="Discard shot"
              variant="secondary"
              isDisabled={isSaving}
              onPress={resetShot}
              style={commonStyles.fill}
            />
            <Button label="Retry" icon="refresh" onPress={retrySave} style={commonStyles.fill} />
          </View>
        </>
      );
    }
    if (shot.phase === 'breath') {
      return (
        <Button label="Skip breath" icon="play-forward" variant="secondary" onPress={kickBall} />
      );
    }
    return (
      <Button
        label={shot.phase === 'result' ? 'Shoot again' : 'Shoot'}
        icon="football"
        isDisabled={isUnsaved}
        onPress={startBreath}
      />
    );
  }

  const rulesButton = (
    <IconButton
      label="How penalties work"
      icon="information-circle-outline"
      onPress={openRulesSheet}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<StackHeader title="Penalty prep" action={rulesButton} />}
      footer={renderFooter()}
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={commonStyles.screenContent}>
        <ShotCard
          attemptsOldestFirst={attempts}
          setup={setup}
          shot={shot}
          onZoneChange={(zone) => changeSetup({ zone })}
        />
        <ShotControls setup={setup} onChange={changeSetup} />
        <AttemptHistory attemptsOldestFirst={attempts} />
      </ScrollView>
      {isRulesSheetOpen && <PenaltyRulesSheet onClose={() => setIsRulesSheetOpen(false)} />}
      {isLeavePending && hasSaveFailed && (
        <ConfirmSheet
          title="Leave without saving?"
          message="Your last shot hasn’t been stored. If you leave now, it’s lost."
          confirmLabel="Leave without saving"
          onConfirm={leaveScreen}
          onClose={cancelLeave}
        />
      )}
    </Screen>
  );
}
