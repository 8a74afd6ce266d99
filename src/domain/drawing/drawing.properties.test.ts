import fc from 'fast-check';

import {
  getPlaybackDistance,
  LARGE_CONTEXT,
} from '../../../test/support/describeSteps';
import {
  ACTION_NAMES,
  applyAction,
  boardArbitrary,
  buildActionArbitrary,
} from '../../../test/support/drawingArbitraries';
import {snapToFigures} from '../editing/snapToFigures';
import {findTestProblem} from '../steps/findStepProblems';
import {listParts} from '../steps/parts';
import {resolveSteps} from '../steps/resolveSteps';

const PARAMETERS = {seed: 9, numRuns: 60};

function assertForBoards(checkBoard) {
  fc.assert(fc.property(boardArbitrary, checkBoard), PARAMETERS);
}

/** Calls `checkSteps` with the steps before and after each action. */
function assertForActions(actionNames, checkSteps) {
  const actionsArbitrary = fc.array(buildActionArbitrary(actionNames));
  fc.assert(
    fc.property(boardArbitrary, actionsArbitrary, (board, actions) => {
      for (const action of actions) {
        checkSteps(
          board.drawing.steps,
          applyAction(board, action).drawing.steps,
        );
      }
    }),
    PARAMETERS,
  );
}

function listGaitChanges(steps) {
  return listParts(resolveSteps(steps, 'large'))
    .map(part => part.gait)
    .filter((gait, index, gaits) => gait !== gaits[index - 1]);
}

function listTypedTexts(steps) {
  return steps.flatMap(step => step.typedText?.match(/<.*?>/g) ?? []);
}

describe('Join, Split and regrouping', () => {
  const actionNames = ['join', 'split', 'regroup'];

  it('never change the motion of the carriage', () => {
    assertForActions(actionNames, (before, after) => {
      expect(getPlaybackDistance(before, after)).toBeLessThan(0.3);
    });
  });

  it('never change a gait, a halt or a rein back', () => {
    assertForActions(actionNames, (before, after) => {
      expect(listGaitChanges(after)).toEqual(listGaitChanges(before));
    });
  });
});

describe('typed text', () => {
  const removingNames = ['undo', 'remove'];

  it('is preserved by drawing, regrouping and every correction', () => {
    const actionNames = ACTION_NAMES.filter(
      name => ![...removingNames, 'typeText'].includes(name),
    );

    assertForActions(actionNames, (before, after) => {
      expect(listTypedTexts(after)).toEqual(
        expect.arrayContaining(listTypedTexts(before)),
      );
    });
  });

  it('is undone or removed only with its own step', () => {
    assertForActions(removingNames, (before, after) => {
      const remainingSteps = before.filter(({id}) =>
        after.some(step => step.id === id),
      );

      expect(listTypedTexts(after)).toEqual(listTypedTexts(remainingSteps));
    });
  });
});

it('restores the whole drawing when an undo is redone', () => {
  assertForBoards(board => {
    const undone = applyAction(board, {name: 'undo'});

    expect(applyAction(undone, {name: 'redo'})).toEqual(board);
  });
});

it('gives each step its own id', () => {
  assertForBoards(({drawing: {steps}}) => {
    expect(new Set(steps.map(step => step.id)).size).toBe(steps.length);
  });
});

it('stays within the limits of a test under Tidy', () => {
  assertForBoards(({drawing}) => {
    expect(
      findTestProblem(snapToFigures(drawing.steps, LARGE_CONTEXT)),
    ).toBeUndefined();
  });
});
