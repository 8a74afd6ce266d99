import type {ArenaSize} from 'domain/arena/arenaLayout';
import {joinSteps} from 'domain/editing/joinSteps';
import {haveSameEnds} from 'domain/steps/markers';
import {createStep} from 'domain/steps/parts';
import type {Step, StepPart} from 'domain/steps/types';

import {applyGait, convertSplitStep} from './convertSplitStep';
import {getKeyMarkers} from './proposalKeys';
import type {SplitRecord, SplitStep} from './schemas';

function convertSteps(steps: SplitStep[], arenaSize: ArenaSize): Step[] {
  return steps.map(step => convertSplitStep(step, undefined, arenaSize));
}

/** Gives `part` the text and the gait of the `oldSteps` of one proposal, followed by the stops that were added to them. */
function restoreProposal(
  part: StepPart,
  oldSteps: SplitStep[],
  arenaSize: ArenaSize,
): Step[] {
  const drawnSteps = oldSteps.filter(step => step.path);
  const addedSteps = oldSteps.filter(step => !step.path);
  const gait = drawnSteps.findLast(step => step.chosenGait)?.chosenGait;
  const {typedText} = convertSteps(drawnSteps, arenaSize).reduce(
    joinSteps,
    createStep({parts: []}),
  );
  return [
    createStep({parts: applyGait([part], gait), typedText}),
    ...convertSteps(addedSteps, arenaSize),
  ];
}

/**
 * Returns a step for each of `newParts`. One with the ends of a proposal whose line has changed gets
 * what the user had set for it. `undoneSteps` are the changed steps that no part replaces.
 */
export function restoreChangedSteps(
  newParts: StepPart[],
  {proposalKeys, steps: changedSteps}: SplitRecord,
  arenaSize: ArenaSize,
): {steps: Step[]; undoneSteps: Step[]} {
  let remainingSteps = changedSteps;
  const steps = newParts.flatMap(part => {
    const proposalIndex = remainingSteps
      .map(step => step.firstProposalIndex)
      .find(index =>
        haveSameEnds(part.markers, getKeyMarkers(proposalKeys[index] ?? '')),
      );
    const oldSteps = remainingSteps.filter(
      step => step.firstProposalIndex === proposalIndex,
    );
    remainingSteps = remainingSteps.filter(step => !oldSteps.includes(step));
    return restoreProposal(part, oldSteps, arenaSize);
  });
  return {steps, undoneSteps: convertSteps(remainingSteps, arenaSize)};
}
