import {finishSteps} from 'domain/editing/finishSteps';
import type {Figure} from 'domain/figures/types';
import {createStep} from 'domain/steps/parts';
import type {Gait, Step, StepPart} from 'domain/steps/types';

/**
 * A part's letters, such as 'KXM', alone or with what differs from the defaults. With the gait `halt`
 * or `reinBack`, several letters give a travelling part and then that stop.
 */
type PartOutline = string | {letters: string; gait?: Gait; figure?: Figure};

interface StepTexts {
  text?: string;
  notes?: string;
}

/** One part, or a list of parts. */
export type StepOutline =
  | string
  | PartOutline[]
  | (Exclude<PartOutline, string> & StepTexts)
  | ({parts: PartOutline[]} & StepTexts);

function buildParts(outline: PartOutline): StepPart[] {
  const {letters, gait, figure} =
    typeof outline === 'string' ? {letters: outline} : outline;
  const markers = [...letters];
  if (gait !== 'halt' && gait !== 'reinBack') {
    return [{kind: 'travel', markers, chosenGait: gait, figure}];
  }
  const stop = {kind: gait, markers: markers.slice(-1)};
  return markers.length > 1 || figure
    ? [{kind: 'travel', markers, figure}, stop]
    : [stop];
}

function buildStep(outline: StepOutline): Step {
  if (typeof outline === 'string' || Array.isArray(outline)) {
    return createStep({parts: [outline].flat().flatMap(buildParts)});
  }
  const partOutlines = 'parts' in outline ? outline.parts : [outline];
  return createStep({
    parts: partOutlines.flatMap(buildParts),
    typedText: outline.text,
    notes: outline.notes,
  });
}

/** Returns the steps that tapping `outlines` into the Step Editor would save. */
export function buildSteps(outlines: StepOutline[]): Step[] {
  return finishSteps(outlines.map(buildStep));
}
