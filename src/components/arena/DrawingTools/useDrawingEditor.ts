import {useLayoutEffect, useRef, useState} from 'react';

import type {CanvasDrawing} from 'components/arena/ArenaCanvas';
import {useToast} from 'components/layout/Toast';
import type {Drawing, DrawingResult} from 'domain/drawing/drawing';
import {drawSegment} from 'domain/drawing/drawSegment';
import {
  clearDrawing,
  redoInput,
  undoInput,
  type RedoEntry,
} from 'domain/drawing/history';
import {
  choosePenGait,
  choosePenStyle,
  getPen,
  type Pen,
} from 'domain/drawing/pen';
import {toggleEndStop} from 'domain/drawing/toggleEndStop';
import {joinSteps} from 'domain/editing/joinSteps';
import type {LineStyle} from 'domain/path/types';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import {listParts} from 'domain/steps/parts';
import {resolveParts} from 'domain/steps/resolveParts';
import {resolveSteps} from 'domain/steps/resolveSteps';
import type {StepContext, StopKind, TravelGait} from 'domain/steps/types';
import {translate} from 'i18n';
import {formatDrawingProblem, formatStepProblem} from 'i18n/format';

export interface DrawingEditor {
  drawing: Drawing;
  /** What `ArenaCanvas` shows and calls. */
  canvas: CanvasDrawing;
  pen: Pen;
  canRedo: boolean;
  chooseGait(gait: TravelGait): void;
  chooseLineStyle(lineStyle: LineStyle): void;
  toggleStop(kind: StopKind): void;
  joinLastSteps(): void;
  undo(): void;
  redo(): void;
  clear(): void;
}

/** The commands of Draw. The caller holds `drawing`, in the store or in its own state. */
export function useDrawingEditor(
  drawing: Drawing,
  context: StepContext,
  onChange: (drawing: Drawing) => void,
): DrawingEditor {
  const {arenaSize, previousSteps} = context;
  const showToast = useToast();
  const [redoStack, setRedoStack] = useState({
    arenaSize,
    entries: [] as RedoEntry[],
  });
  // The entries hold coordinates, so a change of arena invalidates them.
  const redoEntries =
    redoStack.arenaSize === arenaSize ? redoStack.entries : [];
  const redoEntry = redoEntries.at(-1);
  const redoneDrawing = redoEntry && redoInput(drawing, redoEntry);
  const pen = getPen(drawing, context);

  // A pause and a lift can both arrive between two renders.
  const latestDrawing = useRef(drawing);
  useLayoutEffect(() => {
    latestDrawing.current = drawing;
  }, [drawing]);

  function commitDrawing(nextDrawing: Drawing, entries: RedoEntry[]): void {
    latestDrawing.current = nextDrawing;
    setRedoStack({arenaSize, entries});
    onChange(nextDrawing);
  }

  /** Returns whether the input changed the drawing or met a limit. */
  function commitInput(result: DrawingResult): boolean {
    const isChanged = result.drawing !== latestDrawing.current;
    if (isChanged) {
      commitDrawing(result.drawing, []);
    }
    if (result.problem) {
      showToast(formatDrawingProblem(result.problem));
    }
    return isChanged || result.problem !== undefined;
  }

  function joinLastSteps(): void {
    const [first, second] = drawing.steps.slice(-2);
    const step = joinSteps(first, second);
    const problem = findFirstStepProblem(step);
    if (problem) {
      showToast(formatStepProblem(problem));
    } else {
      onChange({...drawing, steps: [...drawing.steps.slice(0, -2), step]});
    }
  }

  return {
    drawing,
    canvas: {
      steps: resolveSteps(drawing.steps, arenaSize, previousSteps),
      lineStyle: pen.lineStyle,
      lastPart: resolveParts(
        listParts([...previousSteps, ...drawing.steps]),
        arenaSize,
      ).at(-1),
      onSegment: segment =>
        commitInput(drawSegment(latestDrawing.current, segment, context)),
      onEmptyStroke: () => showToast(translate('sketchboard.tapHint')),
    },
    pen,
    canRedo: redoneDrawing !== undefined,
    chooseGait: gait => onChange(choosePenGait(drawing, gait, context)),
    chooseLineStyle: lineStyle =>
      onChange(choosePenStyle(drawing, lineStyle, context)),
    toggleStop: kind => commitInput(toggleEndStop(drawing, kind, context)),
    joinLastSteps,
    undo: () => {
      const result = undoInput(drawing, context);
      commitDrawing(
        result.drawing,
        result.redoEntry ? [...redoEntries, result.redoEntry] : [],
      );
    },
    redo: () =>
      redoneDrawing && commitDrawing(redoneDrawing, redoEntries.slice(0, -1)),
    clear: () => {
      commitDrawing(clearDrawing(drawing), []);
      showToast(translate('sketchboard.cleared'));
    },
  };
}
