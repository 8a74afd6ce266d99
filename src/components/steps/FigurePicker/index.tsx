import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';

import {ChipGroup} from 'components/controls/ChipGroup';
import {SegmentedControl} from 'components/controls/SegmentedControl';
import {listFigures} from 'domain/figures/listFigures';
import type {Figure} from 'domain/figures/types';
import {
  chooseFigure,
  getFigureParameters,
  isCurvedFigure,
  type FigureParameters,
} from 'domain/steps/chooseFigure';
import type {StepContext} from 'domain/steps/types';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

interface Props {
  markers: string[];
  context: StepContext;
  value: Figure | undefined;
  /** Receives undefined for "No figure". */
  onChange(figure: Figure | undefined): void;
}

function listOptions<Value>(
  values: (Value | undefined)[],
  formatLabel: (value: Value) => string,
): {value: Value; label: string}[] {
  return [...new Set(values)]
    .filter(value => value !== undefined)
    .map(value => ({value, label: formatLabel(value)}));
}

/** Offers the circles, half circles, serpentines and deviations that fit `markers`. Renders nothing when none does. */
export function FigurePicker({
  markers,
  context,
  value,
  onChange,
}: Props): ReactElement | null {
  const figures = useMemo(
    () => listFigures(markers, context.arenaSize).filter(isCurvedFigure),
    [markers, context.arenaSize],
  );
  if (figures.length === 0) {
    return null;
  }
  const kinds = listOptions(
    ['none' as const, ...figures.map(({kind}) => kind)],
    kind => translate(`steps.figure.${kind}`),
  );
  const handleChange = (preferred: FigureParameters): void =>
    onChange(chooseFigure(preferred, markers, context));
  const selectedKind = isCurvedFigure(value) ? value.kind : 'none';

  function handleKindChange(kind: typeof selectedKind): void {
    if (kind !== selectedKind) {
      onChange(
        kind === 'none' ? undefined : chooseFigure({kind}, markers, context),
      );
    }
  }

  return (
    <View style={layoutStyles.column}>
      <ChipGroup
        label={translate('steps.figure.title')}
        options={kinds}
        value={selectedKind}
        onChange={handleKindChange}
      />
      {isCurvedFigure(value) && (
        <ParameterPickers
          variants={figures
            .filter(({kind}) => kind === value.kind)
            .map(getFigureParameters)}
          value={getFigureParameters(value)}
          onChange={handleChange}
        />
      )}
    </View>
  );
}

interface ParameterProps {
  variants: FigureParameters[];
  value: FigureParameters;
  onChange(preferred: FigureParameters): void;
}

function ParameterPickers({
  variants,
  value,
  onChange,
}: ParameterProps): ReactElement {
  const sizeKey =
    value.kind === 'serpentine' ? 'steps.figure.loops' : 'steps.figure.meters';
  const sizes = listOptions(
    variants.map(({size}) => size),
    size => translate(sizeKey, {size}),
  );
  const directions = listOptions(
    variants.map(({direction}) => direction),
    direction => translate(`steps.figure.${direction}`),
  );
  const sides = listOptions(
    variants.map(({side}) => side),
    letter => translate('steps.figure.toward', {letter}),
  );
  return (
    <>
      {sizes.length > 1 && (
        <ChipGroup
          label={translate('steps.figure.size')}
          options={sizes}
          value={value.size}
          onChange={size => onChange({...value, size})}
        />
      )}
      {value.direction && (
        <SegmentedControl
          label={translate('steps.figure.direction')}
          options={directions}
          value={value.direction}
          // Without a side, the circle takes the one that the previous step's heading leads to.
          onChange={direction =>
            onChange({...value, direction, side: undefined})
          }
        />
      )}
      {value.side && (
        <ChipGroup
          label={translate('steps.figure.side')}
          options={sides}
          value={value.side}
          onChange={side => onChange({...value, side})}
        />
      )}
    </>
  );
}
