import {ARENA_LAYOUTS, getMarker, type ArenaSize} from '../arena/arenaLayout';
import {findNearestMarker} from '../arena/arenaPosition.worklet';
import {mapToArena} from '../arena/mapToArena';
import {mapStrokesToArena} from '../drawing/strokes';
import type {Stroke} from '../drawing/types';
import {mapPathToArena} from '../dressageTest/changeArenaSize';
import type {Point} from '../geometry/point.worklet';
import {getPolylineLength} from '../geometry/polyline';
import {findIntervalIndex} from '../geometry/polyline.worklet';
import {splitDrawing} from '../split/splitDrawing';
import {EMPTY_DRAFT, getProposalKey, reconcileDraft} from './reconcileDraft';
import type {DraftRoute, SplitDraft} from './types';

interface Drawing {
  strokes: Stroke[];
  splitDraft: SplitDraft;
}

/** A letter that the new arena lacks becomes the nearest one that it has. */
function mapRoute<Route extends DraftRoute>(
  route: Route,
  fromSize: ArenaSize,
  toSize: ArenaSize,
): Route {
  const oldMarkers = route.markers.map(letter =>
    getMarker(letter, ARENA_LAYOUTS[fromSize]),
  );
  const markers = mapToArena(oldMarkers, fromSize, toSize)
    .map(point => findNearestMarker(point, ARENA_LAYOUTS[toSize]).letter)
    .filter((letter, index, letters) => letter !== letters[index - 1]);
  const context = {arenaSize: toSize, previousSteps: []};
  return {
    ...route,
    markers,
    path: route.path && mapPathToArena(route.path, markers, fromSize, context),
  };
}

/** Returns the distance along the drawing at which each of its `paths` starts. */
function listStartDistances(paths: Point[][]): number[] {
  const startsM = [0];
  for (const points of paths.slice(0, -1)) {
    startsM.push(startsM[startsM.length - 1] + getPolylineLength(points));
  }
  return startsM;
}

/** For two divisions of one drawing, returns the index of the new path at the middle of each old path. */
function matchPaths(oldPaths: Point[][], newPaths: Point[][]): number[] {
  const newStartsM = listStartDistances(newPaths);
  const oldStartsM = listStartDistances(oldPaths);
  return oldPaths.map((points, index) =>
    findIntervalIndex(
      newStartsM,
      oldStartsM[index] + getPolylineLength(points) / 2,
    ),
  );
}

/** Maps an unfinished drawing and its corrections. The mapped strokes may split into other proposals. */
export function mapDrawingToArena(
  drawing: Drawing,
  fromSize: ArenaSize,
  toSize: ArenaSize,
): Drawing {
  const strokes = mapStrokesToArena(drawing.strokes, fromSize, toSize);
  if (strokes.length === 0 || drawing.splitDraft.proposalKeys.length === 0) {
    return {strokes, splitDraft: EMPTY_DRAFT};
  }
  const oldProposals = splitDrawing(drawing.strokes, fromSize);
  const newProposals = splitDrawing(strokes, toSize);
  const newIndices = matchPaths(
    oldProposals.map(({points}) => mapToArena(points, fromSize, toSize)),
    newProposals.map(({points}) => points),
  );
  const steps = reconcileDraft(drawing.splitDraft, oldProposals).steps.map(
    step => ({
      ...mapRoute(step, fromSize, toSize),
      parts: step.parts?.map(part => mapRoute(part, fromSize, toSize)),
      firstProposalIndex: newIndices[step.firstProposalIndex],
      lastProposalIndex: newIndices[step.lastProposalIndex],
    }),
  );
  return {
    strokes,
    splitDraft: {proposalKeys: newProposals.map(getProposalKey), steps},
  };
}
