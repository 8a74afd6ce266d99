import {useState} from 'react';

import {EMPTY_DRAFT, reconcileDraft} from 'domain/splitDraft/reconcileDraft';
import type {DraftContext, DraftStep} from 'domain/splitDraft/types';
import {suggestStepText} from 'i18n/suggestStepText';
import {useAppDispatch, useAppStore} from 'store/hooks';
import {selectStepProposals} from 'store/selectStepProposals';
import {selectTest, selectTestBody} from 'store/testSelectors';
import {saveDrawing} from 'store/testThunks';

interface Revision {
  draftSteps: DraftStep[];
  selectedIndex: number;
  /** Consecutive keystrokes in one step are undone together. */
  isTyping?: boolean;
}

interface SplitDraftState extends Revision {
  context: DraftContext;
  hasProposals: boolean;
  canUndo: boolean;
  selectStep(index: number): void;
  applyChange(change: Partial<Revision> & {draftSteps: DraftStep[]}): void;
  undo(): void;
  restart(): void;
}

/** Splits the test's drawing once, then stores each change to the result and keeps it for undo. */
export function useSplitDraft(testId: string): SplitDraftState {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  // Read once, because Save empties the drawing while the screen is still closing.
  const [{context, proposals, initialDraft}] = useState(() => {
    const {arenaSize} = selectTest(store.getState(), testId);
    const {steps, splitDraft} = selectTestBody(store.getState(), testId);
    const stepProposals = selectStepProposals(store.getState(), testId);
    return {
      context: {arenaSize, previousSteps: steps, suggestText: suggestStepText},
      proposals: stepProposals,
      initialDraft: reconcileDraft(splitDraft, stepProposals),
    };
  });
  const [revision, setRevision] = useState<Revision>({
    draftSteps: initialDraft.steps,
    selectedIndex: 0,
  });
  const [undoStack, setUndoStack] = useState<Revision[]>([]);

  function commitRevision(
    nextRevision: Revision,
    nextUndoStack: Revision[],
  ): void {
    setRevision(nextRevision);
    setUndoStack(nextUndoStack);
    dispatch(
      saveDrawing(testId, {
        splitDraft: {...initialDraft, steps: nextRevision.draftSteps},
      }),
    );
  }

  const applyChange: SplitDraftState['applyChange'] = change => {
    const continuesTyping = change.isTyping && revision.isTyping;
    commitRevision(
      {selectedIndex: revision.selectedIndex, ...change},
      continuesTyping ? undoStack : [...undoStack, revision],
    );
  };

  return {
    ...revision,
    context,
    hasProposals: proposals.length > 0,
    canUndo: undoStack.length > 0,
    selectStep: selectedIndex =>
      setRevision({draftSteps: revision.draftSteps, selectedIndex}),
    applyChange,
    undo: () =>
      commitRevision(undoStack[undoStack.length - 1], undoStack.slice(0, -1)),
    restart: () =>
      applyChange({
        draftSteps: reconcileDraft(EMPTY_DRAFT, proposals).steps,
        selectedIndex: 0,
      }),
  };
}
