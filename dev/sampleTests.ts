import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {TestContent} from 'domain/dressageTest/createTest';
import type {Gait, StepContent} from 'domain/dressageTest/types';
import type {Figure} from 'domain/figures/types';
import {getCarriedGait} from 'domain/steps/stepContext';
import {buildStepPath} from 'domain/steps/stepPath';
import {suggestStepText} from 'i18n/suggestStepText';
import {strokeColors} from 'theme/colors';

/** A step's letters, such as 'KXM', alone or with what differs from the defaults. */
export type StepOutline =
  | string
  | {
      letters: string;
      gait?: Gait;
      figure?: Figure;
      text?: string;
      notes?: string;
    };

const COLORS = Object.values(strokeColors);

/** Generates each step's path and text as the Step Editor does. */
export function buildSteps(
  outlines: StepOutline[],
  arenaSize: ArenaSize = 'large',
): StepContent[] {
  const steps: StepContent[] = [];
  const context = {arenaSize, previousSteps: steps};
  for (const outline of outlines) {
    const {
      letters,
      gait = getCarriedGait(steps),
      figure,
      text,
      notes,
    } = typeof outline === 'string' ? {letters: outline} : outline;
    const markers = [...letters];
    const route = {
      markers,
      gait,
      path: buildStepPath({markers, gait, figure}, context),
    };
    steps.push({
      ...route,
      text: text ?? suggestStepText(route, context),
      notes,
      color: COLORS[steps.length % COLORS.length],
      dash: gait === 'walk' ? 'dashed' : 'solid',
    });
  }
  return steps;
}

export const SAMPLE_TESTS: TestContent[] = [
  {
    name: 'Club evening',
    arenaSize: 'small',
    notes: 'Novice',
    steps: buildSteps(
      [
        {letters: 'AX', gait: 'halt'},
        'XC',
        'CHE',
        {
          letters: 'E',
          figure: {kind: 'circle', direction: 'left', diameterM: 40},
        },
        'EKAF',
        {letters: 'FXH', gait: 'walk'},
      ],
      'small',
    ),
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
      'XC',
      'CM',
      {letters: 'MXK', gait: 'mediumTrot'},
      {letters: 'KAF', gait: 'workingTrot'},
      {letters: 'FXH', gait: 'walk'},
      {letters: 'HCMB', gait: 'collectedTrot'},
      {
        letters: 'B',
        figure: {kind: 'circle', direction: 'right', diameterM: 30},
      },
      {letters: 'BFA', gait: 'workingTrot'},
      {
        letters: 'AC',
        figure: {kind: 'serpentine', direction: 'right', loopCount: 3},
      },
      'CM',
      {
        letters: 'MF',
        figure: {kind: 'deviation', depthM: 10},
        notes: 'Reins in one hand.',
      },
      'FA',
      {letters: 'AX', gait: 'halt'},
      {letters: 'X', gait: 'reinBack'},
      {letters: 'XG', gait: 'halt'},
    ]),
  },
];
