import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';

import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import {isEveryStepReviewed} from 'domain/dressageTest/getNextStage';
import type {DressageTest} from 'domain/dressageTest/types';
import {getResumeIndex} from 'domain/study/getResumeIndex';
import {translate} from 'i18n';

import {LinkRow} from './LinkRow';
import {styles} from './styles';
import type {TestScreenName} from './useTestDetailViewModel';

interface StageRow {
  screenName: TestScreenName;
  title: string;
  caption: string;
  isComplete: boolean;
}

function formatReviewProgress(test: DressageTest): string {
  const seenCount = test.reviewedStepIds.length;
  if (seenCount === 0) {
    return translate('tests.detail.notReviewed');
  }
  const progress = isEveryStepReviewed(test)
    ? translate('tests.detail.reviewed')
    : translate('tests.detail.partlyReviewed', {
        seenCount,
        total: test.steps.length,
      });
  const number = getResumeIndex(test) + 1;
  return number > 1
    ? translate('tests.detail.stoppedAt', {progress, number})
    : progress;
}

function listStageRows(test: DressageTest): StageRow[] {
  const {steps, stage, lastScorePct} = test;
  const hasSteps = steps.length > 0;
  return [
    {
      screenName: 'TestEditor',
      title: translate('tests.detail.editSteps'),
      caption: hasSteps
        ? translate('tests.detail.stepsWritten', {count: steps.length})
        : translate('tests.detail.noSteps'),
      isComplete: hasSteps,
    },
    {
      screenName: 'Review',
      title: translate('tests.detail.review'),
      caption: formatReviewProgress(test),
      isComplete: hasSteps && isEveryStepReviewed(test),
    },
    {
      screenName: 'Quiz',
      title: translate('tests.detail.quiz'),
      caption:
        lastScorePct === undefined
          ? translate('tests.detail.noScore')
          : translate('tests.detail.lastScore', {scorePct: lastScorePct}),
      isComplete: stage === 'learned',
    },
  ];
}

export function StudyStages({
  test,
  onOpen,
}: {
  test: DressageTest;
  onOpen(screenName: TestScreenName): void;
}): ReactElement {
  return (
    <Panel style={styles.section}>
      <Text role="heading" variant="heading">
        {translate('tests.detail.learn')}
      </Text>
      {listStageRows(test).map(({screenName, title, caption, isComplete}) => (
        <LinkRow
          key={screenName}
          title={title}
          caption={caption}
          icon={isComplete ? CircleCheck : CircleDashed}
          iconColor={isComplete ? 'success' : 'highlight'}
          onPress={() => onOpen(screenName)}
        />
      ))}
    </Panel>
  );
}
