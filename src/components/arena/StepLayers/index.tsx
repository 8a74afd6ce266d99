import {useEffect, useMemo, type ReactElement} from 'react';
import {useSharedValue} from 'react-native-reanimated';

import {LineLayer} from 'components/arena/Arena/LineLayer';
import {Carriage} from 'components/arena/Carriage';
import {animateTime} from 'components/arena/Carriage/animateTime';
import {buildTimeline} from 'domain/playback/buildTimeline';
import type {ResolvedStep} from 'domain/steps/resolveSteps';

/** A multiple of Animate's 1× speed, so that a 100 m step takes under 7 s. */
const STEP_DRIVE_SPEED = 5;

interface Props {
  steps: ResolvedStep[];
  stepIndex: number;
  /** The carriage waits at the start of the step while this is 0, and drives it again on each change. */
  driveCount: number;
}

/** Arena layers for one step: the earlier steps faded, the step highlighted, and the carriage. */
export function StepLayers(props: Props): ReactElement {
  const {steps, stepIndex} = props;
  return (
    <>
      <LineLayer steps={steps.slice(0, stepIndex)} variant="history" />
      <LineLayer steps={[steps[stepIndex]]} variant="current" />
      <StepCarriage {...props} />
    </>
  );
}

function StepCarriage({steps, stepIndex, driveCount}: Props): ReactElement {
  const timeS = useSharedValue(0);
  const {parts} = steps[stepIndex];
  const timeline = useMemo(() => buildTimeline(parts), [parts]);

  useEffect(() => {
    timeS.set(0);
    if (driveCount > 0) {
      animateTime(timeS, timeline.durationS, STEP_DRIVE_SPEED);
    }
  }, [timeS, timeline, driveCount]);

  return <Carriage timeline={timeline} timeS={timeS} />;
}
