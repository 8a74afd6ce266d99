import type {ReactElement} from 'react';
import {useDerivedValue} from 'react-native-reanimated';

import {AnimatedLine} from 'components/arena/Arena/AnimatedLine';
import {LineLayer} from 'components/arena/Arena/LineLayer';
import {Carriage} from 'components/arena/Carriage';
import {findIntervalIndex} from 'domain/geometry/polyline.worklet';
import {formatPathData} from 'domain/path/pathData.worklet';
import type {Line} from 'domain/path/types';
import {getTrail} from 'domain/playback/timeline.worklet';
import {lineWidths} from 'theme';

import type {Playback} from './usePlayback';

interface Props {
  playback: Playback;
  /** One for each leg of the timeline. */
  lines: Line[];
}

/** The whole path faded, the current leg filling in behind the carriage, and the carriage. */
export function PlaybackLayers({
  playback: {timeline, timeS, legIndex},
  lines,
}: Props): ReactElement {
  const currentLine = lines.at(legIndex);
  // The trail is redrawn once per keyframe, not per frame: the horse covers its end.
  const keyframeIndex = useDerivedValue(() =>
    timeline ? findIntervalIndex(timeline.timesS, timeS.get()) : 0,
  );
  const trailData = useDerivedValue(() =>
    timeline && legIndex < timeline.pathStartsS.length
      ? formatPathData(getTrail(timeline, legIndex, keyframeIndex.get()))
      : '',
  );
  return (
    <>
      <LineLayer lines={lines} variant="background" />
      {currentLine && <LineLayer lines={[currentLine]} variant="upcoming" />}
      {currentLine && (
        <AnimatedLine
          testID="trail"
          pathData={trailData}
          lineStyle={currentLine}
          width={lineWidths.bold}
        />
      )}
      {timeline && <Carriage timeline={timeline} timeS={timeS} />}
    </>
  );
}
