import type {ReactElement} from 'react';

import {ArenaPin} from 'components/arena/Arena/ArenaPin';
import {ArenaTapArea} from 'components/arena/Arena/ArenaTapArea';
import {useViewport} from 'components/arena/Arena/viewportContext';
import {Touchable} from 'components/controls/Touchable';
import {StepBadge} from 'components/steps/StepBadge';
import {getDistance, type Point} from 'domain/geometry/point.worklet';
import {positionLabels, type PathLabel} from 'domain/path/positionLabels';
import type {ResolvedStep} from 'domain/steps/resolveSteps';
import {translate} from 'i18n';
import {sizes, spacing} from 'theme';

import {styles} from './styles';

interface NumberProps extends PathLabel {
  number: number;
  color: string;
  isSelected: boolean;
  onSelect(index: number): void;
}

function StepNumber({
  index,
  point,
  number,
  color,
  isSelected,
  onSelect,
}: NumberProps): ReactElement {
  return (
    <ArenaPin point={point} size={sizes.touchTarget} style={styles.numberPin}>
      <Touchable
        aria-label={translate('steps.number', {number})}
        aria-selected={isSelected}
        onPress={() => onSelect(index)}
        style={[styles.number, isSelected && styles.selectedNumber]}>
        <StepBadge number={number} color={color} size={sizes.smallBadge} />
      </Touchable>
    </ArenaPin>
  );
}

interface Props {
  steps: ResolvedStep[];
  firstNumber: number;
  selectedIndex: number;
  onSelect(index: number): void;
}

/** Each step's number on or beside its line. A tap anywhere on the arena selects the nearest number. */
export function StepNumbers({
  steps,
  firstNumber,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const {layout, pointsPerMeter} = useViewport();
  const labels = positionLabels(
    steps.map(step => step.parts),
    (sizes.smallBadge + spacing.xs) / pointsPerMeter,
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
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
