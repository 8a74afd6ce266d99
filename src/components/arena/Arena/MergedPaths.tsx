import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';

import type {MergedLine} from 'domain/path/mergeLines';

import {getStrokeProps} from './getStrokeProps';
import {useViewport} from './viewportContext';

/** `width` is in screen points. */
export function MergedPaths({
  lines,
  width,
}: {
  lines: MergedLine[];
  width: number;
}): ReactElement[] {
  const {pointsPerMeter} = useViewport();
  return lines.map(line => (
    <Path
      key={line.color + line.dash}
      d={line.pathData}
      {...getStrokeProps(line, width / pointsPerMeter)}
    />
  ));
}
