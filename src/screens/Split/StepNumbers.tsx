import {memo, type ReactElement} from 'react';
import useLatestCallback from 'use-latest-callback';

import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {useViewport} from 'components/arena/Arena/viewportContext';
import {Touchable} from 'components/controls/Touchable';
import {StepBadge} from 'components/steps/StepBadge';
import {getMarker} from 'domain/arena/arenaLayout';
import type {StepContent} from 'domain/dressageTest/types';
import {getDistance, type Point} from 'domain/geometry/point.worklet';
import {positionLabels, type PathLabel} from 'domain/path/positionLabels';
import {translate} from 'i18n';

import {styles} from './styles';

const BADGE_SIZE = 22;
const PIN_SIZE = 36;
const BADGE_SPACING = 27;

interface NumberProps extends PathLabel {
  number: number;
  color: string;
  isSelected: boolean;
  onSelect(index: number): void;
}

const StepNumber = memo(
  ({
    index,
    point,
    number,
    color,
    isSelected,
    onSelect,
  }: NumberProps): ReactElement => (
    <ArenaPin point={point} size={PIN_SIZE} style={styles.numberPin}>
      <Touchable
        aria-label={translate('steps.number', {number})}
        aria-selected={isSelected}
        onPress={() => onSelect(index)}
        style={[styles.number, isSelected && styles.selectedNumber]}>
        <StepBadge number={number} color={color} size={BADGE_SIZE} />
      </Touchable>
    </ArenaPin>
  ),
);

interface Props {
  steps: StepContent[];
  firstNumber: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Each step's number on its line. A tap anywhere on the arena selects the nearest number. */
export function StepNumbers({
  steps,
  firstNumber,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const {layout, pointsPerMeter} = useViewport();
  const handleSelect = useLatestCallback(onSelect);
  const paths = steps.map(
    ({path, markers}) => path?.points ?? [getMarker(markers[0], layout)],
  );
  const labels = positionLabels(
    paths,
    BADGE_SPACING / pointsPerMeter,
    selectedIndex,
    layout,
  );

  function selectNearest(point: Point): void {
    onSelect(
      labels.reduce((nearest, label) =>
        getDistance(label.point, point) < getDistance(nearest.point, point)
          ? label
          : nearest,
      ).index,
    );
  }

  return (
    <>
      <ArenaTapArea onTap={selectNearest} />
      {labels.map(label => (
        <StepNumber
          key={label.index}
          {...label}
          number={firstNumber + label.index}
          color={steps[label.index].color}
          isSelected={label.index === selectedIndex}
          onSelect={handleSelect}
        />
      ))}
    </>
  );
}
