import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {ArenaCanvas} from 'components/arena/ArenaCanvas';
import {DrawingRail} from 'components/arena/DrawingTools/DrawingRail';
import {PlaybackLayers} from 'components/arena/Playback/PlaybackLayers';
import {StepLayers} from 'components/arena/StepLayers';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {StepList} from 'components/steps/StepList';
import {colors, layoutStyles, useScreenClass} from 'theme';

import {DrawingHelpButton, DrawingHelpPanel} from './DrawingHelp';
import {ModePanel} from './ModePanel';
import {ModePicker} from './ModePicker';
import {useSketchboard, type SketchboardOptions} from './useSketchboard';

interface Props extends SketchboardOptions {
  title: string;
  /** The bottom row of Draw, with its main button. */
  drawAction: ReactNode;
}

/** The whole sketchboard screen, for a test and for a quick sketch. */
export function Sketchboard({
  title,
  drawAction,
  ...options
}: Props): ReactElement {
  const {isTablet, isShort} = useScreenClass();
  const board = useSketchboard(options);
  const {mode, steps, stepIndex, editor} = board;
  const isDrawing = mode === 'draw';
  const hasSteps = steps.length > 0;
  const hasModesInHeader = isShort && !isTablet;

  const modePicker = (
    <ModePicker
      value={mode}
      onChange={board.setMode}
      hasIcons={!hasModesInHeader}
    />
  );
  const stepList = (
    <StepList
      steps={steps}
      selectedIndex={isDrawing ? steps.length - 1 : stepIndex}
      onSelect={board.selectStep}
    />
  );
  const sidePane = (
    <>
      {modePicker}
      {hasSteps ? stepList : <DrawingHelpPanel />}
    </>
  );

  return (
    <Screen>
      <TwoPane side={isTablet && sidePane}>
        <Header
          title={title}
          action={isDrawing && <DrawingHelpButton />}
          control={hasModesInHeader && modePicker}
        />
        {!isTablet && !hasModesInHeader && modePicker}
        <View style={layoutStyles.fillRow}>
          <ArenaCanvas
            arenaSize={options.arenaSize}
            drawing={isDrawing ? editor.canvas : undefined}
            focusedStep={isDrawing ? undefined : steps.at(stepIndex)}
            onTap={mode === 'step' ? board.driveStep : undefined}>
            {isDrawing && (
              <LineLayer
                steps={steps.slice(0, options.savedSteps.length)}
                variant="history"
              />
            )}
            {mode === 'step' && hasSteps && (
              <StepLayers
                steps={steps}
                stepIndex={stepIndex}
                driveCount={board.driveCount}
                onPartChange={board.setDrivenPart}
              />
            )}
            <PlaybackLayers
              playback={board.playback}
              steps={steps}
              stepIndex={stepIndex}
              partIndex={board.partIndex}
            />
          </ArenaCanvas>
          {isDrawing && <DrawingRail editor={editor} hasPath={hasSteps} />}
          {board.isListOpen && !isTablet && (
            <View style={[StyleSheet.absoluteFill, styles.list]}>
              {stepList}
            </View>
          )}
        </View>
        <ModePanel board={board} drawAction={drawAction} />
      </TwoPane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {backgroundColor: colors.background},
});
