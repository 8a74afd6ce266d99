import isEqual from 'fast-deep-equal';

import type {StepProposal} from '../split/types';
import type {DraftStep, SplitDraft} from './types';

export const EMPTY_DRAFT: SplitDraft = {proposalKeys: [], steps: []};

function getProposalKey({markers, points, color, dash}: StepProposal): string {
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
  const [replacedStep, ...followingSteps] = draft.steps.filter(
    ({firstProposalIndex}) => firstProposalIndex === proposalIndex,
  );
  const wasJoined = replacedStep?.lastProposalIndex > proposalIndex;
  const replacedMarkers = wasJoined
    ? replacedStep.markers.slice(0, markers.length)
    : replacedStep?.markers;
  if (!isEqual(replacedMarkers, markers)) {
    return [step];
  }
  const {typedText, chosenGait} = replacedStep;
  return [
    {...step, typedText, chosenGait},
    ...followingSteps.filter(({path}) => !path),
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
