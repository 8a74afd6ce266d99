import fc from 'fast-check';

import {
  changeArenaSize,
  findBlockingSteps,
  hasMissingLetters,
} from 'domain/dressageTest/changeArenaSize';
import {
  createStep,
  insertSteps,
  moveStep,
  removeStep,
  restoreStep,
  spliceSteps,
  updateStep,
} from 'domain/dressageTest/editSteps';
import {findFirstStepProblem} from 'domain/steps/findStepProblems';
import {joinSteps} from 'domain/steps/joinSteps';
import {listSplitLetters, splitStep} from 'domain/steps/splitStep';
import {suggestStepText} from 'i18n/suggestStepText';

import {buildSteps} from '../../test/support/builders';
import {createFakeServices} from '../../test/support/createFakeServices';
import {readStoredTest} from '../../test/support/readStoredTest';
import {createStore} from './createStore';
import {selectTest, selectTestBody} from './testSelectors';
import {addTest, editTest} from './testThunks';

const SEED = 20270108;

function buildContent(test, outline) {
  return buildSteps([outline], test.arenaSize)[0];
}

/** Each edit receives a valid `index` into a test that has steps. */
const EDITS = {
  insert: (test, {index, outline}) =>
    insertSteps(test, index, [createStep(buildContent(test, outline))]),
  update: (test, {index, outline}) =>
    updateStep(test, {
      ...buildContent(test, outline),
      id: test.steps[index].id,
    }),
  remove: (test, {index}) => removeStep(test, test.steps[index].id),
  removeAndUndo: (test, {index}) =>
    restoreStep(
      removeStep(test, test.steps[index].id),
      test,
      test.steps[index].id,
    ),
  move: (test, {index}) => moveStep(test, test.steps[0].id, index),
  resize: test => {
    const arenaSize = test.arenaSize === 'large' ? 'small' : 'large';
    return hasMissingLetters(findBlockingSteps(test, arenaSize))
      ? test
      : changeArenaSize(test, arenaSize, suggestStepText);
  },
  join: (test, {index}) => {
    const joinedStep =
      index > 0 &&
      joinSteps(test.steps[index - 1], test.steps[index], test.arenaSize);
    return joinedStep && !findFirstStepProblem(joinedStep)
      ? spliceSteps(test, index - 1, 2, [joinedStep])
      : test;
  },
  split: (test, {index}) => {
    const context = {
      arenaSize: test.arenaSize,
      previousSteps: test.steps.slice(0, index),
    };
    return listSplitLetters(test.steps[index], test.arenaSize).length > 0
      ? spliceSteps(
          test,
          index,
          1,
          splitStep(test.steps[index], 0, context, suggestStepText).map(
            createStep,
          ),
        )
      : test;
  },
};

const editArbitrary = fc.record({
  name: fc.constantFrom('insert', ...Object.keys(EDITS)),
  position: fc.nat(),
  outline: fc.constantFrom(
    'AX',
    'HCM',
    'KXM',
    'AA',
    'XGX',
    {letters: 'X', gait: 'halt', notes: '"Salute" 🐴'},
    {letters: 'X', gait: 'reinBack'},
    {letters: 'B', figure: {kind: 'circle', direction: 'left', diameterM: 40}},
  ),
});

async function applyEdits(edits) {
  const services = createFakeServices();
  const store = createStore(services);
  const {id} = store.dispatch(addTest({name: 'Trial', arenaSize: 'large'}));
  for (const {name, position, outline} of edits) {
    store.dispatch(
      editTest(id, test =>
        test.steps.length === 0
          ? EDITS.insert(test, {index: 0, outline})
          : EDITS[name](test, {index: position % test.steps.length, outline}),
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
