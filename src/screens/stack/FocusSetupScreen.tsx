import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, ScrollView, type ScrollViewInstance, View } from 'react-native';
import * as v from 'valibot';
import { CuePicker } from '../../components/cues/CuePicker';
import { FocusModeCard } from '../../components/focus/FocusModeCard';
import { Button } from '../../components/ui/Button';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { cueSchema, PRESET_CUES } from '../../domain/cues';
import { FOCUS_MODES, type FocusMode } from '../../domain/focus';
import { findImminentPlan } from '../../domain/planSchedule';
import { useServices } from '../../hooks/useAppStore';
import { usePlanSchedule } from '../../hooks/usePlanSchedule';
import { useRecentCues } from '../../hooks/useRecentCues';
import type { StackScreenProps } from '../../navigation/routes';
import { commonStyles } from '../../theme/commonStyles';
import { formatKickoff } from '../../utils/formatMatchday';
import { formatPlanTitle } from '../../utils/formatText';

const NO_PLAN_ID = '';
const UPCOMING_OPTION_COUNT = 4;

export function FocusSetupScreen({
  navigation,
  route,
}: StackScreenProps<'FocusSetup'>): ReactElement {
  const { clock } = useServices();
  const [openedAt] = useState(clock.getNow);
  const { upcoming, past } = usePlanSchedule(openedAt);
  const recentCues = useRecentCues();
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  const initialPlan = route.params
    ? [...upcoming, ...past].find(({ id }) => id === route.params?.planId)
    : findImminentPlan(upcoming, openedAt);
  const plans = upcoming.slice(0, UPCOMING_OPTION_COUNT);
  if (initialPlan && !plans.includes(initialPlan)) plans.push(initialPlan);

  const [mode, setMode] = useState<FocusMode>('calm');
  const [planId, setPlanId] = useState(initialPlan?.id ?? NO_PLAN_ID);
  const [cue, setCue] = useState(initialPlan?.focusCue ?? recentCues[0] ?? PRESET_CUES[0]);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const cueResult = v.safeParse(cueSchema, cue);
  const isCueErrorVisible = isSubmitted || cue.trim() !== '';

  function getPlanLabel(optionId: string): string {
    const plan = plans.find(({ id }) => id === optionId);
    if (!plan) return 'No match';
    return `${formatPlanTitle(plan)} · ${formatKickoff(plan, openedAt, clock.uses24HourClock())}`;
  }

  function linkPlan(optionId: string): void {
    setPlanId(optionId);
    const plan = plans.find(({ id }) => id === optionId);
    if (plan) setCue(plan.focusCue);
  }

  function startSession(): void {
    setIsSubmitted(true);
    if (!cueResult.success) {
      scrollViewRef.current?.scrollTo({ y: 0 });
      return;
    }
    Keyboard.dismiss();
    // Replaced, so that the session returns to the screen that opened this one.
    navigation.replace('FocusSession', {
      mode,
      cue: cueResult.output,
      planId: planId || undefined,
    });
  }

  return (
    <Screen
      glowColor="focusAccent"
      isScrollable={false}
      header={<StackHeader title="Focus" />}
      footer={<Button label="Start" icon="play" onPress={startSession} />}
    >
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={commonStyles.screenContent}
      >
        <CuePicker
          label="Your cue"
          value={cue}
          onChange={setCue}
          recentCues={recentCues}
          error={isCueErrorVisible ? cueResult.issues?.[0].message : undefined}
        />
        <Field label="Mode" hint="Six breaths">
          <View role="radiogroup" aria-label="Mode" style={commonStyles.stack}>
            {FOCUS_MODES.map((option) => (
              <FocusModeCard
                key={option}
                mode={option}
                isSelected={option === mode}
                onPress={() => setMode(option)}
              />
            ))}
          </View>
        </Field>
        {plans.length > 0 && (
          <Field label="For a match" hint="Optional">
            <ChipGroup
              label="For a match"
              options={[...plans.map(({ id }) => id), NO_PLAN_ID]}
              value={planId}
              onChange={linkPlan}
              getOptionLabel={getPlanLabel}
            />
          </Field>
        )}
      </ScrollView>
    </Screen>
  );
}
