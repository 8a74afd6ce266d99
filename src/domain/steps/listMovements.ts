import type {ArenaSize} from '../arena/arenaLayout';
import {classifyRoute} from '../figures/classifyRoute';
import {describeMovement, type Movement} from './describeMovement';
import type {StepContext, StepRoute} from './types';

/** Divides `markers` into the longest runs that are one line or follow the track. Runs share their ends. */
function divideRoute(markers: string[], arenaSize: ArenaSize): string[][] {
  const runs = [markers.slice(0, 2)];
  for (const letter of markers.slice(2)) {
    const run = runs[runs.length - 1];
    if (classifyRoute([...run, letter], arenaSize)) {
      run.push(letter);
    } else {
      runs.push([run[run.length - 1], letter]);
    }
  }
  return runs;
}

/**
 * Returns what `step` does, which is usually one movement. A generated path that mixes the track and
 * lines, such as X C M, has one for each line and each turn onto the track.
 */
export function listMovements(
  step: StepRoute,
  context: StepContext,
): (Movement & {markers: string[]})[] {
  const {arenaSize, previousSteps} = context;
  const isPlainRoute =
    step.path?.source === 'markers' &&
    !step.path.figure &&
    step.gait !== 'reinBack';
  const runs = isPlainRoute ? divideRoute(step.markers, arenaSize) : [];
  const kinds = runs.map(run => classifyRoute(run, arenaSize)?.kind);
  if (!kinds.includes('track') || !kinds.includes('line')) {
    return [{...describeMovement(step, context), markers: step.markers}];
  }
  const parts = runs.map(markers => ({...step, markers}));
  return parts
    .map((part, index) => ({
      ...describeMovement(part, {
        arenaSize,
        previousSteps: [...previousSteps, ...parts.slice(0, index)],
      }),
      markers: part.markers,
    }))
    .filter(({kind}) => kind !== 'followTrack');
}
