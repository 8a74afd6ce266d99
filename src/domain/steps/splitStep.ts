import type {ArenaSize} from '../arena/arenaLayout';
import type {StepContent} from '../dressageTest/types';
import {classifyRoute} from '../figures/classifyRoute';
import {listFigures} from '../figures/listFigures';
import type {Figure} from '../figures/types';
import {slicePolyline} from '../geometry/polyline';
import type {Point} from '../geometry/point.worklet';
import {buildMarkerPath} from '../path/buildMarkerPath';
import {findMarkerPasses} from '../path/findMarkerPasses';
import {simplifyPath} from '../path/simplifyPath';
import type {Path} from '../path/types';
import {isCurvedFigure} from './chooseFigure';
import {getCarriedGait} from './stepContext';
import type {StepContext, StepRoute, SuggestText} from './types';

/** Returns the letters at which `step` can be split, in the order that its path passes them. */
export function listSplitLetters(
  {path}: StepRoute,
  arenaSize: ArenaSize,
): string[] {
  return findMarkerPasses(path?.points ?? [], arenaSize).map(
    pass => pass.letter,
  );
}

/** Divides `markers` between the two halves, which both get the letter of the split. */
function divideMarkers(
  markers: string[],
  passedLetters: string[],
  passIndex: number,
): [string[], string[]] {
  const markersBefore = [markers[0]];
  const markersAfter: string[] = [];
  let matchedIndex = -1;
  for (const letter of markers.slice(1, -1)) {
    matchedIndex = Math.max(
      matchedIndex,
      passedLetters.indexOf(letter, matchedIndex + 1),
    );
    if (matchedIndex < passIndex) {
      markersBefore.push(letter);
    } else if (
      matchedIndex > passIndex ||
      letter !== passedLetters[passIndex]
    ) {
      markersAfter.push(letter);
    }
  }
  return [
    [...markersBefore, passedLetters[passIndex]],
    [passedLetters[passIndex], ...markersAfter, markers[markers.length - 1]],
  ];
}

/** Half of a line or the track is one too, and half of a circle can be a half circle. */
function findHalfFigure(
  figure: Figure | undefined,
  markers: string[],
  arenaSize: ArenaSize,
): Figure | undefined {
  if (figure?.kind === 'circle') {
    return listFigures(markers, arenaSize).find(
      half =>
        half.kind === 'halfCircle' &&
        half.direction === figure.direction &&
        half.diameterM === figure.diameterM,
    );
  }
  return figure && !isCurvedFigure(figure)
    ? classifyRoute(markers, arenaSize)
    : undefined;
}

function buildHalfPath(
  whole: Path,
  points: Point[],
  markers: string[],
  arenaSize: ArenaSize,
): Path {
  const figure = findHalfFigure(whole.figure, markers, arenaSize);
  const canGenerate =
    whole.source === 'markers' &&
    (figure !== undefined || whole.figure === undefined);
  return canGenerate
    ? {
        points: buildMarkerPath(markers, arenaSize, figure),
        source: 'markers',
        figure,
      }
    : {points: simplifyPath(points), source: 'drawn', figure};
}

/**
 * Splits `step` at the letter with `passIndex` in `listSplitLetters`. The first half keeps the notes
 * and any text that the user wrote. A halt stays at the end of the second half.
 */
export function splitStep(
  step: StepContent,
  passIndex: number,
  context: StepContext,
  suggestText: SuggestText,
): [StepContent, StepContent] {
  const {arenaSize, previousSteps} = context;
  const {path, color, dash, gait, notes} = step;
  const passes = findMarkerPasses(path?.points ?? [], arenaSize);
  if (!path || passIndex >= passes.length) {
    throw new RangeError(
      `passIndex ${passIndex} is out of range for passCount ${passes.length}`,
    );
  }
  const {distanceM} = passes[passIndex];
  const [firstMarkers, secondMarkers] = divideMarkers(
    step.markers,
    passes.map(pass => pass.letter),
    passIndex,
  );
  const first: StepRoute = {
    markers: firstMarkers,
    gait: gait === 'halt' ? getCarriedGait(previousSteps) : gait,
    path: buildHalfPath(
      path,
      slicePolyline(path.points, 0, distanceM),
      firstMarkers,
      arenaSize,
    ),
  };
  const second: StepRoute = {
    markers: secondMarkers,
    gait,
    path: buildHalfPath(
      path,
      slicePolyline(path.points, distanceM, Infinity),
      secondMarkers,
      arenaSize,
    ),
  };
  const firstText =
    step.text === suggestText(step, context)
      ? suggestText(first, context)
      : step.text;
  const secondText = suggestText(second, {
    arenaSize,
    previousSteps: [...previousSteps, first],
  });
  return [
    {...first, color, dash, text: firstText, notes},
    {...second, color, dash, text: secondText},
  ];
}
