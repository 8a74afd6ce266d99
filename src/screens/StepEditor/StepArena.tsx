import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {MarkerPicker} from 'components/arena/MarkerPicker';
import {ARENA_LAYOUTS, getMarker} from 'domain/arena/arenaLayout';
import {getStepLine} from 'domain/steps/stepPath';
import {useScreenClass} from 'theme';

import {PreviousLine} from './PreviousLine';
import {styles} from './styles';
import type {StepForm} from './useStepForm';

/** Larger than the letter button that lies on the ring. */
const END_RING_SIZES = {phone: 44, tablet: 58};

interface Props {
  form: StepForm;
  style?: StyleProp<ViewStyle>;
  onPick(letter: string): void;
}

/** The letters to tap, over the step's path. The previous step is faded, with a ring at its last letter. */
export function StepArena({
  form: {step, previousSteps, context},
  style,
  onPick,
}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const endLetter = previousSteps.at(-1)?.markers.at(-1);
  return (
    <Arena arenaSize={context.arenaSize} hidesLetters style={style}>
      <PreviousLine previousSteps={previousSteps} />
      {endLetter && (
        <ArenaPin
          point={getMarker(endLetter, ARENA_LAYOUTS[context.arenaSize])}
          size={END_RING_SIZES[isTablet ? 'tablet' : 'phone']}
          style={styles.endRing}
        />
      )}
      <LineLayer lines={[getStepLine(step)]} variant="current" />
      <MarkerPicker selectedLetters={step.markers} onPick={onPick} />
    </Arena>
  );
}
