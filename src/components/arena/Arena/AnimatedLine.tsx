import type {ReactElement} from 'react';
import Animated, {
  useAnimatedProps,
  type DerivedValue,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';

import type {LineStyle} from 'domain/path/types';

import {ArenaSvg} from './ArenaSvg';
import {getStrokeProps} from './getStrokeProps';
import {useViewport} from './viewportContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  testID: string;
  pathData: DerivedValue<string>;
  lineStyle: LineStyle;
  /** In screen points. */
  width: number;
}

/** A line that changes on the UI thread, without a render. */
export function AnimatedLine({
  testID,
  pathData,
  lineStyle,
  width,
}: Props): ReactElement {
  const {pointsPerMeter} = useViewport();
  const animatedProps = useAnimatedProps(() => ({d: pathData.get()}));
  return (
    <ArenaSvg>
      <AnimatedPath
        key={lineStyle.dash}
        testID={testID}
        animatedProps={animatedProps}
        {...getStrokeProps(lineStyle, width / pointsPerMeter)}
      />
    </ArenaSvg>
  );
}
