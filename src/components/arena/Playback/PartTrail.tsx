import type {ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import {AnimatedLine} from 'components/arena/Arena/AnimatedLine';
import {findIntervalIndex} from 'domain/geometry/polyline.worklet';
import {formatPathData} from 'domain/path/pathData.worklet';
import type {LineStyle} from 'domain/path/types';
import {getTrail} from 'domain/playback/timeline.worklet';
import type {Timeline} from 'domain/playback/types';
import {lineWidths} from 'theme';

interface Props {
  timeline: Timeline;
  timeS: SharedValue<number>;
  partIndex: number;
  lineStyle: LineStyle;
}

/** The line of one part, as far as the carriage has driven it. */
export function PartTrail({
  timeline,
  timeS,
  partIndex,
  lineStyle,
}: Props): ReactElement {
  // The trail is redrawn once per keyframe, not per frame: the horse covers its end.
  const keyframeIndex = useDerivedValue(() =>
    findIntervalIndex(timeline.timesS, timeS.get()),
  );
  const pathData = useDerivedValue(() =>
    formatPathData(getTrail(timeline, partIndex, keyframeIndex.get())),
  );
  return (
    <AnimatedLine
      testID="trail"
      pathData={pathData}
      lineStyle={lineStyle}
      width={lineWidths.bold}
    />
  );
}
