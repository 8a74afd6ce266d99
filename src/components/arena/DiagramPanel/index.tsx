import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {Panel} from 'components/layout/Panel';
import type {TestContent} from 'domain/dressageTest/createTest';
import {listParts} from 'domain/steps/parts';
import {resolveParts} from 'domain/steps/resolveParts';
import type {StepContent} from 'domain/steps/types';
import {layoutStyles, spacing} from 'theme';

interface Props {
  test: TestContent;
  /** The unfinished drawing, which is faded beside saved steps. */
  drawnSteps?: StepContent[];
  fillsParent?: boolean;
  /** The caption. */
  children: ReactNode;
}

/** Every step of a test on one arena. */
export function DiagramPanel({
  test: {steps, arenaSize},
  drawnSteps = [],
  fillsParent,
  children,
}: Props): ReactElement {
  const parts = resolveParts(listParts([...steps, ...drawnSteps]), arenaSize);
  const savedPartCount = listParts(steps).length;
  return (
    <Panel style={[styles.panel, fillsParent && layoutStyles.fill]}>
      <Arena
        arenaSize={arenaSize}
        style={fillsParent ? layoutStyles.fill : layoutStyles.landscapeArena}>
        <LineLayer
          steps={[{parts: parts.slice(savedPartCount)}]}
          variant={savedPartCount > 0 ? 'background' : 'diagram'}
        />
        <LineLayer
          steps={[{parts: parts.slice(0, savedPartCount)}]}
          variant="diagram"
        />
      </Arena>
      <View style={styles.caption}>{children}</View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {paddingHorizontal: spacing.xs, paddingTop: spacing.xs},
  caption: {gap: spacing.sm, paddingHorizontal: spacing.md},
});
