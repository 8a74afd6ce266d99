import type {ArenaSize} from '../arena/arenaLayout';
import {listSections} from '../steps/listSections';
import {getEndLetter} from '../steps/markers';
import {followsMarkers} from '../steps/partLine';
import {getCarriedGait, isTravel, listParts} from '../steps/parts';
import type {StepContext, StepPart, TravelGait} from '../steps/types';
import {finishSteps} from './finishSteps';
import {setPartFigure} from './partFigures';
import {setPartMarkers} from './setPartMarkers';

/** What the Step Editor edits at once: a travelling part, then its halt and its rein back, if any. */
export type PartGroup = StepPart[];

export function createGroup(
  markers: string[],
  chosenGait: TravelGait,
): PartGroup {
  return [{kind: 'travel', markers, chosenGait}];
}

function continuesGroup(part: StepPart, previous?: StepPart): boolean {
  return (
    previous !== undefined &&
    !isTravel(part) &&
    part.markers[0] === getEndLetter(previous) &&
    previous.kind !== part.kind &&
    previous.kind !== 'reinBack'
  );
}

/**
 * Groups the sections of a step's `parts`. A stop that cannot join the group before it, such as a
 * halt alone, gets a travelling part that stays at its letter.
 */
export function groupParts(
  parts: StepPart[],
  {arenaSize, previousSteps}: StepContext,
): PartGroup[] {
  let gait = getCarriedGait(listParts(previousSteps));
  const [step] = finishSteps([{parts}], previousSteps);
  const groups: PartGroup[] = [];
  for (const {part} of listSections(step.parts, gait, arenaSize)) {
    gait = part.chosenGait ?? gait;
    if (continuesGroup(part, groups.at(-1)?.at(-1))) {
      groups[groups.length - 1].push(part);
    } else if (isTravel(part)) {
      groups.push([part]);
    } else {
      groups.push([...createGroup(part.markers.slice(0, 1), gait), part]);
    }
  }
  return groups.length > 0 ? groups : [createGroup([], gait)];
}

/** The inverse of `groupParts`. A travelling part that stays at one letter is kept only if the step has nothing else. */
export function ungroupParts(groups: PartGroup[]): StepPart[] {
  const parts = groups
    .flat()
    .filter(
      part =>
        !isTravel(part) || part.markers.length > 1 || !followsMarkers(part),
    );
  return parts.length > 0 ? parts : groups[0];
}

/** Replaces the travelling part of a group. Its stops move to the end of `part`. */
export function setGroupPart(
  [oldPart, ...stops]: PartGroup,
  part: StepPart,
): PartGroup {
  const markers = part.markers.slice(-1);
  return getEndLetter(part) === getEndLetter(oldPart)
    ? [part, ...stops]
    : [part, ...stops.map(({kind}) => ({kind, markers}))];
}

export function setGroupMarkers(
  group: PartGroup,
  markers: string[],
  arenaSize: ArenaSize,
): PartGroup {
  return setGroupPart(group, setPartMarkers(group[0], markers, arenaSize));
}

/** Gives `part` the line of its figure, or without one the path through its markers. */
export function removeDrawnLine(
  part: StepPart,
  arenaSize: ArenaSize,
): StepPart {
  const generatedPart = {...part, drawnPoints: undefined, isTidy: undefined};
  return part.figure
    ? generatedPart
    : setPartFigure(generatedPart, undefined, arenaSize);
}
