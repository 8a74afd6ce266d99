import {useState} from 'react';

import {useToast} from 'components/Toast';
import {countSamples, isTap, removeLastPart} from 'domain/drawing/strokes';
import type {Stroke} from 'domain/drawing/types';
import {MAX_SAMPLES_PER_DRAWING} from 'domain/limits';
import {translate} from 'i18n';

interface Revision {
  strokes: Stroke[];
  /** The revision that the last Clear replaced. */
  beforeClear?: Revision;
}

interface History extends Revision {
  redoStack: Revision[];
}

export interface StrokeHistory {
  canUndo: boolean;
  canRedo: boolean;
  canClear: boolean;
  addStroke(stroke: Stroke): void;
  undo(): void;
  redo(): void;
  clear(): void;
}

/** Undo works on the strokes themselves, so it also reaches those drawn before a restart. */
export function useStrokeHistory(
  strokes: Stroke[],
  onChange: (strokes: Stroke[]) => void,
): StrokeHistory {
  const showToast = useToast();
  const [lastHistory, setLastHistory] = useState<History>();
  // Saving the strokes as steps, or mapping them to another arena, starts a new history.
  const {redoStack, ...revision}: History =
    lastHistory?.strokes === strokes ? lastHistory : {strokes, redoStack: []};

  function commitRevision(
    nextRevision: Revision | undefined,
    nextRedoStack: Revision[],
  ): void {
    if (nextRevision) {
      setLastHistory({...nextRevision, redoStack: nextRedoStack});
      onChange(nextRevision.strokes);
    }
  }

  function addStroke(stroke: Stroke): void {
    const freeSampleCount = MAX_SAMPLES_PER_DRAWING - countSamples(strokes);
    const keptStroke = {
      ...stroke,
      points: stroke.points.slice(0, freeSampleCount),
    };
    if (stroke.points.length > freeSampleCount) {
      showToast(
        translate('sketchboard.drawingFull', {limit: MAX_SAMPLES_PER_DRAWING}),
      );
    } else if (isTap(stroke)) {
      showToast(translate('sketchboard.tapHint'));
    }
    if (!isTap(keptStroke)) {
      commitRevision({...revision, strokes: [...strokes, keptStroke]}, []);
    }
  }

  return {
    canUndo: strokes.length > 0 || revision.beforeClear !== undefined,
    canRedo: redoStack.length > 0,
    canClear: strokes.length > 0,
    addStroke,
    undo: () =>
      commitRevision(
        strokes.length > 0
          ? {...revision, strokes: removeLastPart(strokes)}
          : revision.beforeClear,
        [...redoStack, revision],
      ),
    redo: () => commitRevision(redoStack.at(-1), redoStack.slice(0, -1)),
    clear: () => {
      commitRevision({strokes: [], beforeClear: revision}, []);
      showToast(translate('sketchboard.cleared'));
    },
  };
}
