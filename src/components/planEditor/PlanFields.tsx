import { memo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import {
  GOAL_MAX_LENGTH,
  IMPROVE_AREA_LABELS,
  IMPROVE_AREAS,
  INTENSITIES,
  INTENSITY_LABELS,
  LABEL_MAX_LENGTH,
  NOTE_MAX_LENGTH,
} from '../../domain/plan';
import type { PlanFormValues } from '../../domain/planForm';
import { CuePicker } from '../cues/CuePicker';
import { FormField } from '../editor/FormField';
import { FormTextField } from '../editor/FormTextField';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { ScalePicker } from '../ui/ScalePicker';
import { ChecklistEditor } from './ChecklistEditor';
import { KickoffPicker } from './KickoffPicker';
import { SuggestionCard } from './SuggestionCard';

type Props = {
  form: UseFormReturn<PlanFormValues>;
  isNewPlan: boolean;
  recentCues: readonly string[];
  lastImproveNote?: string;
  lastKitList?: readonly string[];
};

export const PlanFields = memo(function PlanFields(props: Props): ReactElement {
  const { form, isNewPlan, recentCues, lastImproveNote, lastKitList } = props;
  const { control, setValue } = form;
  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Opponent"
        placeholder="Team name"
        characterLimit={LABEL_MAX_LENGTH}
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField control={control} name="kickoffAt">
        {(field) => <KickoffPicker isPastAllowed={!isNewPlan} {...field} />}
      </FormField>
      {lastImproveNote !== undefined && (
        <SuggestionCard
          overline="Last time you wrote"
          text={lastImproveNote}
          actionName="Use my last note as the goal"
          onUse={() =>
            setValue('goal', lastImproveNote, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      <FormTextField
        control={control}
        name="goal"
        label="My goal"
        placeholder="One thing you can control"
        characterLimit={GOAL_MAX_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
      <FormField control={control} name="intensity">
        {({ value, onChange }) => (
          <Field label="Intensity" hint={INTENSITY_LABELS[value]}>
            <ScalePicker
              label="Intensity"
              options={INTENSITIES}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      <FormField control={control} name="improveArea">
        {({ value, onChange }) => (
          <Field label="Area to improve">
            <ChipGroup
              label="Area to improve"
              options={IMPROVE_AREAS}
              value={value}
              onChange={onChange}
              getOptionLabel={(area) => IMPROVE_AREA_LABELS[area]}
              isStretched
            />
          </Field>
        )}
      </FormField>
      <FormField control={control} name="focusCue">
        {(field, focusHandlers) => (
          // Focus events bubble from the picker's input.
          <View {...focusHandlers}>
            <CuePicker label="Focus cue" recentCues={recentCues} {...field} />
          </View>
        )}
      </FormField>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Venue, meeting time, who’s driving"
        characterLimit={NOTE_MAX_LENGTH}
        isOptional
        multiline
      />
      <ChecklistEditor control={control} lastKitList={lastKitList} />
    </>
  );
});
