import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import type {StepContext} from 'domain/steps/types';

import {buildDrawingSchema, buildUndoneSchema} from './drawingSchemas';
import {convertDrawing} from './format1/convertDrawing';
import {
  buildSplitSchema,
  strokesSchema,
  type Format1Stroke,
  type SplitRecord,
} from './format1/schemas';
import {parseRecord, type RecordProblem} from './recordFormat';

const EMPTY_SPLIT: SplitRecord = {proposalKeys: [], steps: []};

/** Each is null when the test has no such record. */
interface DrawingJson {
  drawingJson: string | null;
  undoneJson: string | null;
  /** It applies to a format 1 drawing only. */
  splitJson: string | null;
}

export interface ParsedDrawing {
  drawing: Drawing;
  /** Set when a record of the drawing cannot be read. `drawing` then has the readable strokes, if any. */
  drawingProblem?: RecordProblem;
}

function parseFormat1Drawing(
  strokes: Format1Stroke[],
  splitJson: string | null,
  context: StepContext,
): ParsedDrawing {
  const split = parseRecord(splitJson, buildSplitSchema(context.arenaSize));
  return {
    drawing: convertDrawing(strokes, split.value ?? EMPTY_SPLIT, context),
    drawingProblem: splitJson === null ? undefined : split.problem,
  };
}

export function parseDrawing(
  {drawingJson, undoneJson, splitJson}: DrawingJson,
  context: StepContext,
): ParsedDrawing {
  if (drawingJson === null) {
    return {drawing: EMPTY_DRAWING};
  }
  const {value, problem} = parseRecord(
    drawingJson,
    buildDrawingSchema(context.arenaSize).or(strokesSchema),
  );
  if (problem) {
    return {drawing: EMPTY_DRAWING, drawingProblem: problem};
  }
  if ('strokes' in value) {
    return parseFormat1Drawing(value.strokes, splitJson, context);
  }
  // A drawing is complete without its undone steps.
  const undone = parseRecord(undoneJson, buildUndoneSchema(context.arenaSize));
  return {drawing: {...value, undoneSteps: undone.value?.undoneSteps ?? []}};
}
