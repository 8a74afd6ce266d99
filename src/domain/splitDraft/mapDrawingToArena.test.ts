import {buildStroke} from '../../../test/support/builders';
import {splitDrawing} from '../split/splitDrawing';
import {
  addDraftStepAfter,
  removeDraftStep,
  updateDraftStep,
} from './corrections';
import {mapDrawingToArena} from './mapDrawingToArena';
import {EMPTY_DRAFT, reconcileDraft} from './reconcileDraft';

const strokes = [buildStroke(['AI', 'IC', 'CM'])];
const draft = reconcileDraft(EMPTY_DRAFT, splitDrawing(strokes, 'large'));

function reopenInSmallArena(steps) {
  const drawing = mapDrawingToArena(
    {strokes, splitDraft: {...draft, steps}},
    'large',
    'small',
  );
  return reconcileDraft(
    drawing.splitDraft,
    splitDrawing(drawing.strokes, 'small'),
  ).steps;
}

it('keeps the typed text of a step whose markers change', () => {
  const steps = updateDraftStep(draft.steps, 1, {typedText: 'Proceed'});

  expect(reopenInSmallArena(steps)[1].typedText).toBe('Proceed');
});

it('keeps a removal', () => {
  expect(reopenInSmallArena(removeDraftStep(draft.steps, 1))).toHaveLength(2);
});

it('moves an added halt to a letter that the new arena has', () => {
  const steps = addDraftStepAfter(draft.steps, 0, 'halt');

  expect(reopenInSmallArena(steps)[1].markers.join('')).toMatch(/^[XG]$/);
});
