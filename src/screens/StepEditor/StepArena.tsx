import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {Arena} from 'components/arena/Arena';
import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {MarkerPicker} from 'components/arena/MarkerPicker';
import {ARENA_LAYOUTS, getMarker} from 'domain/arena/arenaLayout';
import {listParts} from 'domain/steps/parts';
import {resolveSteps} from 'domain/steps/resolveSteps';
import {useScreenClass} from 'theme';

import {styles} from './styles';
import type {StepForm} from './useStepForm';

/** Larger than the letter button that lies on the ring. */
const END_RING_SIZES = {phone: 40, tablet: 58};

/** Enough to show how the carriage arrived after a halt and a rein back. */
const PREVIOUS_STEP_COUNT = 3;

interface Props {
  form: StepForm;
  style: StyleProp<ViewStyle>;
}

/** The letters to tap, over the selected part. The other parts and the previous steps are faded. */
export function StepArena({
  form: {context, partEditor},
  style,
}: Props): ReactElement {
  const {isTablet} = useScreenClass();
  const {arenaSize, previousSteps} = context;
  const {groups, selectedIndex, markers, addMarker} = partEditor;
  const endLetter = listParts(previousSteps).at(-1)?.markers.at(-1);
  // Each group is resolved as a step of its own, so that it can be in another layer.
  const lines = resolveSteps(
    [...previousSteps.map(step => step.parts), ...groups]
      .map((parts, index) => ({id: String(index), parts}))
      .filter(({parts}) => parts[0].markers.length > 0)
      .slice(Math.max(0, previousSteps.length - PREVIOUS_STEP_COUNT)),
    arenaSize,
    previousSteps.slice(0, -PREVIOUS_STEP_COUNT),
  );
  const selectedId = String(previousSteps.length + selectedIndex);

  return (
    <Arena arenaSize={arenaSize} hidesLetters style={style}>
      <LineLayer
        steps={lines.filter(({id}) => id !== selectedId)}
        variant="background"
      />
      {endLetter && groups.length === 1 && markers.length === 0 && (
        <ArenaPin
          point={getMarker(endLetter, ARENA_LAYOUTS[arenaSize])}
          size={END_RING_SIZES[isTablet ? 'tablet' : 'phone']}
          style={styles.endRing}
        />
      )}
      <LineLayer
        steps={lines.filter(({id}) => id === selectedId)}
        variant="current"
      />
      <MarkerPicker selectedLetters={markers} onPick={addMarker} />
    </Arena>
  );
}
