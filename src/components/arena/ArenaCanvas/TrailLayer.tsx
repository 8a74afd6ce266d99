import type {ReactElement} from 'react';
import {G} from 'react-native-svg';

import {ArenaSvg} from 'components/arena/Arena/ArenaSvg';
import {MergedPaths} from 'components/arena/Arena/MergedPaths';
import {mergeLines} from 'domain/path/mergeLines';
import type {LineStyle} from 'domain/path/types';
import type {StrokeTrail} from 'domain/stroke/strokeTrail';
import {lineWidths, opacities} from 'theme';

const MAX_AGE = opacities.drawnLines.length - 1;

interface Props {
  trail: StrokeTrail;
  lineStyle: LineStyle;
}

/** The stroke under the finger, up to its last batch of samples. It has one path for each opacity. */
export function TrailLayer({trail, lineStyle}: Props): ReactElement {
  return (
    <ArenaSvg testID="lines-trail">
      {opacities.drawnLines.map((opacity, age) => {
        const lines = trail
          .filter(
            (_, index) => Math.min(trail.length - 1 - index, MAX_AGE) === age,
          )
          .map(points => ({...lineStyle, points}));
        return (
          <G key={age} strokeOpacity={opacity}>
            <MergedPaths lines={mergeLines(lines)} width={lineWidths.regular} />
          </G>
        );
      })}
    </ArenaSvg>
  );
}
