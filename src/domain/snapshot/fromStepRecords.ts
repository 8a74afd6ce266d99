import type {ArenaSize} from '../arena/arenaLayout';
import type {Step} from '../steps/types';
import {convertFormat1Steps} from './convertFormat1Steps';
import type {Format1Records, StepRecords} from './recordSchemas';

/** `findBrokenReference` has found nothing in `records`. */
export function fromStepRecords(
  records: StepRecords | Format1Records,
  arenaSize: ArenaSize,
): Step[] {
  if (records.schemaVersion === 1) {
    return convertFormat1Steps(records, arenaSize);
  }
  return records.steps.map(step => {
    const path = records.paths.find(({id}) => id === step.pathId);
    return {
      id: step.id,
      parts: step.parts.map(({drawnRange, ...fields}) => ({
        ...fields,
        drawnPoints:
          drawnRange &&
          path?.points.slice(drawnRange.startIndex, drawnRange.endIndex),
      })),
      typedText: step.isTextSuggested ? undefined : step.text,
      notes: step.notes,
    };
  });
}
