import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {LineLayer, type StepLines} from 'components/arena/Arena/LineLayer';
import {Panel} from 'components/layout/Panel';
import type {TestContent} from 'domain/dressageTest/createTest';
import {listParts} from 'domain/steps/parts';
import {resolveParts} from 'domain/steps/resolveParts';
import type {StepContent} from 'domain/steps/types';
import {layoutStyles, spacing} from 'theme';

interface Props {
  test: TestContent;
  /** The unfinished drawing, shown faded. */
  drawnSteps?: StepContent[];
  fillsParent?: boolean;
  /** The caption. */
  children: ReactNode;
}

/** Every step of a test on one arena. */
export function DiagramPanel({
  test,
  drawnSteps = [],
  fillsParent,
  children,
}: Props): ReactElement {
  const resolveAsOne = (steps: StepContent[]): StepLines => ({
    parts: resolveParts(listParts(steps), test.arenaSize),
  });
  return (
    <Panel style={[styles.panel, fillsParent && layoutStyles.fill]}>
      <Arena
        arenaSize={test.arenaSize}
        style={fillsParent ? layoutStyles.fill : layoutStyles.landscapeArena}>
        <LineLayer steps={[resolveAsOne(drawnSteps)]} variant="background" />
        <LineLayer steps={[resolveAsOne(test.steps)]} variant="diagram" />
      </Arena>
      <View style={styles.caption}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
  caption: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
