import dayjs from 'dayjs';

import {ARENA_LAYOUTS, type ArenaSize} from 'domain/arena/arenaLayout';
import {
  DRAWING_PROBLEM_LIMITS,
  type DrawingProblem,
} from 'domain/drawing/drawing';
import {
  STEP_PROBLEM_LIMITS,
  type StepProblem,
} from 'domain/steps/findStepProblems';

import {translate} from './index';

/** A study date older than this is shown as a calendar date. */
const MAX_RELATIVE_DAYS = 14;

export function formatArenaDimensions(arenaSize: ArenaSize): string {
  const {widthM, lengthM} = ARENA_LAYOUTS[arenaSize];
  return translate('arena.dimensions', {widthM, lengthM});
}

/** "Large arena, 40 m × 100 m" */
export function formatArena(arenaSize: ArenaSize): string {
  return `${translate(`arena.name.${arenaSize}`)}, ${formatArenaDimensions(arenaSize)}`;
}

/** "Large arena · 6 steps" */
export function formatTestSize(
  arenaSize: ArenaSize,
  stepCount: number,
): string {
  return `${translate(`arena.name.${arenaSize}`)} · ${translate('steps.count', {count: stepCount})}`;
}

export function formatMarkers(markers: string[]): string {
  return markers.join(' ');
}

export function formatStepProblem(problem: StepProblem): string {
  return translate(`steps.problem.${problem}`, {
    limit: STEP_PROBLEM_LIMITS[problem],
  });
}

export function formatDrawingProblem(problem: DrawingProblem): string {
  return translate(`steps.drawingProblem.${problem}`, {
    limit: DRAWING_PROBLEM_LIMITS[problem],
  });
}

/** Formats as m:ss. */
export function formatDuration(durationS: number): string {
  const wholeSeconds = Math.round(durationS);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatLastStudied(
  lastStudiedAt: string | undefined,
  today: string,
): string {
  if (!lastStudiedAt) {
    return translate('tests.studied.never');
  }
  const studyDay = dayjs(lastStudiedAt).startOf('day');
  const dayCount = dayjs(today).diff(studyDay, 'day');
  if (dayCount <= 0) {
    return translate('tests.studied.today');
  }
  return dayCount <= MAX_RELATIVE_DAYS
    ? translate('tests.studied.daysAgo', {count: dayCount})
    : translate('tests.studied.onDate', {date: studyDay.format('D MMM YYYY')});
}
