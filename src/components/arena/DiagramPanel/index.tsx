import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {Panel} from 'components/layout/Panel';
import type {Stroke} from 'domain/drawing/types';
import type {TestContent} from 'domain/dressageTest/createTest';
import {getStepLine} from 'domain/steps/stepPath';
import {layoutStyles, spacing} from 'theme';

interface Props {
  test: TestContent;
  /** The unfinished drawing, shown faded. */
  strokes?: Stroke[];
  fillsParent?: boolean;
  /** The caption. */
  children: ReactNode;
}

/** Every step of a test on one arena. */
export function DiagramPanel({
  test,
  strokes,
  fillsParent,
  children,
}: Props): ReactElement {
  return (
    <Panel style={[styles.panel, fillsParent && layoutStyles.fill]}>
      <Arena
        arenaSize={test.arenaSize}
        style={fillsParent ? layoutStyles.fill : layoutStyles.landscapeArena}>
        {strokes && <LineLayer lines={strokes} variant="background" />}
        <LineLayer lines={test.steps.map(getStepLine)} variant="diagram" />
      </Arena>
      <View style={styles.caption}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
  caption: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
