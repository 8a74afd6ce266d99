import type {ReactElement} from 'react';
import {View} from 'react-native';

import {ChipGroup} from 'components/controls/ChipGroup';
import {SegmentedControl} from 'components/controls/SegmentedControl';
import type {ArenaSize} from 'domain/arena/arenaLayout';
import {chooseFigure} from 'domain/editing/chooseFigure';
import {listPartFigures, setPartFigure} from 'domain/editing/partFigures';
import {
  getFigureParameters,
  type FigureParameters,
} from 'domain/figures/figureParameters';
import {FULL_SERPENTINE_WIDTH_M} from 'domain/figures/types';
import type {StepPart} from 'domain/steps/types';
import {translate} from 'i18n';
import {layoutStyles} from 'theme';

interface Props {
  part: StepPart;
  arenaSize: ArenaSize;
  /** The horse's direction before `part`, which presets the direction of a figure at tapped markers. */
  heading?: number;
  onChange(part: StepPart): void;
}

function listOptions<Value>(
  values: (Value | undefined)[],
  formatLabel: (value: Value) => string,
): {value: Value; label: string}[] {
  return [...new Set(values)]
    .filter(value => value !== undefined)
    .map(value => ({value, label: formatLabel(value)}));
}

/** Offers every figure of `listPartFigures`. Renders nothing when there is none. */
export function FigurePicker({
  part,
  arenaSize,
  heading,
  onChange,
}: Props): ReactElement | null {
  const figures = listPartFigures(part, arenaSize).map(getFigureParameters);
  if (figures.length === 0) {
    return null;
  }
  const variants = figures.filter(({kind}) => kind === part.figure?.kind);
  const selectedKind = variants.at(0)?.kind ?? 'none';

  function changeFigure(preferred: FigureParameters | undefined): void {
    const figure =
      preferred && chooseFigure(preferred, part, arenaSize, heading);
    onChange(setPartFigure(part, figure, arenaSize));
  }

  return (
    <View style={layoutStyles.column}>
      <ChipGroup
        label={translate('steps.figure.title')}
        options={listOptions(
          ['none' as const, ...figures.map(({kind}) => kind)],
          kind => translate(`steps.figure.${kind}`),
        )}
        value={selectedKind}
        onChange={kind => {
          if (kind !== selectedKind) {
            changeFigure(kind === 'none' ? undefined : {kind});
          }
        }}
      />
      {part.figure && variants.length > 0 && (
        <ParameterPickers
          variants={variants}
          value={getFigureParameters(part.figure)}
          onChange={changeFigure}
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

function formatWidth(widthM: number): string {
  return translate(
    widthM === FULL_SERPENTINE_WIDTH_M
      ? 'steps.figure.fullWidth'
      : 'steps.figure.quarterLines',
  );
}

function ParameterPickers({
  variants,
  value,
  onChange,
}: ParameterProps): ReactElement {
  const sizeKey =
    value.kind === 'serpentine' ? 'steps.figure.loops' : 'steps.figure.meters';
  return (
    <>
      {value.size !== undefined && (
        <ChipGroup
          label={translate('steps.figure.size')}
          options={listOptions(
            variants.map(({size}) => size),
            size => translate(sizeKey, {size}),
          )}
          value={value.size}
          onChange={size => onChange({...value, size})}
        />
      )}
      {value.widthM !== undefined && (
        <ChipGroup
          label={translate('steps.figure.width')}
          options={listOptions(
            variants.map(({widthM}) => widthM),
            formatWidth,
          )}
          value={value.widthM}
          onChange={widthM => onChange({...value, widthM})}
        />
      )}
      {value.direction && (
        <SegmentedControl
          label={translate('steps.figure.direction')}
          options={listOptions(
            variants.map(({direction}) => direction),
            direction => translate(`steps.figure.${direction}`),
          )}
          value={value.direction}
          // Without a side, the circle's line or the horse's heading determines it.
          onChange={direction =>
            onChange({...value, direction, side: undefined})
          }
        />
      )}
      {value.side && (
        <ChipGroup
          label={translate('steps.figure.side')}
          options={listOptions(
            variants.map(({side}) => side),
            letter => translate('steps.figure.toward', {letter}),
          )}
          value={value.side}
          onChange={side => onChange({...value, side})}
        />
      )}
    </>
  );
}
