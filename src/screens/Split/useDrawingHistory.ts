import {useState} from 'react';

import type {Drawing} from 'domain/drawing/drawing';
import {useAppDispatch, useAppStore} from 'store/hooks';
import {settingsChanged} from 'store/settingsSlice';
import {selectDrawing} from 'store/testSelectors';
import {saveDrawing} from 'store/testThunks';

export interface Revision {
  drawing: Drawing;
  stepIndex: number;
  /** A part of the selected section. Absent while the whole step is selected. */
  partIndex?: number;
  /** The text field's content during a run of keystrokes, which are undone together. */
  inputText?: string;
}

export interface DrawingHistory {
  revision: Revision;
  canUndo: boolean;
  selectStep(stepIndex: number, partIndex?: number): void;
  applyChange(change: Partial<Revision>): void;
  endTyping(): void;
  undoChange(): void;
}

/** Stores each change to the test's drawing at once, and keeps it for Undo. */
export function useDrawingHistory(testId: string): DrawingHistory {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  // Not subscribed, because Save empties the stored drawing while the screen is still closing.
  const [revision, setRevision] = useState<Revision>(() => ({
    drawing: selectDrawing(store.getState(), testId),
    stepIndex: 0,
  }));
  const [undoStack, setUndoStack] = useState<Revision[]>([]);

  function commitRevision(nextRevision: Revision): void {
    const {drawing} = nextRevision;
    setRevision(nextRevision);
    dispatch(saveDrawing(testId, drawing));
    if (drawing.grouping !== revision.drawing.grouping) {
      dispatch(settingsChanged({grouping: drawing.grouping}));
    }
  }

  function applyChange(change: Partial<Revision>): void {
    const oldRevision = {...revision, inputText: undefined};
    if (change.inputText === undefined || revision.inputText === undefined) {
      setUndoStack([...undoStack, oldRevision]);
    }
    commitRevision({...oldRevision, ...change});
  }

  function undoChange(): void {
    setUndoStack(undoStack.slice(0, -1));
    commitRevision(undoStack[undoStack.length - 1]);
  }

  function selectStep(stepIndex: number, partIndex?: number): void {
    setRevision(({drawing}) => ({drawing, stepIndex, partIndex}));
  }

  return {
    revision,
    canUndo: undoStack.length > 0,
    selectStep,
    applyChange,
    endTyping: () =>
      setRevision(current => ({...current, inputText: undefined})),
    undoChange,
  };
}
