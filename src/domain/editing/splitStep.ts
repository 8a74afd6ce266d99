import type {ArenaSize} from '../arena/arenaLayout';
import {listPassedLetters} from '../steps/partLine';
import {createStep, isTravel} from '../steps/parts';
import type {Step, StepContent, StopKind} from '../steps/types';
import {cutPart} from './cutPart';
import {chooseBoundary} from './joinSteps';

export interface SplitPoint {
  letter: string;
  partIndex: number;
  /** The pass inside the part. Absent for the point before the part. */
  passIndex?: number;
  /** Set when the second step would start with a halt or a rein back. */
  stopKind?: StopKind;
}

/** Returns the points between and inside the parts of a step at which it can be split, in driving order. */
export function listSplitPoints(
  {parts}: StepContent,
  arenaSize: ArenaSize,
): SplitPoint[] {
  return parts
    .flatMap((part, partIndex): SplitPoint[] => {
      const {kind, markers} = part;
      const stopKind = kind === 'travel' ? undefined : kind;
      const innerLetters =
        isTravel(part) || markers.length > 1
          ? listPassedLetters(part, arenaSize).slice(1, -1)
          : [];
      return [
        {letter: markers[0], partIndex, stopKind},
        ...innerLetters.map((letter, passIndex) => ({
          letter,
          partIndex,
          passIndex,
        })),
      ];
    })
    .slice(1);
}

/** The first step keeps the id, the typed text and the notes. */
export function splitStep(
  step: Step,
  {partIndex, passIndex}: SplitPoint,
  arenaSize: ArenaSize,
): [Step, Step] {
  const part = step.parts[partIndex];
  const pieces =
    passIndex === undefined ? [part] : cutPart(part, passIndex, arenaSize);
  const parts = step.parts.toSpliced(partIndex, 1, ...pieces);
  const splitIndex = partIndex + pieces.length - 1;
  return [
    {...step, parts: parts.slice(0, splitIndex)},
    createStep({parts: chooseBoundary(parts.slice(splitIndex), 'split')}),
  ];
}
