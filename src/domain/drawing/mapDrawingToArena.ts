import type {ArenaSize} from '../arena/arenaLayout';
import {mapPartToArena} from '../editing/mapPartToArena';
import {fitsArena} from '../steps/fitsArena';
import type {Step, StepPart} from '../steps/types';
import type {Drawing} from './drawing';

/** A drawing is always mapped. A line whose figure does not fit `toSize` loses the figure. */
export function mapDrawingToArena(
  drawing: Drawing,
  fromSize: ArenaSize,
  toSize: ArenaSize,
): Drawing {
  function mapPart(part: StepPart): StepPart {
    const mappedPart = mapPartToArena(part, fromSize, toSize);
    return fitsArena(mappedPart, toSize)
      ? mappedPart
      : {
          ...mappedPart,
          figure: undefined,
          startPoint: undefined,
          endPoint: undefined,
        };
  }

  const mapStep = (step: Step): Step => ({
    ...step,
    parts: step.parts.map(mapPart),
  });
  return fromSize === toSize
    ? drawing
    : {
        ...drawing,
        steps: drawing.steps.map(mapStep),
        clearedSteps: drawing.clearedSteps?.map(mapStep),
        undoneSteps: drawing.undoneSteps.map(step => ({
          ...step,
          typedMarkers: undefined,
        })),
      };
}
