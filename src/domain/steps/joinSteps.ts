import type {ArenaSize} from '../arena/arenaLayout';
import type {StepContent} from '../dressageTest/types';
import {classifyRoute} from '../figures/classifyRoute';
import {simplifyPath} from '../path/simplifyPath';
import type {Path} from '../path/types';
import {isCurvedFigure} from './chooseFigure';

const ENDS_WITH_PUNCTUATION = /[.,;:!?]$/;

/** Joins two texts as sentences. A blank text is omitted, and so is a repeat of the last sentence. */
export function joinTexts(firstText = '', secondText = ''): string {
  const [first, second] = [firstText.trim(), secondText.trim()];
  if (first === '' || second === '') {
    return first + second;
  }
  if (first === second || first.endsWith(`. ${second}`)) {
    return first;
  }
  return first + (ENDS_WITH_PUNCTUATION.test(first) ? ' ' : '. ') + second;
}

function joinPaths(
  paths: Path[],
  markers: string[],
  arenaSize: ArenaSize,
): Path | undefined {
  if (paths.length === 0) {
    return undefined;
  }
  const areLinesOrTrack = paths.every(
    ({figure}) => figure && !isCurvedFigure(figure),
  );
  return {
    points: simplifyPath(paths.flatMap(path => path.points)),
    source: 'drawn',
    figure: areLinesOrTrack ? classifyRoute(markers, arenaSize) : undefined,
  };
}

/** Returns `first` extended by `second`. The result can exceed a step's limits. */
export function joinSteps<T extends StepContent>(
  first: T,
  second: StepContent,
  arenaSize: ArenaSize,
): T {
  const sharesMarker = first.markers.at(-1) === second.markers[0];
  const markers = [
    ...first.markers,
    ...second.markers.slice(sharesMarker ? 1 : 0),
  ];
  const paths = [first.path, second.path].filter(path => path !== undefined);
  return {
    ...first,
    markers,
    text: joinTexts(first.text, second.text),
    notes: joinTexts(first.notes, second.notes) || undefined,
    path: joinPaths(paths, markers, arenaSize),
  };
}
