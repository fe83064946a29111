import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type EditorDraft, getDraftTexts } from '../../domain/editorDraft';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useInitialState } from '../../hooks/useInitialState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { commonStyles } from '../../theme/commonStyles';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

const EDITORS = {
  plan: { routeName: 'PlanEditor', title: 'Finish your plan?' },
  journal: { routeName: 'JournalEditor', title: 'Finish your entry?' },
} as const;

const EXCERPT_LINE_COUNT = 3;

/** Offers each draft that was stored before this launch, one at a time. Only Discard deletes one. */
export function DraftRecovery(): ReactElement | null {
  const launchDraftIds = useInitialState(({ editorDrafts }) => editorDrafts.map(({ id }) => id));
  const [pendingIds, setPendingIds] = useState(launchDraftIds);
  const draft = useAppState(({ editorDrafts }) =>
    editorDrafts.findLast(({ id }) => pendingIds.includes(id)),
  );
  const isFocused = useIsFocused();
  if (!draft || !isFocused) return null;
  return (
    <DraftSheet
      key={draft.id}
      draft={draft}
      onClose={() => setPendingIds(pendingIds.filter((id) => id !== draft.id))}
    />
  );
}

function DraftSheet({ draft, onClose }: { draft: EditorDraft; onClose: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const { deleteDraft } = useActions();
  const { routeName, title } = EDITORS[draft.editor];
  const texts = getDraftTexts(draft);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      renderFooter={(close) => (
        <>
          <Button
            label="Keep editing"
            onPress={() => close(() => navigation.navigate(routeName, { draftId: draft.id }))}
          />
          <Button
            label="Discard"
            variant="secondary"
            onPress={() => close(() => void deleteDraft(draft.id))}
          />
        </>
      )}
    >
      <AppText color="mutedText">
        Floodlit closed before you saved. Your changes are still here.
      </AppText>
      {texts.length > 0 && (
        <Card style={commonStyles.stack}>
          {texts.map((text, index) => (
            <AppText
              key={index}
              variant={index === 0 ? 'bodyBold' : 'body'}
              numberOfLines={EXCERPT_LINE_COUNT}
            >
              {text}
            </AppText>
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}
