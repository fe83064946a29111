import { memo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { ONE_TO_TEN } from '../../domain/fields';
import { POSITION_LABELS, REFLECTION_MAX_LENGTH } from '../../domain/journal';
import type { JournalFormValues } from '../../domain/journalForm';
import { FormField } from '../editor/FormField';
import { FormTextField } from '../editor/FormTextField';
import { Field } from '../ui/Field';
import { ScalePicker } from '../ui/ScalePicker';
import { FinalScorePicker } from './FinalScorePicker';
import { LinkedPlanFields } from './LinkedPlanFields';
import { MatchDatePicker } from './MatchDatePicker';
import { MoodPicker } from './MoodPicker';
import { PositionPicker } from './PositionPicker';

type Props = { form: UseFormReturn<JournalFormValues>; entryId: string };

export const JournalFields = memo(function JournalFields({ form, entryId }: Props): ReactElement {
  const { control, getFieldState, trigger } = form;

  // The error for two empty texts is on `wentWell`, and typing in `improve` resolves it too.
  function revalidateWentWell(): void {
    if (getFieldState('wentWell').invalid) void trigger('wentWell');
  }

  return (
    <>
      <FormField control={control} name="matchDate">
        {(field) => <MatchDatePicker {...field} />}
      </FormField>
      <LinkedPlanFields form={form} entryId={entryId} />
      <FormField control={control} name="rating">
        {({ value, onChange, error }) => (
          <Field label="My rating" error={error}>
            <ScalePicker label="Rating" options={ONE_TO_TEN} value={value} onChange={onChange} />
          </Field>
        )}
      </FormField>
      <FormField control={control} name="mood">
        {({ value, onChange, error }) => (
          <Field label="Mood" error={error}>
            <MoodPicker value={value} onChange={onChange} />
          </Field>
        )}
      </FormField>
      <FormField control={control} name="position">
        {({ value, onChange, error }) => (
          <Field label="Position" hint={POSITION_LABELS[value]} error={error}>
            <PositionPicker value={value} onChange={onChange} />
          </Field>
        )}
      </FormField>
      <FormTextField
        control={control}
        name="wentWell"
        label="What went well"
        placeholder="One moment you’d do again"
        characterLimit={REFLECTION_MAX_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="improve"
        label="What needs improvement"
        placeholder="It can be your next goal"
        characterLimit={REFLECTION_MAX_LENGTH}
        multiline
        onChangeText={revalidateWentWell}
      />
      <FormField control={control} name="finalScore">
        {({ value, onChange }) => <FinalScorePicker value={value} onChange={onChange} />}
      </FormField>
    </>
  );
});
