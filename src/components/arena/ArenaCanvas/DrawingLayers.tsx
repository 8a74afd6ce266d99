import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {LineLayer, type StepLines} from 'components/arena/Arena/LineLayer';
import type {LineStyle} from 'domain/path/types';
import {layoutStyles, opacities} from 'theme';

import {TrailLayer} from './TrailLayer';
import type {ActiveStroke} from './useActiveStroke';

interface Props {
  steps: StepLines[];
  lineStyle: LineStyle;
  /** The stroke under the finger. */
  openStroke: ActiveStroke | undefined;
}

/**
 * Each pause adds to `steps`, but their layer is redrawn only at the lift, since its size has no
 * small bound. Until then the trail shows the stroke.
 */
export function DrawingLayers({
  steps,
  lineStyle,
  openStroke,
}: Props): ReactElement {
  const startMs = openStroke?.startMs;
  // A resting hand starts a stroke too, but has no trail.
  const hasTrail = openStroke !== undefined && openStroke.status !== 'started';
  const [shown, setShown] = useState({startMs, steps});
  if (shown.startMs !== startMs || (shown.steps !== steps && !hasTrail)) {
    setShown({startMs, steps});
  }

  return (
    <>
      <View
        collapsable={false}
        style={[layoutStyles.overlay, hasTrail && styles.faded]}>
        <LineLayer steps={shown.steps} variant="drawing" />
      </View>
      {hasTrail && (
        <TrailLayer trail={openStroke.trail} lineStyle={lineStyle} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  faded: {opacity: opacities.drawnLines[1]},
});
