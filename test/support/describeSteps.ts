import {getDistance} from 'domain/geometry/point.worklet';
import {buildTimeline} from 'domain/playback/buildTimeline';
import {getPoseAtTime} from 'domain/playback/timeline.worklet';
import {listParts} from 'domain/steps/parts';
import {resolveSteps} from 'domain/steps/resolveSteps';
import {formatGaitSummary, formatStepText} from 'i18n/formatStep';

export const LARGE_CONTEXT = {arenaSize: 'large', previousSteps: []};

export function buildCircle(letter, direction, diameterM) {
  return {letters: letter, figure: {kind: 'circle', direction, diameterM}};
}

export function buildHalfCircle(letters, direction, diameterM) {
  return {letters, figure: {kind: 'halfCircle', direction, diameterM}};
}

export function buildSerpentine(direction) {
  return {letters: 'AC', figure: {kind: 'serpentine', direction, loopCount: 3}};
}

export function listMarkers(steps, arenaSize = 'large') {
  return resolveSteps(steps, arenaSize).map(step => step.markers.join(''));
}

export function listTexts(steps, arenaSize = 'large') {
  return resolveSteps(steps, arenaSize).map(formatStepText);
}

export function listGaitSummaries(steps, arenaSize = 'large') {
  return resolveSteps(steps, arenaSize).map(formatGaitSummary);
}

export function listLines(steps, arenaSize = 'large') {
  return listParts(resolveSteps(steps, arenaSize)).map(part => part.points);
}

/** Returns the largest distance between the carriages of two step lists at equal times. */
export function getPlaybackDistance(
  firstSteps,
  secondSteps,
  arenaSize = 'large',
) {
  const [first, second] = [firstSteps, secondSteps].map(steps =>
    buildTimeline(listParts(resolveSteps(steps, arenaSize))),
  );
  const length = Math.ceil(Math.max(first.durationS, second.durationS)) + 1;
  const distancesM = Array.from({length}, (_, timeS) =>
    getDistance(getPoseAtTime(first, timeS), getPoseAtTime(second, timeS)),
  );
  return Math.max(
    ...distancesM,
    3 * Math.abs(first.durationS - second.durationS),
  );
}
