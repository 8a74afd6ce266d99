import {screen, within} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

import {toArenaPoint} from 'domain/arena/viewport.worklet';

import {getViewport} from './canvasTouches';

/** Returns the native props of each line in the layer `variant`, without arrowheads and stop marks. */
export function getRenderedLines(variant) {
  const layer = screen.queryByTestId(`lines-${variant}`);
  const paths = layer ? within(layer).UNSAFE_queryAllByType('RNSVGPath') : [];
  return paths
    .map(path => path.props)
    .filter(props => props.stroke && !props.testID);
}

export function queryPathEnd(letter) {
  return screen.queryByLabelText(`The path ends at ${letter}`);
}

/** Returns where the horse is shown, to the nearest metre. */
export function getCarriagePoint() {
  const carriage = screen.getByTestId('carriage');
  const [{translateX}, {translateY}] = getAnimatedStyle(carriage).transform;
  const halfSize =
    within(carriage).UNSAFE_getAllByProps({viewBox: '-24 -24 48 48'})[0].props
      .width / 2;
  const {x, y} = toArenaPoint(
    {x: translateX + halfSize, y: translateY + halfSize},
    getViewport(),
  );
  return {x: Math.round(x) + 0, y: Math.round(y) + 0};
}
