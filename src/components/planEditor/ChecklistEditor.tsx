import { type ReactElement, useState } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { CHECKLIST_MAX_ITEM_COUNT } from '../../domain/checklist';
import { createChecklist, type PlanFormValues } from '../../domain/planForm';
import { useServices } from '../../hooks/useAppStore';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { ChecklistEditorRow } from './ChecklistEditorRow';
import { SuggestionCard } from './SuggestionCard';

type Props = { control: Control<PlanFormValues>; lastKitList: readonly string[] | undefined };

export function ChecklistEditor({ control, lastKitList }: Props): ReactElement {
  const { createId } = useServices();
  const { fields, append, remove, replace } = useFieldArray({
    control,
    name: 'checklist',
    keyName: 'key',
  });
  const [addedItemId, setAddedItemId] = useState<string>();

  function addItem(): void {
    const id = createId();
    setAddedItemId(id);
    append({ id, text: '', done: false }, { shouldFocus: false });
  }

  return (
    <Field label="Kit bag" hint={`${fields.length} of ${CHECKLIST_MAX_ITEM_COUNT} items`}>
      {lastKitList && (
        <SuggestionCard
          overline="My last kit list"
          text={lastKitList.join(', ')}
          actionName="Use my last kit list"
          onUse={() => replace(createChecklist(lastKitList, createId))}
        />
      )}
      {fields.map(({ key, id }, index) => (
        <ChecklistEditorRow
          key={key}
          control={control}
          index={index}
          shouldAutoFocus={id === addedItemId}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < CHECKLIST_MAX_ITEM_COUNT ? (
        <Button label="Add item" variant="secondary" size="small" icon="add" onPress={addItem} />
      ) : (
        <AppText variant="caption" color="mutedText" isCentered>
          The bag is full. Remove an item to add another.
        </AppText>
      )}
    </Field>
  );
}
