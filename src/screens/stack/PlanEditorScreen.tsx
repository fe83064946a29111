import type { ReactElement } from 'react';
import { EditorShell } from '../../components/editor/EditorShell';
import { PlanFields } from '../../components/planEditor/PlanFields';
import { DeletePlanSheet } from '../../components/plans/DeletePlanSheet';
import { createPlanFormSchema, getPlanFormSetup, keepStoredTicks } from '../../domain/planForm';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useEditorForm } from '../../hooks/useEditorForm';
import { useInitialState } from '../../hooks/useInitialState';
import { useRecentCues } from '../../hooks/useRecentCues';
import type { StackScreenProps } from '../../navigation/routes';

const TITLES = { create: 'New plan', duplicate: 'Duplicate plan', edit: 'Edit plan' };

export function PlanEditorScreen({
  navigation,
  route,
}: StackScreenProps<'PlanEditor'>): ReactElement {
  const { clock, createId } = useServices();
  const { savePlan, deletePlan } = useActions();
  const recentCues = useRecentCues();

  const { recordId, mode, storedPlan, initialValues, ...suggestions } = useInitialState((state) => {
    const { planId, draftId, duplicateOfPlanId } = route.params ?? {};
    const id = planId ?? draftId ?? createId();
    const request = { planId: id, duplicateOfPlanId };
    return { recordId: id, ...getPlanFormSetup(request, state, clock.getNow(), createId) };
  });
  const isNewPlan = mode !== 'edit';
  const schema = createPlanFormSchema(isNewPlan, clock.getNow);
  const editorForm = useEditorForm({
    editor: 'plan',
    recordId,
    schema,
    initialValues,
    reconcileDraft: (values) => keepStoredTicks(values, initialValues),
  });

  const returnToList = (): void => navigation.popTo('Tabs', { screen: 'Prepare' });

  return (
    <EditorShell
      editorForm={editorForm}
      title={TITLES[mode]}
      saveRecord={(values) =>
        savePlan({
          ...values,
          id: recordId,
          label: values.label || undefined,
          note: values.note || undefined,
        })
      }
      navigateAfterSave={isNewPlan ? returnToList : navigation.goBack}
      deletion={
        storedPlan && {
          renderConfirmation: (sheetProps) => <DeletePlanSheet plan={storedPlan} {...sheetProps} />,
          deleteRecord: () => deletePlan(recordId),
          navigateAfterDelete: returnToList,
        }
      }
    >
      <PlanFields
        form={editorForm.form}
        isNewPlan={isNewPlan}
        recentCues={recentCues}
        {...suggestions}
      />
    </EditorShell>
  );
}
