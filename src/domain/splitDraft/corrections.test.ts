import {loadCorpus} from '../../../test/fixtures/split/corpus';
import {buildStroke} from '../../../test/support/builders';
import {suggestStepText} from '../../i18n/suggestStepText';
import {splitDrawing} from '../split/splitDrawing';
import {listSplitLetters} from '../steps/splitStep';
import {
  addDraftStepAfter,
  joinDraftStepWithPrevious,
  removeDraftStep,
  splitDraftStep,
  updateDraftStep,
} from './corrections';
import {EMPTY_DRAFT, reconcileDraft} from './reconcileDraft';
import {resolveDraftSteps} from './resolveDraftSteps';

const CONTEXT = {
  arenaSize: 'large',
  previousSteps: [],
  suggestText: suggestStepText,
};

function proposeSteps(strokes) {
  return reconcileDraft(EMPTY_DRAFT, splitDrawing(strokes, 'large')).steps;
}

const exactSteps = proposeSteps([
  buildStroke(['AX', 'XC', 'CM', 'MBF', 'FAK']),
]);
const roughSteps = proposeSteps(
  loadCorpus('simulated').find(({arenaSize}) => arenaSize === 'large').strokes,
);

it('splits at every letter that a Tidy line offers', () => {
  resolveDraftSteps(roughSteps, CONTEXT, true).forEach((step, index) => {
    const offeredLetters = listSplitLetters(step, 'large');

    const cutLetters = offeredLetters.map((_letter, passIndex) =>
      splitDraftStep(roughSteps, index, passIndex, CONTEXT, true)[
        index
      ].markers.at(-1),
    );

    expect(cutLetters).toEqual(offeredLetters);
  });
});

describe('a gait that carries on', () => {
  const steps = addDraftStepAfter(
    updateDraftStep(exactSteps, 1, {chosenGait: 'walk'}),
    1,
    'halt',
  );

  it.each([
    ['removed', removeDraftStep(steps, 1)],
    ['joined', joinDraftStepWithPrevious(steps, 1, CONTEXT)],
  ])(
    'stays on the later steps when its step is %s',
    (_name, correctedSteps) => {
      expect(
        resolveDraftSteps(correctedSteps, CONTEXT).map(({gait}) => gait),
      ).toEqual(['workingTrot', 'halt', 'walk', 'walk', 'walk']);
    },
  );
});

describe('a joined step', () => {
  it('does not repeat a suggested sentence', () => {
    const steps = joinDraftStepWithPrevious(
      joinDraftStepWithPrevious(exactSteps, 3, CONTEXT),
      3,
      CONTEXT,
    );

    expect(resolveDraftSteps(steps, CONTEXT)[2].text).toBe(
      'Track right. Follow the track',
    );
  });

  it('suggests the halt that is chosen after the join', () => {
    const steps = updateDraftStep(
      joinDraftStepWithPrevious(exactSteps, 1, CONTEXT),
      0,
      {chosenGait: 'halt'},
    );

    expect(resolveDraftSteps(steps, CONTEXT)[0].text).toBe(
      'Enter at A. Down the centre line, halt at C',
    );
  });

  it('is tidied part by part', () => {
    const stroke = buildStroke(['AX', 'XB']);
    const points = stroke.points.map(point => ({...point, y: point.y + 2}));
    const steps = joinDraftStepWithPrevious(
      proposeSteps([{...stroke, points}]),
      1,
      CONTEXT,
    );

    expect(resolveDraftSteps(steps, CONTEXT, true)[0].path.points).toEqual([
      {x: 20, y: 0},
      {x: 20, y: 50},
      {x: 40, y: 50},
    ]);
  });
});
