import {useEffect, useMemo, type ReactElement} from 'react';
import {useSharedValue} from 'react-native-reanimated';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {useViewport} from 'components/arena/Arena/viewportContext';
import {Carriage} from 'components/arena/Carriage';
import {animateTime} from 'components/arena/Carriage/animateTime';
import type {StepContent} from 'domain/dressageTest/types';
import {buildStepTimeline} from 'domain/playback/buildStepTimeline';
import {getStepLine} from 'domain/steps/stepPath';

/** One step is a reminder, not a rehearsal, so it is driven faster than in Animate. */
const STEP_DRIVE_SPEED = 5;

interface Props {
  steps: StepContent[];
  stepIndex: number;
  /** The carriage waits at the start of the step while this is 0, and drives it again on each change. */
  driveCount: number;
}

/** Arena layers for one step: the earlier steps faded, the step highlighted, and the carriage. */
export function StepLayers(props: Props): ReactElement {
  const {steps, stepIndex} = props;
  return (
    <>
      <LineLayer
        lines={steps.slice(0, stepIndex).map(getStepLine)}
        variant="history"
      />
      <LineLayer lines={[getStepLine(steps[stepIndex])]} variant="current" />
      <StepCarriage {...props} />
    </>
  );
}

function StepCarriage({
  steps,
  stepIndex,
  driveCount,
}: Props): ReactElement | undefined {
  const arenaSize = useViewport().layout.size;
  const timeS = useSharedValue(0);
  const timeline = useMemo(
    () =>
      buildStepTimeline(steps[stepIndex], {
        arenaSize,
        previousSteps: steps.slice(0, stepIndex),
      }),
    [steps, stepIndex, arenaSize],
  );

  useEffect(() => {
    timeS.set(0);
    if (timeline && driveCount > 0) {
      animateTime(timeS, timeline.durationS, STEP_DRIVE_SPEED);
    }
  }, [timeS, timeline, driveCount]);

  return timeline && <Carriage timeline={timeline} timeS={timeS} />;
}
