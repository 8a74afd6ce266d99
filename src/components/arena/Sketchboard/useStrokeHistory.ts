import {useState} from 'react';

import {useToast} from 'components/layout/Toast';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {
  countSamples,
  isTap,
  mapStrokesToArena,
  removeLastPart,
} from 'domain/drawing/strokes';
import type {Stroke} from 'domain/drawing/types';
import {MAX_SAMPLES_PER_DRAWING} from 'domain/limits';
import {translate} from 'i18n';

interface Revision {
  strokes: Stroke[];
  /** The arena that `strokes` were in. A quick sketch can change it after a Clear. */
  arenaSize: ArenaSize;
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
  arenaSize: ArenaSize,
  onChange: (strokes: Stroke[]) => void,
): StrokeHistory {
  const showToast = useToast();
  const [lastHistory, setLastHistory] = useState<History>();
  // Saving the strokes as steps, or mapping them to another arena, starts a new history.
  const {redoStack, ...revision}: History =
    lastHistory?.strokes === strokes
      ? {...lastHistory, arenaSize}
      : {strokes, arenaSize, redoStack: []};

  function commitRevision(
    nextRevision: Revision | undefined,
    nextRedoStack: Revision[],
  ): void {
    if (nextRevision) {
      const nextStrokes = mapStrokesToArena(
        nextRevision.strokes,
        nextRevision.arenaSize,
        arenaSize,
      );
      setLastHistory({
        ...nextRevision,
        strokes: nextStrokes,
        arenaSize,
        redoStack: nextRedoStack,
      });
      onChange(nextStrokes);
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
      commitRevision({strokes: [], arenaSize, beforeClear: revision}, []);
      showToast(translate('sketchboard.cleared'));
    },
  };
}
