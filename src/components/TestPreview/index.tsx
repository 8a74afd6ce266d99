import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Arena} from 'components/Arena';
import {LineLayer} from 'components/Arena/LineLayer';
import {Panel} from 'components/Panel';
import {Text} from 'components/Text';
import type {TestContent} from 'domain/dressageTest/createTest';
import {getStepLine} from 'domain/steps/stepPath';
import {formatTestSize} from 'i18n/format';
import {layoutStyles, spacing} from 'theme';

interface Props {
  test: TestContent;
  fillsParent?: boolean;
}

/** The diagram, name, arena and step count of a test that is being shared or imported. */
export function TestPreview({test, fillsParent}: Props): ReactElement {
  return (
    <Panel style={[styles.panel, fillsParent && layoutStyles.fill]}>
      <Arena
        arenaSize={test.arenaSize}
        style={fillsParent ? layoutStyles.fill : layoutStyles.landscapeArena}>
        <LineLayer lines={test.steps.map(getStepLine)} variant="diagram" />
      </Arena>
      <View style={styles.text}>
        <Text variant="heading" isCentered>
          {test.name}
        </Text>
        <Text variant="caption" color="secondaryText" isCentered>
          {formatTestSize(test.arenaSize, test.steps.length)}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
  text: {gap: spacing.xs, paddingHorizontal: spacing.md},
});
