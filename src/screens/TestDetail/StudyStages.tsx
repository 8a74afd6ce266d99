import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Touchable} from 'components/controls/Touchable';
import {Panel} from 'components/layout/Panel';
import {Text} from 'components/layout/Text';
import type {DressageTest} from 'domain/dressageTest/types';
import {translate} from 'i18n';
import {colors, layoutStyles, sizes} from 'theme';

import {styles} from './styles';
import type {TestScreenName} from './useTestDetailViewModel';

const STATUS_ICON_SIZE = 26;

interface StageRow {
  screenName: TestScreenName;
  title: string;
  caption: string;
  isComplete: boolean;
}

function listStageRows({
  steps,
  reviewedStepIds,
  stage,
  lastScorePct,
}: DressageTest): StageRow[] {
  const total = steps.length;
  const seenCount = reviewedStepIds.length;
  const isReviewed = total > 0 && seenCount === total;
  const reviewProgress = seenCount === 0 ? 'notReviewed' : 'partlyReviewed';
  return [
    {
      screenName: 'TestEditor',
      title: translate('tests.detail.editSteps'),
      caption:
        total === 0
          ? translate('tests.detail.noSteps')
          : translate('tests.detail.stepsWritten', {count: total}),
      isComplete: total > 0,
    },
    {
      screenName: 'Review',
      title: translate('tests.detail.review'),
      caption: translate(
        `tests.detail.${isReviewed ? 'reviewed' : reviewProgress}`,
        {seenCount, total},
      ),
      isComplete: isReviewed,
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
    <Panel style={styles.stagePanel}>
      <Text role="heading" variant="heading">
        {translate('tests.detail.learn')}
      </Text>
      {listStageRows(test).map(({screenName, title, caption, isComplete}) => (
        <Touchable
          key={screenName}
          aria-label={`${title}, ${caption}`}
          onPress={() => onOpen(screenName)}
          style={styles.stageRow}>
          {isComplete ? (
            <CircleCheck size={STATUS_ICON_SIZE} color={colors.success} />
          ) : (
            <CircleDashed size={STATUS_ICON_SIZE} color={colors.highlight} />
          )}
          <View style={layoutStyles.fill}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          </View>
          <ChevronRight size={sizes.smallIcon} color={colors.secondaryText} />
        </Touchable>
      ))}
    </Panel>
  );
}
