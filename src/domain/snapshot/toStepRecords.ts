import type {DressageTest} from '../dressageTest/types';
import type {Point} from '../geometry/point.worklet';
import {MAX_POINTS_PER_PATH} from '../limits';
import {simplifyPath} from '../path/simplifyPath';
import {countDrawnPoints, hasTypedText} from '../steps/parts';
import {resolveSteps, type ResolvedStep} from '../steps/resolveSteps';
import type {StepPart} from '../steps/types';
import type {PartRecord, StepRecords} from './recordSchemas';

export type FormatStepText = (step: ResolvedStep) => string;

/** `simplifyPath` keeps both ends of a line and, in one of over 250 points, a point between. */
const MIN_SIMPLIFIED_POINT_COUNT = 3;

/** Returns `lines` with at most `maxPointCount` points in all. They are empty when too few remain for each. */
function limitPointCount(lines: Point[][], maxPointCount: number): Point[][] {
  if (lines.reduce((sum, line) => sum + line.length, 0) <= maxPointCount) {
    return lines;
  }
  const pointCountPerLine = Math.floor(
    maxPointCount / lines.filter(line => line.length > 0).length,
  );
  return lines.map(line =>
    pointCountPerLine < MIN_SIMPLIFIED_POINT_COUNT
      ? []
      : simplifyPath(line, pointCountPerLine),
  );
}

/** Returns each part's points in its step's path. Drawn points are exact; generated lines share the rest of the limit. */
function listPathLines(parts: StepPart[], step: ResolvedStep): Point[][] {
  const generatedLines = limitPointCount(
    step.parts.map(({points}, index) =>
      parts[index].drawnPoints || points.length < 2 ? [] : points,
    ),
    MAX_POINTS_PER_PATH - countDrawnPoints(parts),
  );
  return parts.map((part, index) => part.drawnPoints ?? generatedLines[index]);
}

function toPartRecords(parts: StepPart[], lines: Point[][]): PartRecord[] {
  let endIndex = 0;
  return parts.map(({drawnPoints, ...fields}, index) => {
    const startIndex = endIndex;
    endIndex += lines[index].length;
    return {...fields, drawnRange: drawnPoints && {startIndex, endIndex}};
  });
}

/** A step's text and markers are as shown, and its gait, colour and dash are its first part's. Its path has its id. */
export function toStepRecords(
  test: Pick<DressageTest, 'id' | 'arenaSize' | 'steps'>,
  formatStepText: FormatStepText,
): StepRecords {
  const records: StepRecords = {schemaVersion: 2, steps: [], paths: []};
  resolveSteps(test.steps, test.arenaSize).forEach((resolvedStep, index) => {
    const step = test.steps[index];
    const {id, parts, notes} = step;
    const {gait, color, dash} = resolvedStep.parts[0];
    const lines = listPathLines(parts, resolvedStep);
    const points = lines.reduce((path, line) => path.concat(line));
    records.steps.push({
      id,
      testId: test.id,
      order: index + 1,
      text: formatStepText(resolvedStep),
      gait,
      markers: resolvedStep.markers,
      pathId: points.length > 0 ? id : undefined,
      color,
      dash,
      notes,
      isTextSuggested: !hasTypedText(step),
      parts: toPartRecords(parts, lines),
    });
    if (points.length > 0) {
      const source = countDrawnPoints(parts) > 0 ? 'drawn' : 'markers';
      records.paths.push({id, points, source, color, dash});
    }
  });
  return records;
}
