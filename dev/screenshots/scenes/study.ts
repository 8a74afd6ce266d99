import {resolveSteps} from 'domain/steps/resolveSteps';

import {buildDressageTest, buildLongTest} from '../../../test/support/builders';
import type {PreviewPage} from '../../browser/PreviewPage';
import type {Scene} from '../types';

async function tapMarkers(
  preview: PreviewPage,
  letters: Iterable<string>,
): Promise<void> {
  for (const letter of letters) {
    await preview.tapControl(`Marker ${letter}`);
  }
}

async function checkAnswer(
  preview: PreviewPage,
  letters: Iterable<string>,
): Promise<void> {
  await tapMarkers(preview, letters);
  await preview.tapControl('Check');
}

const captureReading: Scene = async ({test, openPreview, captureScreen}) => {
  const resumeStepId = test.steps[4].id;
  const preview = await openPreview({tests: [{...test, resumeStepId}]});
  await preview.openTest(test.name);
  await preview.tapControl('Written view');
  await captureScreen('written');
  await preview.tapControl('Back');

  await preview.tapControl('Continue review');
  await captureScreen('review');
  await preview.tapControl('Show text', 'switch');
  await captureScreen('review-drawing');
  await preview.tapControl('Show drawing', 'switch');
  await captureScreen('review-number');
  await preview.tapControl('Go to the first step');
  await preview.tapControl('Reveal text');
  await captureScreen('review-text');
  await preview.tapControl('Reveal drawing');
  await captureScreen('review-revealed');
  if (await preview.getControl('Read the whole step').isVisible()) {
    await preview.tapControl('Read the whole step');
    await captureScreen('review-whole-step');
  }
};

const captureTapQuiz: Scene = async ({test, openPreview, captureScreen}) => {
  const steps = test.steps.slice(0, 5);
  const preview = await openPreview({tests: [{...test, steps}]});
  await preview.openTest(test.name);
  await preview.tapControl(/^Quiz, /);
  await captureScreen('quiz-start');
  await preview.tapControl('Start quiz');
  await checkAnswer(preview, 'AX');
  await captureScreen('quiz-correct');
  await preview.tapControl('Next step');
  await checkAnswer(preview, 'XCH');
  await captureScreen('quiz-wrong');
  await preview.tapControl('Next step');
  await checkAnswer(preview, 'MXK');
  await preview.tapControl('Next step');
  await preview.tapControl('I don’t know');
  await preview.tapControl('Next step');
  await tapMarkers(preview, 'FM');
  await captureScreen('quiz-tap');
  await preview.tapControl('Back');
  await captureScreen('quiz-leave');
  await preview.tapControl('Keep going');
  await checkAnswer(preview, 'CH');
  await captureScreen('quiz-other-letters');
  await preview.tapControl('See score');
  await captureScreen('quiz-score');
  await preview.tapControl('Review missed steps');
  await preview.tapControl('Next');
  await captureScreen('review-missed');
  await preview.tapControl('Back');

  await preview.tapControl('Quiz again');
  for (const step of resolveSteps(steps, test.arenaSize)) {
    await checkAnswer(preview, step.markers);
    await preview.tapControl(/^(Next step|See score)$/);
  }
  await captureScreen('quiz-learned');
};

const captureTypeQuiz: Scene = async ({openPreview, captureWithKeyboard}) => {
  const test = buildDressageTest({steps: ['KVXRM', 'MCHSEVKAFPBRMCHSEVKA']});
  const steps = [...test.steps, ...buildLongTest(118).steps];
  const preview = await openPreview({tests: [{...test, steps}]});
  await preview.openTest(test.name);
  await preview.tapControl(/^Quiz, /);
  await preview.tapControl('Type', 'radio');
  await preview.tapControl('Start quiz');
  await preview.fillField('Your answer', 'K-V-Z');
  await preview.tapControl('Check');
  await captureWithKeyboard('quiz-type-error');
  await preview.fillField('Your answer', 'K X M');
  await preview.tapControl('Check');
  await captureWithKeyboard('quiz-type-wrong');
  await preview.tapControl('Next step');
  await preview.fillField('Your answer', 'mchsevkafpbrm');
  await captureWithKeyboard('quiz-type-long');
};

const captureEmptyStates: Scene = async ({openPreview, captureScreen}) => {
  const test = buildDressageTest({steps: []});
  const preview = await openPreview({tests: [test]});
  await preview.openTest(test.name);
  const controlNames = {
    written: 'Written view',
    review: /^Review, /,
    quiz: /^Quiz, /,
  };
  for (const [screenName, controlName] of Object.entries(controlNames)) {
    await preview.tapControl(controlName);
    await captureScreen(`${screenName}-empty`);
    await preview.tapControl('Back');
  }
};

export const captureScene: Scene = async context => {
  await captureReading(context);
  await captureTapQuiz(context);
  await captureTypeQuiz(context);
  await captureEmptyStates(context);
};
