import type {ReactElement} from 'react';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {Carriage} from 'components/arena/Carriage';
import {StepStart} from 'components/arena/StepLayers/StepStart';
import {listParts} from 'domain/steps/parts';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

import {PartTrail} from './PartTrail';
import type {Playback} from './usePlayback';

interface Props {
  playback: Playback;
  steps: ResolvedStep[];
  stepIndex: number;
  /** Among the parts of all `steps`. */
  partIndex: number;
}

/** The whole path faded, the current step filling in behind the carriage, and the carriage. */
export function PlaybackLayers({
  playback: {timeline, timeS},
  steps,
  stepIndex,
  partIndex,
}: Props): ReactElement | null {
  if (!timeline) {
    return null;
  }
  const step = steps[stepIndex];
  const drivenCount = partIndex - listParts(steps.slice(0, stepIndex)).length;
  return (
    <>
      <LineLayer steps={steps} variant="background" />
      <LineLayer steps={[step]} variant="upcoming" />
      {drivenCount > 0 && (
        <LineLayer
          steps={[{parts: step.parts.slice(0, drivenCount)}]}
          variant="driven"
        />
      )}
      <PartTrail
        timeline={timeline}
        timeS={timeS}
        partIndex={partIndex}
        lineStyle={step.parts[drivenCount]}
      />
      <StepStart step={step} />
      <Carriage timeline={timeline} timeS={timeS} />
    </>
  );
}
