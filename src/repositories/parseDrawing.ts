import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import type {StepContext} from 'domain/steps/types';

import {buildDrawingSchema, buildUndoneSchema} from './drawingSchemas';
import {convertDrawing} from './format1/convertDrawing';
import {
  buildSplitSchema,
  strokesSchema,
  type Format1Stroke,
} from './format1/schemas';
import {parseRecord, type ParseResult} from './recordFormat';

/** Each is null when the test has no such record. */
interface DrawingJson {
  drawingJson: string | null;
  undoneJson: string | null;
  /** It applies to a format 1 drawing only. */
  splitJson: string | null;
}

function parseFormat1Drawing(
  strokes: Format1Stroke[],
  splitJson: string | null,
  context: StepContext,
): ParseResult<Drawing> {
  const split =
    splitJson === null
      ? {value: {proposalKeys: [], steps: []}}
      : parseRecord(splitJson, buildSplitSchema(context.arenaSize));
  return split.problem
    ? {problem: split.problem}
    : {value: convertDrawing(strokes, split.value, context)};
}

export function parseDrawing(
  {drawingJson, undoneJson, splitJson}: DrawingJson,
  context: StepContext,
): ParseResult<Drawing> {
  if (drawingJson === null) {
    return {value: EMPTY_DRAWING};
  }
  const {value, problem} = parseRecord(
    drawingJson,
    buildDrawingSchema(context.arenaSize).or(strokesSchema),
  );
  if (problem) {
    return {problem};
  }
  if ('strokes' in value) {
    return parseFormat1Drawing(value.strokes, splitJson, context);
  }
  // A drawing is complete without its undone steps.
  const undone = parseRecord(undoneJson, buildUndoneSchema(context.arenaSize));
  return {value: {...value, undoneSteps: undone.value?.undoneSteps ?? []}};
}
