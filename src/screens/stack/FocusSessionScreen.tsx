import { type ReactElement, useEffect, useState } from 'react';
import { BreathingTimer } from '../../components/focus/BreathingTimer';
import { CalmRatingForm, type CalmRatings } from '../../components/focus/CalmRatingForm';
import { FocusResult } from '../../components/focus/FocusResult';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ErrorMessage } from '../../components/ui/ErrorMessage';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { FOCUS_CYCLE_COUNT, FOCUS_MODE_DETAILS, type FocusSession } from '../../domain/focus';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useForegroundChange } from '../../hooks/useForegroundChange';
import { useHaptics } from '../../hooks/useHaptics';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { StackScreenProps } from '../../navigation/routes';

const NO_RATINGS: CalmRatings = { calmBefore: null, calmAfter: null };

const LEAVE_PROMPTS = {
  breathing: {
    title: 'Stop this session?',
    message: 'A stopped session doesn’t count towards your focus score.',
    confirmLabel: 'Stop session',
  },
  rating: {
    title: 'Leave without rating?',
    message: 'Your six breaths still count, but with no ratings this session scores 50 out of 100.',
    confirmLabel: 'Leave without rating',
  },
  result: {
    title: 'Leave without saving?',
    message: 'This session hasn’t been saved. If you leave now, it’s lost.',
    confirmLabel: 'Leave without saving',
  },
};

type StageView = { stage: keyof typeof LEAVE_PROMPTS; content: ReactElement; footer: ReactElement };
type Result = { session: FocusSession; isStored: boolean };

export function FocusSessionScreen({
  navigation,
  route,
}: StackScreenProps<'FocusSession'>): ReactElement {
  const { mode, cue, planId } = route.params;
  const { clock, createId } = useServices();
  const { saveFocusSession } = useActions();
  const { isRunning: isSaving, runTask } = useExclusiveTask();
  const playHaptic = useHaptics();

  const [id] = useState(createId);
  const [cyclesDone, setCyclesDone] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const [ratings, setRatings] = useState(NO_RATINGS);
  const [result, setResult] = useState<Result>();
  const { isLeavePending, leaveScreen, cancelLeave } = useLeaveGuard(!result?.isStored);

  const isRunning = !isPaused && !isLeavePending && !isSaving && !result;
  const isCompleted = cyclesDone === FOCUS_CYCLE_COUNT;

  useForegroundChange((isForeground) => {
    if (!isForeground) setIsPaused(true);
  });
  useEffect(() => {
    if (isCompleted) playHaptic('success');
  }, [isCompleted, playHaptic]);

  function createSession(calmRatings: CalmRatings): FocusSession {
    return {
      id,
      mode,
      cue,
      planId,
      ...calmRatings,
      cyclesDone,
      completed: isCompleted,
      createdAt: clock.getNow().toISOString(),
    };
  }

  function saveAndShowResult(session: FocusSession): void {
    void runTask(async () => setResult({ session, isStored: await saveFocusSession(session) }));
  }

  function confirmLeave(): void {
    if (result) {
      leaveScreen();
      return;
    }
    const session = createSession(NO_RATINGS);
    void runTask(async () => {
      if (await saveFocusSession(session)) leaveScreen();
      else setResult({ session, isStored: false });
    });
  }

  function renderStage(): StageView {
    if (result) {
      return {
        stage: 'result',
        content: <FocusResult session={result.session} />,
        footer: result.isStored ? (
          <Button label="Done" onPress={() => navigation.goBack()} />
        ) : (
          <>
            <ErrorMessage message="Not saved yet" />
            <Button
              label="Retry"
              icon="refresh"
              onPress={() => saveAndShowResult(result.session)}
            />
          </>
        ),
      };
    }
    if (isCompleted) {
      return {
        stage: 'rating',
        content: <CalmRatingForm ratings={ratings} onChange={setRatings} />,
        footer: (
          <Button
            label="Save session"
            isDisabled={ratings.calmBefore === null || ratings.calmAfter === null}
            onPress={() => saveAndShowResult(createSession(ratings))}
          />
        ),
      };
    }
    return {
      stage: 'breathing',
      content: (
        <BreathingTimer
          mode={mode}
          cue={cue}
          isRunning={isRunning}
          onCyclesDoneChange={setCyclesDone}
        />
      ),
      footer: (
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          variant={isPaused ? 'warning' : 'secondary'}
          size="timer"
          onPress={() => setIsPaused(!isPaused)}
        />
      ),
    };
  }

  const { content, footer, stage } = renderStage();

  return (
    <Screen
      // Remounted for each stage, which resets the scroll offset.
      key={stage}
      glowColor="focusAccent"
      isScrollable={stage !== 'breathing'}
      header={<StackHeader isModal title={FOCUS_MODE_DETAILS[mode].name} />}
      footer={footer}
    >
      {content}
      {isLeavePending && (
        <ConfirmSheet {...LEAVE_PROMPTS[stage]} onConfirm={confirmLeave} onClose={cancelLeave} />
      )}
    </Screen>
  );
}
