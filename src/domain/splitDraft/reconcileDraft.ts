import isEqual from 'fast-deep-equal';

import type {StepProposal} from '../split/types';
import {joinTexts} from '../steps/joinSteps';
import type {DraftStep, SplitDraft} from './types';

export const EMPTY_DRAFT: SplitDraft = {proposalKeys: [], steps: []};

export function getProposalKey({
  markers,
  points,
  color,
  dash,
}: StepProposal): string {
  const coordinateSum = points.reduce((sum, {x, y}) => sum + x + y, 0);
  return [
    markers.join(''),
    color,
    dash,
    points.length,
    coordinateSum.toFixed(2),
  ].join(' ');
}

/** Returns how many leading proposals are unchanged and belong to no step that also has a changed one. */
function countKeptProposals(draft: SplitDraft, proposalKeys: string[]): number {
  const changedIndex = proposalKeys.findIndex(
    (key, index) => key !== draft.proposalKeys[index],
  );
  return draft.steps.reduceRight(
    (keptCount, step) =>
      step.lastProposalIndex >= keptCount
        ? Math.min(keptCount, step.firstProposalIndex)
        : keptCount,
    changedIndex < 0 ? proposalKeys.length : changedIndex,
  );
}

/** Returns whether `markers` repeat `drawnSteps`, which are several if the user split a proposal. */
function isSameRoute(drawnSteps: DraftStep[], markers: string[]): boolean {
  const oldMarkers = drawnSteps.flatMap(step => step.markers);
  if (drawnSteps.length !== 1) {
    return oldMarkers[0] === markers[0] && oldMarkers.at(-1) === markers.at(-1);
  }
  const wasJoined =
    drawnSteps[0].lastProposalIndex > drawnSteps[0].firstProposalIndex;
  return isEqual(
    wasJoined ? oldMarkers.slice(0, markers.length) : oldMarkers,
    markers,
  );
}

/**
 * A part that is redrawn between the same markers, or is what remains of a join, keeps its text, its
 * gait and the halts added after it.
 */
function buildDraftSteps(
  {markers, points, figure, color, dash}: StepProposal,
  proposalIndex: number,
  draft: SplitDraft,
): DraftStep[] {
  const step: DraftStep = {
    markers,
    path: {points, source: 'drawn', figure},
    color,
    dash,
    firstProposalIndex: proposalIndex,
    lastProposalIndex: proposalIndex,
  };
  const replacedSteps = draft.steps.filter(
    ({firstProposalIndex}) => firstProposalIndex === proposalIndex,
  );
  const drawnSteps = replacedSteps.filter(({path}) => path);
  if (!isSameRoute(drawnSteps, markers)) {
    return [step];
  }
  return [
    {
      ...step,
      typedText:
        drawnSteps.map(({typedText}) => typedText).reduce(joinTexts) ||
        undefined,
      chosenGait: drawnSteps.filter(({chosenGait}) => chosenGait).at(-1)
        ?.chosenGait,
    },
    ...replacedSteps.filter(({path}) => !path),
  ];
}

/** Returns the draft for `proposals`, with what the user entered in `draft` for the parts that stay. */
export function reconcileDraft(
  draft: SplitDraft,
  proposals: StepProposal[],
): SplitDraft {
  const proposalKeys = proposals.map(getProposalKey);
  const keptCount = countKeptProposals(draft, proposalKeys);
  return {
    proposalKeys,
    steps: [
      ...draft.steps.filter(step => step.lastProposalIndex < keptCount),
      ...proposals.flatMap((proposal, index) =>
        index < keptCount ? [] : buildDraftSteps(proposal, index, draft),
      ),
    ],
  };
}
