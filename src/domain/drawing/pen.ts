import isEqual from 'fast-deep-equal';

import type {LineStyle} from '../path/types';
import {getCarriedGait, isTravel, listParts} from '../steps/parts';
import {GAIT_PENS} from '../steps/pens';
import type {Step, StepContext, TravelGait} from '../steps/types';
import type {Drawing} from './drawing';

/** What the next stroke is drawn with. */
export interface Pen {
  gait: TravelGait;
  lineStyle: LineStyle;
}

export function countTravelParts(steps: Step[]): number {
  return listParts(steps).filter(isTravel).length;
}

function getEndGait({steps}: Drawing, context: StepContext): TravelGait {
  return getCarriedGait(listParts([...context.previousSteps, ...steps]));
}

/** Returns the gait that has been chosen but not drawn in yet, also after its stroke is undone. */
export function findPendingGait(drawing: Drawing): TravelGait | undefined {
  const {gaitChoice} = drawing;
  return gaitChoice?.travelIndex === countTravelParts(drawing.steps)
    ? gaitChoice.gait
    : undefined;
}

/** Returns `drawing` with its corrected `steps`. A pending gait stays pending, whatever their part count. */
export function setDrawingSteps(drawing: Drawing, steps: Step[]): Drawing {
  const gait = findPendingGait(drawing);
  const gaitChoice = gait && {gait, travelIndex: countTravelParts(steps)};
  return {...drawing, steps, gaitChoice};
}

export function getPen(drawing: Drawing, context: StepContext): Pen {
  const gait = findPendingGait(drawing) ?? getEndGait(drawing, context);
  return {gait, lineStyle: drawing.lineStyle ?? GAIT_PENS[gait]};
}

export function choosePenGait(
  drawing: Drawing,
  gait: TravelGait,
  context: StepContext,
): Drawing {
  return {
    ...drawing,
    gaitChoice:
      gait === getEndGait(drawing, context)
        ? undefined
        : {gait, travelIndex: countTravelParts(drawing.steps)},
    lineStyle: undefined,
    undoneSteps: drawing.undoneSteps.map(step => ({...step, gaits: []})),
  };
}

export function choosePenStyle(
  drawing: Drawing,
  lineStyle: LineStyle,
  context: StepContext,
): Drawing {
  const isGaitPen = isEqual(
    lineStyle,
    GAIT_PENS[getPen(drawing, context).gait],
  );
  return {...drawing, lineStyle: isGaitPen ? undefined : lineStyle};
}
