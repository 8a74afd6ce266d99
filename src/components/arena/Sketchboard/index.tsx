import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {ArenaCanvas} from 'components/arena/ArenaCanvas';
import {PlaybackLayers} from 'components/arena/Playback/PlaybackLayers';
import {PlaybackPanel} from 'components/arena/Playback/PlaybackPanel';
import {StepLayers} from 'components/arena/StepLayers';
import {Header} from 'components/layout/Header';
import {Screen} from 'components/layout/Screen';
import {TwoPane} from 'components/layout/TwoPane';
import {StepList} from 'components/steps/StepList';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {findEndPose} from 'domain/steps/stepContext';
import {translate} from 'i18n';
import {layoutStyles, useScreenClass} from 'theme';

import {DrawingHelpButton, DrawingHelpPanel} from './DrawingHelp';
import {LegCaption} from './LegCaption';
import {ModePicker} from './ModePicker';
import {StepPanel} from './StepPanel';
import {ToolRail} from './ToolRail';
import {
  useSketchboard,
  type SketchboardMode,
  type SketchboardOptions,
} from './useSketchboard';

interface Props extends SketchboardOptions {
  title: string;
  arenaSize: ArenaSize;
  modes: SketchboardMode[];
  /** Shown beside the mode picker. */
  accessory?: ReactNode;
  /** The main button of Draw mode. */
  drawAction: ReactNode;
}

/** The whole sketchboard screen, for a test and for a quick sketch. */
export function Sketchboard({
  title,
  arenaSize,
  modes,
  accessory,
  drawAction,
  ...options
}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const board = useSketchboard(options, arenaSize);
  const {steps, strokes} = options;
  const {mode, lineStyle, lines, playback, stepIndex} = board;

  const drawing = {
    strokes,
    lineStyle,
    startPoint: findEndPose(steps)?.point,
    hint: steps.length === 0 ? translate('sketchboard.hint') : undefined,
    onStroke: board.history.addStroke,
  };
  const pickers = (
    <View style={[layoutStyles.wrappingRow, styles.pickers]}>
      <ModePicker
        modes={modes}
        value={mode}
        onChange={board.setMode}
        isCompact={accessory !== undefined}
      />
      {accessory}
    </View>
  );
  const selectedIndexByMode = {
    draw: undefined,
    step: stepIndex,
    animate: playback.legIndex,
  };
  const sidePane = (
    <>
      {pickers}
      {steps.length > 0 ? (
        <StepList
          steps={steps}
          selectedIndex={selectedIndexByMode[mode]}
          onSelect={board.selectStep}
        />
      ) : (
        <DrawingHelpPanel />
      )}
    </>
  );

  return (
    <Screen>
      <TwoPane side={isTablet && sidePane}>
        <Header
          title={title}
          action={mode === 'draw' && <DrawingHelpButton />}
        />
        {!isTablet && pickers}
        <View style={styles.board}>
          <ArenaCanvas
            arenaSize={arenaSize}
            drawing={mode === 'draw' ? drawing : undefined}
            onTap={mode === 'step' ? board.driveStep : undefined}>
            {mode === 'draw' && (
              <LineLayer
                lines={lines.slice(0, steps.length)}
                variant="history"
              />
            )}
            {mode === 'step' && steps.length > 0 && (
              <StepLayers
                steps={steps}
                stepIndex={stepIndex}
                driveCount={board.driveCount}
              />
            )}
            {mode === 'animate' && (
              <PlaybackLayers playback={playback} lines={lines} />
            )}
          </ArenaCanvas>
          {mode === 'draw' && (
            <ToolRail
              history={board.history}
              lineStyle={lineStyle}
              onLineStyleChange={board.setLineStyle}
            />
          )}
        </View>
        {mode === 'draw' && drawAction}
        {mode === 'step' && (
          <StepPanel
            steps={steps}
            stepIndex={stepIndex}
            onSelect={board.selectStep}
            onDrive={board.driveStep}
          />
        )}
        {mode === 'animate' && (
          <PlaybackPanel
            playback={playback}
            caption={
              <LegCaption
                arenaSize={arenaSize}
                steps={steps}
                lines={lines}
                legIndex={playback.legIndex}
              />
            }
          />
        )}
      </TwoPane>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: {justifyContent: 'space-between'},
  board: {flex: 1, flexDirection: 'row'},
});
