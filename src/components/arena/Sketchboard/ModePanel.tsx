import Merge from 'lucide-react-native/icons/merge';
import type {ReactElement, ReactNode} from 'react';

import {DrawingFooter} from 'components/arena/DrawingTools/DrawingFooter';
import {PlaybackPanel} from 'components/arena/Playback/PlaybackPanel';
import {RailAction} from 'components/steps/GaitRail/RailButton';
import {translate} from 'i18n';

import {DrivenGait} from './DrivenGait';
import {StepCaption} from './StepCaption';
import {StepPanel} from './StepPanel';
import type {SketchboardState} from './useSketchboard';

function DrawPanel({
  board: {editor, steps},
}: {
  board: SketchboardState;
}): ReactElement {
  const {drawing} = editor;
  const canJoin = drawing.grouping === 'lifts' && drawing.steps.length > 1;
  return (
    <DrawingFooter
      editor={editor}
      step={editor.canvas.steps.at(-1)}
      number={steps.length}
      action={
        canJoin && (
          <RailAction
            aria-label={translate('steps.join')}
            label={translate('sketchboard.joinStep', {
              number: steps.length - 1,
            })}
            icon={Merge}
            onPress={editor.joinLastSteps}
          />
        )
      }
    />
  );
}

function AnimatePanel({board}: {board: SketchboardState}): ReactElement {
  const {steps, stepIndex, drivenPart} = board;
  return (
    <PlaybackPanel
      playback={board.playback}
      stepIndex={stepIndex}
      stepCount={steps.length}
      onSelect={board.selectStep}>
      {drivenPart && (
        <StepCaption step={steps[stepIndex]} number={stepIndex + 1}>
          <DrivenGait gait={drivenPart.gait} />
        </StepCaption>
      )}
    </PlaybackPanel>
  );
}

/** The caption and the controls under the arena. */
export function ModePanel({
  board,
  drawAction,
}: {
  board: SketchboardState;
  drawAction: ReactNode;
}): ReactElement {
  switch (board.mode) {
    case 'draw':
      return (
        <>
          <DrawPanel board={board} />
          {drawAction}
        </>
      );
    case 'step':
      return <StepPanel board={board} />;
    case 'animate':
      return <AnimatePanel board={board} />;
  }
}
