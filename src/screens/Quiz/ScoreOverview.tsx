import type {ReactElement} from 'react';
import {View} from 'react-native';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {ProgressRing} from 'components/layout/ProgressRing';
import {StageIndicator} from 'components/layout/StageIndicator';
import {Text} from 'components/layout/Text';
import type {DressageTest} from 'domain/dressageTest/types';
import {getScorePct} from 'domain/study/getScorePct';
import type {MarkedAnswer} from 'domain/study/markAnswer';
import {useAnnouncement} from 'hooks/useAnnouncement';
import {translate} from 'i18n';
import {sizes, useScreenClass} from 'theme';

import {Overview} from './Overview';
import {styles} from './styles';

interface Props {
  test: DressageTest;
  answers: MarkedAnswer[];
}

/** The score, over a diagram that emphasises the missed steps, or the whole test when none was missed. */
export function ScoreOverview({test, answers}: Props): ReactElement {
  const steps = answers.map(answer => answer.step);
  const correctSteps = steps.filter((_step, index) => answers[index].correct);
  const missedSteps = steps.filter((_step, index) => !answers[index].correct);
  const isPerfect = missedSteps.length === 0;
  const isLarge = useScreenClass().isTablet || isPerfect;

  const scorePct = getScorePct(answers);
  const percentage = translate('study.score.percentage', {scorePct});
  const title = isPerfect
    ? translate('study.score.learned')
    : translate('study.score.correctCount', {
        correctCount: correctSteps.length,
        total: answers.length,
      });
  const imperfectOutcome =
    test.stage === 'learned' ? 'staysLearned' : 'notLearned';
  useAnnouncement(`${percentage}. ${title}`);

  const arenaLayers = isPerfect ? (
    <LineLayer steps={steps} variant="diagram" />
  ) : (
    <>
      <LineLayer steps={correctSteps} variant="background" />
      <LineLayer steps={missedSteps} variant="diagram" />
    </>
  );

  return (
    <Overview arenaSize={test.arenaSize} arenaLayers={arenaLayers}>
      <View style={[styles.score, isLarge && styles.largeScore]}>
        <ProgressRing
          text={percentage}
          fraction={scorePct / 100}
          color={isPerfect ? 'success' : 'highlight'}
          {...sizes.progressRing[isLarge ? 'medium' : 'small']}
        />
        <View style={[styles.scoreText, isLarge && styles.largeScoreText]}>
          <Text
            role="heading"
            variant={isLarge ? 'display' : 'title'}
            isCentered={isLarge}>
            {title}
          </Text>
          <Text
            variant={isLarge ? 'body' : 'caption'}
            color="secondaryText"
            isCentered={isLarge}>
            {translate(
              `study.score.message.${isPerfect ? 'perfect' : imperfectOutcome}`,
            )}
          </Text>
          <StageIndicator stage={test.stage} />
        </View>
      </View>
    </Overview>
  );
}
