import isEqual from 'fast-deep-equal';

import {ARENA_LAYOUTS, type ArenaSize} from '../arena/arenaLayout';
import {clampToArena} from '../arena/arenaPosition.worklet';
import type {Gait, StepContent} from '../dressageTest/types';
import type {Figure} from '../figures/types';
import {movePoint, roundPoint, type Point} from '../geometry/point.worklet';
import {removeRepeatedPoints} from '../geometry/removeRepeatedPoints';
import {buildMarkerPath} from '../path/buildMarkerPath';
import type {Line, Path} from '../path/types';
import {getPoseAtMarker} from './stepContext';
import type {StepContext, StepRoute} from './types';

const REIN_BACK_DISTANCE_M = 3;

interface PathInput {
  markers: string[];
  gait: Gait;
  figure?: Figure;
}

function isReinBackAtMarker({markers, gait, figure}: PathInput): boolean {
  return gait === 'reinBack' && markers.length === 1 && !figure;
}

function buildReinBackPoints(letter: string, context: StepContext): Point[] {
  const {point, heading} = getPoseAtMarker(letter, context);
  const end = clampToArena(
    movePoint(point, heading, -REIN_BACK_DISTANCE_M),
    ARENA_LAYOUTS[context.arenaSize],
  );
  return removeRepeatedPoints([point, roundPoint(end)]);
}

/** Generates a step's path from its markers. Returns undefined when the step does not travel. */
export function buildStepPath(
  input: PathInput,
  context: StepContext,
): Path | undefined {
  const {markers, figure} = input;
  const points = isReinBackAtMarker(input)
    ? buildReinBackPoints(markers[0], context)
    : buildMarkerPath(markers, context.arenaSize, figure);
  return points.length > 1 ? {points, source: 'markers', figure} : undefined;
}

/** Replaces a path that was recognised as a figure with that figure's exact line. */
export function snapToFigure(
  path: Path,
  markers: string[],
  arenaSize: ArenaSize,
): Path {
  const {figure} = path;
  return figure
    ? {
        points: buildMarkerPath(markers, arenaSize, figure),
        source: 'markers',
        figure,
      }
    : path;
}

/** Rebuilds each generated rein back, whose path depends on the steps before it. */
export function alignReinBacks<T extends StepRoute>(
  steps: T[],
  arenaSize: ArenaSize,
): T[] {
  const alignedSteps: T[] = [];
  for (const step of steps) {
    const input = {
      markers: step.markers,
      gait: step.gait,
      figure: step.path?.figure,
    };
    const path =
      isReinBackAtMarker(input) && step.path?.source !== 'drawn'
        ? buildStepPath(input, {arenaSize, previousSteps: alignedSteps})
        : step.path;
    alignedSteps.push(isEqual(path, step.path) ? step : {...step, path});
  }
  return alignedSteps;
}

const NO_POINTS: Point[] = [];

export function getStepLine({
  path,
  color,
  dash,
}: Omit<StepContent, 'text' | 'gait' | 'markers'>): Line {
  return {points: path?.points ?? NO_POINTS, color, dash};
}
