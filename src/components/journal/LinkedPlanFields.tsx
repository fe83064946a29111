import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GOAL_RESULT_LABELS, GOAL_RESULTS } from '../../domain/journal';
import { getLinkablePlans, getMatchDate, type JournalFormValues } from '../../domain/journalForm';
import type { MatchPlan } from '../../domain/plan';
import { useAppState, useServices } from '../../hooks/useAppStore';
import { spacing } from '../../theme/metrics';
import { formatPlanTitle } from '../../utils/formatText';
import { FormField } from '../editor/FormField';
import { PickerButton } from '../editor/PickerButton';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { PlanChooserSheet } from './PlanChooserSheet';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

type Props = { form: UseFormReturn<JournalFormValues>; entryId: string };

/** The linked plan and, when there is one, its goal with the player's verdict. */
export function LinkedPlanFields({ form, entryId }: Props): ReactElement {
  const { control, getValues, setValue } = form;
  const { clock } = useServices();
  const plans = useAppState((state) => state.plans);
  const journalEntries = useAppState((state) => state.journalEntries);
  const planId = useWatch({ control, name: 'planId' });
  const linkedPlan = plans.find(({ id }) => id === planId);
  const [linkablePlans, setLinkablePlans] = useState<MatchPlan[]>();

  function openChooser(): void {
    setLinkablePlans(
      getLinkablePlans({ plans, journalEntries }, entryId, getValues('matchDate'), clock.getNow()),
    );
  }

  function linkPlan(plan: MatchPlan | undefined): void {
    if (plan === linkedPlan) return;
    setValue('planId', plan?.id ?? null, SET_VALUE_OPTIONS);
    setValue('goalResult', null, SET_VALUE_OPTIONS);
    if (plan) setValue('matchDate', getMatchDate(plan, clock.getNow()), SET_VALUE_OPTIONS);
  }

  return (
    <Field label="Match plan" hint="Optional">
      <PickerButton
        label="Match plan"
        valueText={linkedPlan ? formatPlanTitle(linkedPlan) : 'Link a plan'}
        icon="link"
        onPress={openChooser}
      />
      {linkedPlan && (
        <Card tint="statusWarning" style={styles.goalCard}>
          <View>
            <AppText variant="label" color="statusWarning">
              Your goal
            </AppText>
            <AppText variant="largeBold">{linkedPlan.goal}</AppText>
          </View>
          <AppText color="mutedText">Did you hit it?</AppText>
          <FormField control={control} name="goalResult">
            {({ value, onChange }) => (
              <ChipGroup
                label="Did you hit it?"
                options={GOAL_RESULTS}
                value={value ?? undefined}
                onChange={(result) => onChange(result === value ? null : result)}
                getOptionLabel={(result) => GOAL_RESULT_LABELS[result]}
                isStretched
              />
            )}
          </FormField>
        </Card>
      )}
      {linkablePlans && (
        <PlanChooserSheet
          plans={linkablePlans}
          linkedPlan={linkedPlan}
          onChoose={linkPlan}
          onClose={() => setLinkablePlans(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ goalCard: { gap: spacing.sm } });
