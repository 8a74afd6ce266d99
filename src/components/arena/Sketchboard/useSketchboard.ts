import {useState} from 'react';

import {
  useDrawingEditor,
  type DrawingEditor,
} from 'components/arena/DrawingTools/useDrawingEditor';
import {
  usePlayback,
  type Playback,
} from 'components/arena/Playback/usePlayback';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import type {Drawing} from 'domain/drawing/drawing';
import {getTestTimeline} from 'domain/playback/getTestTimeline';
import type {PlaybackSpeed} from 'domain/playback/types';
import {listParts} from 'domain/steps/parts';
import type {ResolvedPart} from 'domain/steps/resolveParts';
import {resolveSteps, type ResolvedStep} from 'domain/steps/resolveSteps';
import type {Step} from 'domain/steps/types';

export const SKETCHBOARD_MODES = ['draw', 'step', 'animate'] as const;
export type SketchboardMode = (typeof SKETCHBOARD_MODES)[number];

export interface SketchboardOptions {
  arenaSize: ArenaSize;
  savedSteps: Step[];
  drawing: Drawing;
  initialStepIndex?: number;
  initialSpeed: PlaybackSpeed;
  onDrawingChange(drawing: Drawing): void;
}

export interface SketchboardState {
  mode: SketchboardMode;
  /** The saved steps, then those of the drawing. */
  steps: ResolvedStep[];
  /** The position that Step and Animate share, among the parts of all `steps`. */
  partIndex: number;
  stepIndex: number;
  /** Undefined while the carriage is not driving in Step. */
  drivenPart: ResolvedPart | undefined;
  driveCount: number;
  /** Whether the step list covers a phone's arena. */
  isListOpen: boolean;
  editor: DrawingEditor;
  playback: Playback;
  setMode(mode: SketchboardMode): void;
  selectStep(stepIndex: number): void;
  toggleList(): void;
  driveStep(): void;
  setDrivenPart(part: ResolvedPart | undefined): void;
}

const NO_DRIVE: {count: number; part?: ResolvedPart} = {count: 0};

export function useSketchboard(options: SketchboardOptions): SketchboardState {
  const {arenaSize, savedSteps, drawing, initialStepIndex = 0} = options;
  // A finished test opens in Step, where an accidental touch adds nothing to it.
  const [mode, setMode] = useState<SketchboardMode>(
    savedSteps.length > 0 && drawing.steps.length === 0 ? 'step' : 'draw',
  );
  const [chosenPartIndex, setPartIndex] = useState(
    () => listParts(savedSteps.slice(0, initialStepIndex)).length,
  );
  const [drive, setDrive] = useState(NO_DRIVE);
  const [isListOpen, setIsListOpen] = useState(false);
  const editor = useDrawingEditor(
    drawing,
    {arenaSize, previousSteps: savedSteps},
    options.onDrawingChange,
  );
  const steps = resolveSteps([...savedSteps, ...drawing.steps], arenaSize);
  const stepIndexByPart = steps.flatMap((step, index) =>
    step.parts.map(() => index),
  );
  // Undo and Clear can remove the chosen part.
  const partIndex =
    chosenPartIndex < stepIndexByPart.length ? chosenPartIndex : 0;
  const timeline = mode === 'animate' ? getTestTimeline(...steps) : undefined;
  const playback = usePlayback(
    timeline,
    options.initialSpeed,
    partIndex,
    setPartIndex,
  );

  function changeMode(nextMode: SketchboardMode): void {
    setMode(nextMode);
    setDrive(NO_DRIVE);
    setIsListOpen(false);
  }

  function selectStep(stepIndex: number): void {
    const firstPartIndex = stepIndexByPart.indexOf(stepIndex);
    setPartIndex(firstPartIndex);
    if (mode === 'animate') {
      playback.seekToPart(firstPartIndex);
    } else {
      changeMode('step');
    }
  }

  return {
    mode,
    steps,
    partIndex,
    stepIndex: stepIndexByPart.at(partIndex) ?? 0,
    drivenPart: timeline ? listParts(steps)[partIndex] : drive.part,
    driveCount: drive.count,
    isListOpen,
    editor,
    playback,
    setMode: changeMode,
    selectStep,
    toggleList: () => setIsListOpen(!isListOpen),
    driveStep: () => {
      setIsListOpen(false);
      setDrive({...drive, count: drive.count + 1});
    },
    setDrivenPart: part =>
      setDrive(current => (current.count > 0 ? {...current, part} : current)),
  };
}
