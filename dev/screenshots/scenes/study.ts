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

const captureReading: Scene = async ({test, openPreview, captureScreen}) => {
  const reviewedStepIds = test.steps.slice(0, 8).map(step => step.id);
  const preview = await openPreview({tests: [{...test, reviewedStepIds}]});
  await preview.openTest(test.name);
  await preview.tapControl('Written view');
  await captureScreen('written');
  await preview.tapControl('Back');

  await preview.tapControl(/^Review, /);
  await captureScreen('review');
  await preview.tapControl('Show text', 'switch');
  await captureScreen('review-drawing');
  await preview.tapControl('Show drawing', 'switch');
  await captureScreen('review-number');
  await preview.tapControl('Show text', 'switch');
  await preview.tapControl('Go to the first step');
  await captureScreen('review-text');
};

const captureTapQuiz: Scene = async ({test, openPreview, captureScreen}) => {
  const steps = test.steps.slice(0, 4);
  const preview = await openPreview({tests: [{...test, steps}]});
  await preview.openTest(test.name);
  await preview.tapControl(/^Quiz, /);
  await captureScreen('quiz-start');
  await preview.tapControl('Start quiz');
  await tapMarkers(preview, 'AX');
  await preview.tapControl('Check');
  await captureScreen('quiz-correct');
  await preview.tapControl('Next step');
  await tapMarkers(preview, 'XC');
  await preview.tapControl('Check');
  await preview.tapControl('Next step');
  await preview.tapControl('I don’t know');
  await preview.tapControl('Next step');
  await tapMarkers(preview, 'MB');
  await captureScreen('quiz-tap');
  await tapMarkers(preview, 'F');
  await preview.tapControl('Check');
  await captureScreen('quiz-wrong');
  await preview.tapControl('See score');
  await captureScreen('quiz-score');
  await preview.tapControl('Review missed steps');
  await preview.tapControl('Next');
  await captureScreen('review-missed');
  await preview.tapControl('Back to quiz');

  await preview.tapControl('Quiz again');
  for (const step of steps) {
    await tapMarkers(preview, step.markers);
    await preview.tapControl('Check');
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
