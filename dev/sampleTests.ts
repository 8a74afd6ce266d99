import type {TestContent} from 'domain/dressageTest/createTest';

import {buildSteps} from './buildSteps';

export const SAMPLE_TESTS: TestContent[] = [
  {
    name: 'Club evening',
    arenaSize: 'small',
    notes: 'Novice',
    steps: buildSteps([
      {letters: 'AX', gait: 'halt'},
      'XCMBFAK',
      'KXM',
      [
        'MC',
        {
          letters: 'C',
          figure: {kind: 'circle', direction: 'left', diameterM: 30},
        },
        'CH',
      ],
      'HXF',
      [
        'FA',
        {
          letters: 'A',
          figure: {kind: 'circle', direction: 'right', diameterM: 30},
        },
        'AK',
      ],
      {letters: 'KXM', gait: 'walk'},
      [
        {letters: 'MC', gait: 'halt'},
        {letters: 'CH', gait: 'workingTrot'},
      ],
      [{letters: 'HK', figure: {kind: 'deviation', depthM: 10}}, 'KAFB'],
      {
        letters: 'BE',
        gait: 'mediumTrot',
        figure: {kind: 'halfCircle', direction: 'left', diameterM: 40},
      },
      [
        {letters: 'EKAX', gait: 'workingTrot'},
        {letters: 'X', gait: 'halt'},
      ],
    ]),
  },
  {
    name: 'Spring trial',
    arenaSize: 'large',
    notes: 'Intermediate',
    steps: buildSteps([
      {
        letters: 'AX',
        gait: 'halt',
        notes: 'Salute, and stand for five seconds.',
      },
      'XCM',
      {letters: 'MXK', gait: 'extendedTrot'},
      [
        {letters: 'KA', gait: 'collectedTrot'},
        {
          letters: 'A',
          figure: {kind: 'circle', direction: 'left', diameterM: 30},
        },
        'AF',
      ],
      [
        {letters: 'FB', gait: 'walk'},
        {letters: 'B', gait: 'halt'},
        {letters: 'BMCH', gait: 'workingTrot'},
      ],
      {letters: 'HXF', gait: 'mediumTrot'},
      [
        {letters: 'FA', gait: 'workingTrot'},
        {
          letters: 'AC',
          figure: {kind: 'serpentine', direction: 'right', loopCount: 3},
        },
      ],
      {
        parts: ['CM', {letters: 'MF', figure: {kind: 'deviation', depthM: 10}}],
        notes: 'Reins in one hand.',
      },
      [
        {letters: 'FAX', gait: 'halt'},
        {letters: 'X', gait: 'reinBack'},
      ],
      {letters: 'XG', gait: 'halt'},
    ]),
  },
];
