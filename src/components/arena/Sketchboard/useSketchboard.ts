import {useMemo, useState} from 'react';

import {
  usePlayback,
  type Playback,
} from 'components/arena/Playback/usePlayback';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {listStrokeParts} from 'domain/drawing/strokes';
import type {Stroke} from 'domain/drawing/types';
import type {StepContent} from 'domain/dressageTest/types';
import type {Line, LineStyle} from 'domain/path/types';
import {buildTimeline} from 'domain/playback/buildTimeline';
import type {PlaybackSpeed} from 'domain/playback/types';
import {getStepLine} from 'domain/steps/stepPath';
import {defaultLineStyle} from 'theme';

import {useStrokeHistory, type StrokeHistory} from './useStrokeHistory';

export type SketchboardMode = 'draw' | 'step' | 'animate';

export interface SketchboardOptions {
  steps: StepContent[];
  strokes: Stroke[];
  initialMode: SketchboardMode;
  initialStepIndex?: number;
  initialSpeed: PlaybackSpeed;
  onStrokesChange(strokes: Stroke[]): void;
}

interface SketchboardState {
  mode: SketchboardMode;
  lineStyle: LineStyle;
  history: StrokeHistory;
  stepIndex: number;
  driveCount: number;
  /** The steps' lines, then the parts of the strokes. */
  lines: Line[];
  playback: Playback;
  setMode(mode: SketchboardMode): void;
  setLineStyle(lineStyle: LineStyle): void;
  selectStep(stepIndex: number): void;
  driveStep(): void;
}

export function useSketchboard(
  {
    steps,
    strokes,
    initialMode,
    initialStepIndex = 0,
    initialSpeed,
    onStrokesChange,
  }: SketchboardOptions,
  arenaSize: ArenaSize,
): SketchboardState {
  const [view, setView] = useState({
    mode: initialMode,
    stepIndex: initialStepIndex,
    driveCount: 0,
  });
  const [lineStyle, setLineStyle] = useState((): LineStyle => {
    const {color, dash} = strokes.at(-1) ?? steps.at(-1) ?? defaultLineStyle;
    return {color, dash};
  });
  const history = useStrokeHistory(strokes, arenaSize, onStrokesChange);
  const legs = useMemo(
    () => [
      ...steps.map(step => ({...getStepLine(step), gait: step.gait})),
      ...strokes.flatMap(stroke => listStrokeParts(stroke)),
    ],
    [steps, strokes],
  );
  const isAnimating = view.mode === 'animate';
  const timeline = useMemo(
    () => (isAnimating ? buildTimeline(legs) : undefined),
    [isAnimating, legs],
  );
  const playback = usePlayback(timeline, initialSpeed);

  return {
    ...view,
    lineStyle,
    history,
    lines: legs,
    playback,
    setMode: mode => setView({...view, mode, driveCount: 0}),
    setLineStyle,
    selectStep: stepIndex =>
      isAnimating
        ? playback.seekToLeg(stepIndex)
        : setView({mode: 'step', stepIndex, driveCount: 0}),
    driveStep: () => setView({...view, driveCount: view.driveCount + 1}),
  };
}
