import {weakMapMemoize} from 'reselect';

import type {ArenaSize} from '../arena/arenaLayout';
import {listGaitSpans, type GaitSpan} from './listGaitSpans';
import {listMovements, type Movement} from './listMovements';
import {listSections, type Section} from './listSections';
import {listShownMarkers} from './markers';
import {getCarriedGait, isTravel, listParts} from './parts';
import {resolveParts, type ResolvedPart} from './resolveParts';
import type {Step, StepContent, StepPart, TravelGait} from './types';

/** A step with everything that follows from its parts and from the steps around it. */
export interface ResolvedStep extends Omit<Step, 'parts'> {
  /** One for each part of the step. */
  parts: ResolvedPart[];
  sections: Section[];
  /** In the user's letters. They are the quiz's expected answer. */
  markers: string[];
  /** Returns what the suggested text names. It is computed on demand, since a screen shows few texts. */
  listMovements(): Movement[];
  gaitSpans: GaitSpan[];
  /** The colour of the step's number. */
  color: string;
}

const buildResolvedStep = weakMapMemoize(
  (
    step: Step,
    arenaSize: ArenaSize,
    carriedGait: TravelGait,
    previousTravel: StepPart | undefined,
    ...parts: ResolvedPart[]
  ): ResolvedStep => {
    const sections = listSections(step.parts, carriedGait, arenaSize);
    return {
      ...step,
      parts,
      sections,
      markers: listShownMarkers(sections.map(section => section.part)),
      listMovements: weakMapMemoize(() =>
        listMovements(step.parts, previousTravel, arenaSize),
      ),
      gaitSpans: listGaitSpans(step.parts, parts, arenaSize),
      color: parts[0].color,
    };
  },
);

/**
 * Resolves `steps`, which follow `previousSteps`. Every step has a part, and every part a marker.
 * A step that an edit did not affect resolves to the same object as before.
 */
export function resolveSteps(
  steps: Step[],
  arenaSize: ArenaSize,
  previousSteps: StepContent[] = [],
): ResolvedStep[] {
  const previousParts = listParts(previousSteps);
  const resolvedParts = resolveParts(
    [...previousParts, ...listParts(steps)],
    arenaSize,
  );
  return steps.map(step => {
    const startIndex = previousParts.length;
    const resolvedStep = buildResolvedStep(
      step,
      arenaSize,
      getCarriedGait(previousParts),
      previousParts.findLast(isTravel),
      ...resolvedParts.slice(startIndex, startIndex + step.parts.length),
    );
    previousParts.push(...step.parts);
    return resolvedStep;
  });
}
