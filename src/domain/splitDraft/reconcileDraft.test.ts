import {buildStroke} from '../../../test/support/builders';
import {suggestStepText} from '../../i18n/suggestStepText';
import {splitDrawing} from '../split/splitDrawing';
import {
  addDraftStepAfter,
  joinDraftStepWithPrevious,
  removeDraftStep,
  splitDraftStep,
  updateDraftStep,
} from './corrections';
import {EMPTY_DRAFT, reconcileDraft} from './reconcileDraft';

const CONTEXT = {
  arenaSize: 'large',
  previousSteps: [],
  suggestText: suggestStepText,
};

function proposeSteps(...outlines) {
  return splitDrawing([buildStroke(outlines)], 'large');
}

const draft = reconcileDraft(EMPTY_DRAFT, proposeSteps('AX', 'XC', 'CM'));

function listReconciledMarkers(steps, proposals) {
  return reconcileDraft({...draft, steps}, proposals).steps.map(step =>
    step.markers.join(''),
  );
}

it('keeps a join when the drawing is extended', () => {
  const steps = joinDraftStepWithPrevious(draft.steps, 1, CONTEXT);

  expect(
    listReconciledMarkers(steps, proposeSteps('AX', 'XC', 'CM', 'MXK')),
  ).toEqual(['AXC', 'CM', 'MXK']);
});

it('keeps a removal when the drawing is unchanged', () => {
  expect(
    listReconciledMarkers(
      removeDraftStep(draft.steps, 2),
      proposeSteps('AX', 'XC', 'CM'),
    ),
  ).toEqual(['AX', 'XC']);
});

it('brings back the first part of a join whose second part is undone', () => {
  const steps = joinDraftStepWithPrevious(draft.steps, 2, CONTEXT);

  expect(listReconciledMarkers(steps, proposeSteps('AX', 'XC'))).toEqual([
    'AX',
    'XC',
  ]);
});

it('keeps the typed text of a join whose second part is undone', () => {
  const steps = updateDraftStep(
    joinDraftStepWithPrevious(draft.steps, 2, CONTEXT),
    1,
    {typedText: 'Proceed'},
  );

  expect(
    reconcileDraft({...draft, steps}, proposeSteps('AX', 'XC')).steps[1]
      .typedText,
  ).toBe('Proceed');
});

it('drops a halt that was added after a part that is undone', () => {
  expect(
    listReconciledMarkers(
      addDraftStepAfter(draft.steps, 2, 'halt'),
      proposeSteps('AX', 'XC'),
    ),
  ).toEqual(['AX', 'XC']);
});

it('keeps the typed text of a split part that is redrawn', () => {
  const steps = updateDraftStep(
    splitDraftStep(draft.steps, 0, 0, CONTEXT, false),
    1,
    {typedText: 'Proceed'},
  );
  const proposals = splitDrawing(
    [{...buildStroke(['AX']), dash: 'dashed'}],
    'large',
  );

  expect(reconcileDraft({...draft, steps}, proposals).steps[0].typedText).toBe(
    'Proceed',
  );
});

it('drops typed text when its part is redrawn to other markers', () => {
  const steps = updateDraftStep(draft.steps, 2, {typedText: 'Track right'});

  expect(
    reconcileDraft({...draft, steps}, proposeSteps('AX', 'XC', 'CH')).steps[2]
      .typedText,
  ).toBeUndefined();
});
