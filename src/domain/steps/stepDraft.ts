import isEqual from 'fast-deep-equal';

import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import type {Gait, StepContent} from '../dressageTest/types';
import {classifyRoute} from '../figures/classifyRoute';
import type {Figure} from '../figures/types';
import type {Point} from '../geometry/point.worklet';
import type {LineStyle, Path} from '../path/types';
import {findPathMarkers} from '../split/findPathMarkers';
import {recognizeSteps} from '../split/recognizeSteps';
import {adaptFigure, isCurvedFigure} from './chooseFigure';
import {getCarriedGait} from './stepContext';
import {buildStepPath} from './stepPath';
import type {StepContext, SuggestText} from './types';

/** What the user has entered for one step. The rest of the step follows from it. */
export interface StepDraft extends LineStyle {
  markers: string[];
  gait: Gait;
  notes?: string;
  /** Absent while the step has its suggested text. */
  typedText?: string;
  /** The generated path's figure. It is kept while the markers allow none, so a wrong tap does not lose it. */
  figure?: Figure;
  /** Replaces the generated path. */
  drawnPath?: Path;
}

/** Returns an empty draft that carries on the gait and line style of `previousSteps`. */
export function createStepDraft(
  previousSteps: StepContent[],
  defaultStyle: LineStyle,
): StepDraft {
  const {color, dash} = previousSteps.at(-1) ?? defaultStyle;
  return {markers: [], gait: getCarriedGait(previousSteps), color, dash};
}

export function toStepDraft(
  step: StepContent,
  context: StepContext,
  suggestText: SuggestText,
): StepDraft {
  const {markers, gait, color, dash, notes, text, path} = step;
  return {
    markers,
    gait,
    color,
    dash,
    notes,
    typedText: text === suggestText(step, context) ? undefined : text,
    figure: path?.figure,
    drawnPath: path?.source === 'drawn' ? path : undefined,
  };
}

export function resolveStepDraft(
  {typedText, figure, drawnPath, ...fields}: StepDraft,
  context: StepContext,
  suggestText: SuggestText,
): StepContent {
  const {markers, gait} = fields;
  const path =
    drawnPath ??
    buildStepPath(
      {
        markers,
        gait,
        figure:
          gait === 'reinBack'
            ? undefined
            : adaptFigure(figure, markers, context),
      },
      context,
    );
  const text = typedText ?? suggestText({markers, gait, path}, context);
  return {...fields, path, text};
}

/** A drawn path keeps its points. */
export function setStepMarkers(
  draft: StepDraft,
  markers: string[],
  context: StepContext,
): StepDraft {
  const drawnPath = draft.drawnPath && {
    ...draft.drawnPath,
    figure: adaptFigure(draft.drawnPath.figure, markers, context),
  };
  return {...draft, markers, drawnPath};
}

/** Returns the one figure, if any, that `points` form at `markers`. It gives the step its suggested text. */
function recognizeFigure(
  points: Point[],
  markers: string[],
  arenaSize: ArenaSize,
): Figure | undefined {
  if (!isEqual(markers, findPathMarkers(points, arenaSize))) {
    return undefined;
  }
  const figures = recognizeSteps(points, ARENA_LAYOUTS[arenaSize]).map(
    ({figure}) => figure,
  );
  if (figures.every(figure => figure && !isCurvedFigure(figure))) {
    return classifyRoute(markers, arenaSize);
  }
  return figures.length === 1 ? figures[0] : undefined;
}

export function setDrawnPath(
  draft: StepDraft,
  points: Point[],
  markers: string[],
  {arenaSize}: StepContext,
): StepDraft {
  const figure = recognizeFigure(points, markers, arenaSize);
  return {
    ...draft,
    markers,
    figure: draft.figure ?? figure,
    drawnPath: {points, source: 'drawn', figure},
  };
}
