import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Arena} from 'components/Arena';
import {LineLayer} from 'components/Arena/LineLayer';
import {Panel} from 'components/Panel';
import {StageIndicator} from 'components/StageIndicator';
import {Text} from 'components/Text';
import type {Stroke} from 'domain/drawing/types';
import type {DressageTest} from 'domain/dressageTest/types';
import {getStepLine} from 'domain/steps/stepPath';
import {translate} from 'i18n';
import {formatTestSize} from 'i18n/format';
import {layoutStyles} from 'theme';

import {styles} from './styles';

interface Props {
  test: DressageTest;
  strokes: Stroke[];
  lengthM: number;
  fillsParent: boolean;
}

export function Overview({
  test,
  strokes,
  lengthM,
  fillsParent,
}: Props): ReactElement {
  return (
    <Panel style={[styles.overview, fillsParent && layoutStyles.fill]}>
      <Arena
        arenaSize={test.arenaSize}
        style={fillsParent ? layoutStyles.fill : layoutStyles.landscapeArena}>
        <LineLayer lines={strokes} variant="background" />
        <LineLayer lines={test.steps.map(getStepLine)} variant="diagram" />
      </Arena>
      <View style={styles.overviewText}>
        <Text variant="caption" color="secondaryText" isCentered>
          {formatTestSize(test.arenaSize, test.steps.length)}
          {lengthM > 0 && ` · ${translate('tests.detail.length', {lengthM})}`}
        </Text>
        <StageIndicator stage={test.stage} />
      </View>
    </Panel>
  );
}
