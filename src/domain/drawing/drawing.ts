import {MAX_PARTS_PER_TEST, MAX_POINTS_PER_DRAWING} from '../limits';
import type {LineStyle} from '../path/types';
import {countDrawnPoints, listParts} from '../steps/parts';
import type {Step, StepContent, TravelGait} from '../steps/types';

export const GROUPINGS = ['corners', 'lifts'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** What the user had set for a step that Undo removed. Drawing its route again restores it. */
export interface UndoneStep {
  stepId: string;
  routeKey: string;
  typedText?: string;
  typedMarkers?: string[];
  /** The gait of each travelling part. Empty once the user has chosen a gait since. */
  gaits: {routeKey: string; gait: TravelGait}[];
}

/** The steps that have been drawn but not saved. Draw and Split into steps both show this list. */
export interface Drawing {
  steps: Step[];
  grouping: Grouping;
  /** The gait chosen in Draw for the travelling part with `travelIndex`. */
  gaitChoice?: {gait: TravelGait; travelIndex: number};
  /** The colour and dash chosen under Pen since the last gait. */
  lineStyle?: LineStyle;
  /** In driving order. */
  undoneSteps: UndoneStep[];
  /** The steps before Clear, until something new is drawn. */
  clearedSteps?: Step[];
}

export const EMPTY_DRAWING: Drawing = {
  steps: [],
  grouping: 'corners',
  undoneSteps: [],
};

/** The limit that each problem violates. */
export const DRAWING_PROBLEM_LIMITS = {
  tooManyParts: MAX_PARTS_PER_TEST,
  tooManyPoints: MAX_POINTS_PER_DRAWING,
};

export type DrawingProblem = keyof typeof DRAWING_PROBLEM_LIMITS;

export interface DrawingResult {
  /** With a problem, it holds as much as the limit allows. */
  drawing: Drawing;
  problem?: DrawingProblem;
}

export function findDrawingProblem(
  steps: StepContent[],
): DrawingProblem | undefined {
  const parts = listParts(steps);
  if (parts.length > MAX_PARTS_PER_TEST) {
    return 'tooManyParts';
  }
  return countDrawnPoints(parts) > MAX_POINTS_PER_DRAWING
    ? 'tooManyPoints'
    : undefined;
}
