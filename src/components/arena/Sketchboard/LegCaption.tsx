import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from 'components/layout/Text';
import {StepSummary} from 'components/steps/StepSummary';
import {ARENA_LAYOUTS, type ArenaSize} from 'domain/arena/arenaLayout';
import {findNearestMarker} from 'domain/arena/arenaPosition.worklet';
import type {StepContent} from 'domain/dressageTest/types';
import type {Line} from 'domain/path/types';
import {translate} from 'i18n';
import {formatMarkers} from 'i18n/format';
import {layoutStyles} from 'theme';

interface Props {
  arenaSize: ArenaSize;
  steps: StepContent[];
  /** The steps' lines, then the parts of the strokes. */
  lines: Line[];
  legIndex: number;
}

export function LegCaption({
  arenaSize,
  steps,
  lines,
  legIndex,
}: Props): ReactElement | null {
  if (legIndex < steps.length) {
    return (
      <StepSummary
        step={steps[legIndex]}
        number={legIndex + 1}
        maxTextLines={1}
      />
    );
  }
  if (legIndex >= lines.length) {
    return null;
  }
  const {points} = lines[legIndex];
  const letters = [points[0], points[points.length - 1]].map(
    point => findNearestMarker(point, ARENA_LAYOUTS[arenaSize]).letter,
  );
  return (
    <View style={layoutStyles.row}>
      <Text variant="markers" color="highlight">
        {formatMarkers([...new Set(letters)])}
      </Text>
      <Text>{translate('sketchboard.playback.drawingPart')}</Text>
    </View>
  );
}
