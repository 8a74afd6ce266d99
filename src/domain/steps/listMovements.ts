import isEqual from 'fast-deep-equal';

import type {ArenaSize} from '../arena/arenaLayout';
import {describePart, type PartDescription} from './describePart';
import {listSections} from './listSections';
import {getEndLocation, getStartLocation, type Location} from './location';
import {divideTappedRoute} from './partLine';
import {DEFAULT_GAIT, isTravel} from './parts';
import type {StepPart} from './types';

/** One clause of a suggested text. */
export interface Movement {
  description: PartDescription;
  markers: string[];
  start: Location;
  end: Location;
  startsStep: boolean;
  /** How often a circle is driven. */
  repeatCount: number;
}

/** Returns a part for each figure and stop. A change of gait or pen does not divide a figure. */
function listFigureParts(parts: StepPart[], arenaSize: ArenaSize): StepPart[] {
  const routeParts = parts.flatMap(part =>
    divideTappedRoute(
      {...part, chosenGait: undefined, lineStyle: undefined},
      arenaSize,
    ),
  );
  return listSections(routeParts, DEFAULT_GAIT, arenaSize).map(
    section => section.part,
  );
}

function buildMovement(
  part: StepPart,
  previous: StepPart | undefined,
  startsStep: boolean,
  arenaSize: ArenaSize,
): Movement {
  const {markers} = part;
  const stopLocation =
    !isTravel(part) && previous && isEqual(markers, previous.markers.slice(-1))
      ? getEndLocation(previous, arenaSize)
      : undefined;
  return {
    description: describePart(part, previous, arenaSize),
    markers,
    start: stopLocation ?? getStartLocation(part, arenaSize),
    end: stopLocation ?? getEndLocation(part, arenaSize),
    startsStep,
    repeatCount: 1,
  };
}

function isSameCircle(first: Movement, second: Movement): boolean {
  return (
    first.description.kind === 'circle' &&
    isEqual(first.description, second.description) &&
    isEqual(first.start, second.start)
  );
}

function isStopMovement({description: {kind}}: Movement): boolean {
  return kind === 'halt' || kind === 'reinBack';
}

/** Following the track is named only when the step has no other figure, or to say where it ends. */
function omitTrack(movements: Movement[]): Movement[] {
  const followsTrack = (movement: Movement): boolean =>
    movement.description.kind === 'followTrack';
  const hasOtherFigure = movements.some(
    movement => !followsTrack(movement) && !isStopMovement(movement),
  );
  return movements.filter(
    movement =>
      !followsTrack(movement) ||
      (!hasOtherFigure && movement === movements.find(followsTrack)) ||
      (movement === movements.at(-1) && movement.end.length > 1),
  );
}

/** Returns what a caller would say for the `parts` of one step, after the travelling part `previousTravel`. */
export function listMovements(
  parts: StepPart[],
  previousTravel: StepPart | undefined,
  arenaSize: ArenaSize,
): Movement[] {
  const movements: Movement[] = [];
  let previous =
    previousTravel && divideTappedRoute(previousTravel, arenaSize).at(-1);
  for (const part of listFigureParts(parts, arenaSize)) {
    const movement = buildMovement(
      part,
      previous,
      movements.length === 0,
      arenaSize,
    );
    const lastMovement = movements.at(-1);
    if (lastMovement && isSameCircle(lastMovement, movement)) {
      lastMovement.repeatCount++;
    } else {
      movements.push(movement);
    }
    previous = isTravel(part) ? part : previous;
  }
  return omitTrack(movements);
}
