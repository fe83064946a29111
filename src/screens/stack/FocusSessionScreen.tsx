import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { BreathingGuide } from '../../components/focus/BreathingGuide';
import { CalmRatingForm, type CalmRatings } from '../../components/focus/CalmRatingForm';
import { FocusResult } from '../../components/focus/FocusResult';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ErrorMessage } from '../../components/ui/ErrorMessage';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { FOCUS_CYCLE_COUNT, FOCUS_MODE_DETAILS, type FocusSession } from '../../domain/focus';
import { buildFocusTimeline, findFocusStep } from '../../domain/focusTimeline';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useForegroundChange } from '../../hooks/useForegroundChange';
import { useHaptics } from '../../hooks/useHaptics';
import { useStopwatch } from '../../hooks/useStopwatch';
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
  unsaved: {
    title: 'Leave without saving?',
    message: 'This session hasn’t been saved. If you leave now, it’s lost.',
    confirmLabel: 'Leave without saving',
  },
};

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
  const [isPaused, setIsPaused] = useState(false);
  const [ratings, setRatings] = useState(NO_RATINGS);
  const [result, setResult] = useState<Result>();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();

  const timeline = useMemo(() => buildFocusTimeline(mode), [mode]);
  const isRunning = !isPaused && !leaveAction && !isSaving && !result;
  const elapsedMs = useStopwatch(isRunning, timeline.durationMs);
  const step = findFocusStep(timeline, elapsedMs);
  const isCompleted = step === undefined;

  usePreventRemove(!result?.isStored, ({ data }) => setLeaveAction(data.action));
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
      cyclesDone: step?.cyclesDone ?? FOCUS_CYCLE_COUNT,
      completed: isCompleted,
      createdAt: clock.getNow().toISOString(),
    };
  }

  function saveAndShowResult(session: FocusSession): void {
    void runTask(async () => setResult({ session, isStored: await saveFocusSession(session) }));
  }

  const hasBothRatings = ratings.calmBefore !== null && ratings.calmAfter !== null;

  function confirmLeave(action: NavigationAction): void {
    if (result) {
      navigation.dispatch(action);
      return;
    }
    const session = createSession(NO_RATINGS);
    void runTask(async () => {
      if (await saveFocusSession(session)) navigation.dispatch(action);
      else setResult({ session, isStored: false });
    });
  }

  function getStage(): {
    content: ReactElement;
    footer: ReactElement;
    leavePrompt: keyof typeof LEAVE_PROMPTS;
  } {
    if (result) {
      return {
        leavePrompt: 'unsaved',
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
    if (!step) {
      return {
        leavePrompt: 'rating',
        content: <CalmRatingForm ratings={ratings} onChange={setRatings} />,
        footer: (
          <Button
            label="Save session"
            isDisabled={!hasBothRatings}
            onPress={() => saveAndShowResult(createSession(ratings))}
          />
        ),
      };
    }
    return {
      leavePrompt: 'breathing',
      content: (
        <BreathingGuide
          timeline={timeline}
          step={step}
          elapsedMs={elapsedMs}
          isPaused={!isRunning}
          cue={cue}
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

  const { content, footer, leavePrompt } = getStage();
  const { name, seconds } = FOCUS_MODE_DETAILS[mode];
  return (
    <Screen
      glowColor="focusAccent"
      isScrollable={leavePrompt !== 'breathing'}
      header={<StackHeader isModal title={`${name} · ${seconds.join('-')}`} />}
      footer={footer}
    >
      {content}
      {leaveAction && (
        <ConfirmSheet
          {...LEAVE_PROMPTS[leavePrompt]}
          onConfirm={() => confirmLeave(leaveAction)}
          onClose={() => setLeaveAction(undefined)}
        />
      )}
    </Screen>
  );
}
