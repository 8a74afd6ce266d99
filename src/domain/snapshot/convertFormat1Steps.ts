import isEqual from 'fast-deep-equal';

import type {ArenaSize} from '../arena/arenaLayout';
import {createStop} from '../editing/stops';
import type {Point} from '../geometry/point.worklet';
import {fitsArena} from '../steps/fitsArena';
import {getFigureLine} from '../steps/partLine';
import {getCarriedGait, isTravel} from '../steps/parts';
import {GAIT_PENS} from '../steps/pens';
import {resolveParts} from '../steps/resolveParts';
import type {Step, StepPart} from '../steps/types';
import type {Format1Path, Format1Records, Format1Step} from './recordSchemas';

/** Returns the line that `part` has without drawn points, before any turn into a neighbour is rounded. */
function generateLine(
  part: StepPart,
  previousParts: StepPart[],
  arenaSize: ArenaSize,
): Point[] | undefined {
  return isTravel(part)
    ? getFigureLine(part, arenaSize)
    : resolveParts([...previousParts, part], arenaSize).at(-1)?.points;
}

/** Gives `part` the line of `path`. A generated line becomes drawn points if generating it again would change it. */
function applyPath(
  part: StepPart,
  {points, source, figure}: Format1Path,
  previousParts: StepPart[],
  arenaSize: ArenaSize,
): StepPart {
  const figurePart = fitsArena({...part, figure}, arenaSize)
    ? {...part, figure}
    : part;
  if (source === 'drawn') {
    return {...figurePart, drawnPoints: points};
  }
  return isEqual(generateLine(figurePart, previousParts, arenaSize), points)
    ? figurePart
    : {...figurePart, drawnPoints: points, isTidy: true};
}

function buildFirstPart(
  {gait, markers, pathId, color, dash}: Format1Step,
  previousParts: StepPart[],
): StepPart {
  const lineStyle = {color, dash};
  const isAtMarker = markers.length === 1 && pathId === undefined;
  if (gait === 'reinBack' || (gait === 'halt' && isAtMarker)) {
    return {kind: gait, markers, lineStyle};
  }
  const chosenGait = gait === 'halt' ? getCarriedGait(previousParts) : gait;
  const hasGaitPen = isEqual(lineStyle, GAIT_PENS[chosenGait]);
  return {
    kind: 'travel',
    markers,
    chosenGait,
    lineStyle: hasGaitPen ? undefined : lineStyle,
  };
}

/** A step becomes one part with typed text. A halt that has a path becomes travel in the gait before it, then a halt. */
export function convertFormat1Steps(
  {steps, paths}: Format1Records,
  arenaSize: ArenaSize,
): Step[] {
  const previousParts: StepPart[] = [];
  return steps.map(step => {
    const path = paths.find(({id}) => id === step.pathId);
    const firstPart = buildFirstPart(step, previousParts);
    const parts = [
      path ? applyPath(firstPart, path, previousParts, arenaSize) : firstPart,
    ];
    if (step.gait === 'halt' && isTravel(firstPart)) {
      parts.push(createStop('halt', firstPart));
    }
    previousParts.push(...parts);
    return {id: step.id, parts, typedText: step.text, notes: step.notes};
  });
}
