import fc from 'fast-check';

import {
  changeArenaSize,
  findBlockingSteps,
  needsEditing,
} from 'domain/dressageTest/changeArenaSize';
import {
  insertSteps,
  moveStep,
  removeStep,
  restoreSteps,
  spliceSteps,
} from 'domain/dressageTest/editSteps';
import {joinSteps} from 'domain/editing/joinSteps';
import {setPartMarkers} from 'domain/editing/setPartMarkers';
import {listSplitPoints, splitStep} from 'domain/editing/splitStep';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';

import {buildSteps} from '../../test/support/builders';
import {createFakeServices} from '../../test/support/createFakeServices';
import {readStoredTest} from '../../test/support/readStoredTest';
import {shareTest} from '../../test/support/shareTest';
import {createStore} from './createStore';
import {selectTest, selectTestBody} from './testSelectors';
import {addTest, editTest} from './testThunks';

const SEED = 20270108;

/** The screens refuse an edit that exceeds a limit. */
function replaceSteps(test, startIndex, removeCount, newSteps) {
  return newSteps.some(findFirstStepProblem)
    ? test
    : spliceSteps(test, startIndex, removeCount, newSteps);
}

/** Each edit receives a valid `index` into a test that has steps. */
const EDITS = {
  insert: (test, {index, outline}) =>
    insertSteps(test, index, buildSteps([outline])),
  tapMarkers: (test, {index, markers}) => {
    const step = test.steps[index];
    const part = setPartMarkers(step.parts[0], markers, test.arenaSize);
    return replaceSteps(test, index, 1, [
      {...step, parts: step.parts.with(0, part)},
    ]);
  },
  remove: (test, {index}) => removeStep(test, test.steps[index].id),
  removeAndUndo: (test, {index}) => {
    const stepId = test.steps[index].id;
    return restoreSteps(removeStep(test, stepId), [{testBefore: test, stepId}]);
  },
  move: (test, {index}) => moveStep(test, test.steps[0].id, index),
  resize: test => {
    const arenaSize = test.arenaSize === 'large' ? 'small' : 'large';
    return findBlockingSteps(test, arenaSize).some(needsEditing)
      ? test
      : changeArenaSize(test, arenaSize);
  },
  join: (test, {index}) => {
    const [first, second] = test.steps.slice(index);
    return second
      ? replaceSteps(test, index, 2, [joinSteps(first, second)])
      : test;
  },
  split: (test, {index}) => {
    const step = test.steps[index];
    const [splitPoint] = listSplitPoints(step, test.arenaSize);
    return splitPoint
      ? replaceSteps(
          test,
          index,
          1,
          splitStep(step, splitPoint, test.arenaSize),
        )
      : test;
  },
};

const editArbitrary = fc.record({
  name: fc.constantFrom('insert', ...Object.keys(EDITS)),
  position: fc.nat(),
  markers: fc.array(fc.constantFrom(...'ABCEHKX'), {
    minLength: 1,
    maxLength: 3,
  }),
  outline: fc.constantFrom(
    'AX',
    'HCM',
    'KXM',
    'AA',
    'XGX',
    {letters: 'X', gait: 'halt', notes: '"Salute" 🐴'},
    {letters: 'X', gait: 'reinBack'},
    {letters: 'B', figure: {kind: 'circle', direction: 'left', diameterM: 40}},
    {
      letters: 'AC',
      text: 'Loops',
      figure: {kind: 'serpentine', direction: 'left', loopCount: 4},
    },
    {letters: 'HK', figure: {kind: 'deviation', depthM: 20}},
  ),
});

async function applyEdits(edits) {
  const services = createFakeServices();
  const store = createStore(services);
  const {id} = store.dispatch(addTest({name: 'Trial', arenaSize: 'large'}));
  for (const {name, position, ...input} of edits) {
    store.dispatch(
      editTest(id, test =>
        test.steps.length === 0
          ? EDITS.insert(test, {...input, index: 0})
          : EDITS[name](test, {...input, index: position % test.steps.length}),
      ),
    );
  }
  await jest.advanceTimersByTimeAsync(0);
  return {
    services,
    test: {
      ...selectTest(store.getState(), id),
      ...selectTestBody(store.getState(), id),
    },
    records: JSON.parse(services.keyValueStore.entries.get(`test:${id}:steps`)),
  };
}

function assertAfterAnyEdits(assertResult) {
  const property = fc.asyncProperty(
    fc.array(editArbitrary, {maxLength: 40, size: 'max'}),
    async edits => assertResult(await applyEdits(edits)),
  );
  return fc.assert(property, {seed: SEED});
}

it('numbers the stored steps from 1 to n', () =>
  assertAfterAnyEdits(({test, records}) => {
    expect(records.steps.map(({id, order}) => [id, order])).toEqual(
      test.steps.map(({id}, index) => [id, index + 1]),
    );
  }));

it('stores exactly the paths that steps refer to', () =>
  assertAfterAnyEdits(({records}) => {
    expect(records.paths.map(({id}) => id)).toEqual(
      records.steps.flatMap(({pathId}) => pathId ?? []),
    );
  }));

it('reads back what the store holds', () =>
  assertAfterAnyEdits(async ({services, test}) => {
    expect(await readStoredTest(services)).toEqual(test);
  }));

it('shares what the store holds', () =>
  assertAfterAnyEdits(({test}) => {
    expect(shareTest(test).content?.steps).toEqual(test.steps);
  }));
