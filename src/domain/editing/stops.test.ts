import {buildSteps} from '../../../test/support/builders';
import {listGaitSummaries} from '../../../test/support/describeSteps';
import {toggleStop} from './stops';

it.each([
  ['Collected trot · Halt', [['halt']]],
  ['Collected trot', [['halt'], ['halt']]],
  ['Collected trot · Halt · Rein back', [['halt'], ['reinBack']]],
  ['Collected trot · Rein back', [['halt'], ['reinBack'], ['halt']]],
  ['Collected trot to X · Halt · Collected trot', [['halt', 0]]],
  [
    'Collected trot to X · Halt · Rein back · Collected trot',
    [
      ['halt', 0],
      ['reinBack', 0],
    ],
  ],
  [
    'Collected trot · Halt · Rein back · Halt',
    [['halt'], ['reinBack'], ['halt', 3]],
  ],
])('gives %j after the switches %j', (expectedSummary, switches) => {
  const [step] = buildSteps([[{letters: 'AX', gait: 'collectedTrot'}, 'XB']]);

  const parts = switches.reduce(
    (current, [kind, partIndex]) => toggleStop(current, kind, partIndex),
    step.parts,
  );

  expect(listGaitSummaries([{...step, parts}])).toEqual([expectedSummary]);
});
