import type {ReactElement} from 'react';
import {useDerivedValue, type SharedValue} from 'react-native-reanimated';

import {AnimatedLine} from 'components/arena/Arena/AnimatedLine';
import {useViewport} from 'components/arena/Arena/viewportContext';
import {clampToArena} from 'domain/arena/arenaPosition.worklet';
import {formatPathData} from 'domain/path/pathData.worklet';
import type {LineStyle} from 'domain/path/types';
import type {LiveStroke} from 'domain/stroke/liveStroke.worklet';
import {lineWidths} from 'theme';

import type {ActiveStroke} from './useActiveStroke';

const MAX_LIVE_SAMPLE_COUNT = 100;

interface Props {
  liveStroke: SharedValue<LiveStroke | undefined>;
  /** The samples that another layer already shows. */
  renderedStroke: ActiveStroke | undefined;
  lineStyle: LineStyle;
}

/** The newest samples under the finger, drawn on the UI thread. */
export function LivePath({
  liveStroke,
  renderedStroke,
  lineStyle,
}: Props): ReactElement {
  const {layout} = useViewport();
  const renderedStartMs = renderedStroke?.startMs;
  const renderedCount = renderedStroke?.sampleCount ?? 0;

  const pathData = useDerivedValue(() => {
    const stroke = liveStroke.get();
    const samples = stroke?.samples ?? [];
    const lastRenderedIndex =
      stroke?.startMs === renderedStartMs ? renderedCount - 1 : 0;
    return formatPathData(
      samples
        .slice(
          Math.max(lastRenderedIndex, samples.length - MAX_LIVE_SAMPLE_COUNT),
        )
        .map(sample => clampToArena(sample, layout)),
    );
  });

  return (
    <AnimatedLine
      testID="live-path"
      pathData={pathData}
      lineStyle={lineStyle}
      width={lineWidths.regular}
    />
  );
}
