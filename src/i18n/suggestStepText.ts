import isEqual from 'fast-deep-equal';
import {weakMapMemoize} from 'reselect';

import type {CurvedFigure} from 'domain/figures/figureParameters';
import {NARROW_SERPENTINE_WIDTH_M} from 'domain/figures/types';
import {MAX_STEP_TEXT_LENGTH} from 'domain/limits';
import type {PartDescription} from 'domain/steps/describePart';
import type {Movement} from 'domain/steps/listMovements';
import type {Location} from 'domain/steps/location';

import {formatMarkers} from './format';
import {translate} from './index';

type Kind = PartDescription['kind'];

/** These name their letter even when the step starts with them. */
const ALWAYS_LOCATED_KINDS: Kind[] = ['circle', 'turn', 'halt', 'reinBack'];

/** These have already named the location at which they end. */
const END_LOCATED_KINDS: Kind[] = [
  'circle',
  'halt',
  'reinBack',
  'returnToTrack',
  'toCenterLine',
  'atMarker',
  'loop',
  'betweenMarkers',
  'throughMarkers',
];

/** "B", or "between X and G". */
export function formatLocation([first, second]: Location): string {
  return second ? translate('movement.between', {first, second}) : first;
}

function formatDescription(
  description: PartDescription,
  parameters: Record<string, string>,
): string {
  const isNarrow =
    description.kind === 'serpentine' &&
    description.widthM === NARROW_SERPENTINE_WIDTH_M;
  const width = isNarrow ? translate('movement.quarterLines') : '';
  return translate(`movement.${description.kind}`, {
    ...description,
    ...parameters,
    width,
  }).replace(/ +(?= |,|$)/g, '');
}

function formatStart(
  {description: {kind}, start, startsStep}: Movement,
  previous: Movement | undefined,
): string {
  const isAlreadyNamed =
    previous !== undefined &&
    END_LOCATED_KINDS.includes(previous.description.kind) &&
    isEqual(previous.end, start);
  const isImplied = startsStep
    ? !ALWAYS_LOCATED_KINDS.includes(kind)
    : isAlreadyNamed && kind !== 'halt';
  if (isImplied) {
    return '';
  }
  return start.length > 1
    ? formatLocation(start)
    : translate('movement.at', {letter: start[0]});
}

function formatClause(
  movement: Movement,
  index: number,
  movements: Movement[],
): string {
  const {description, markers, start, end, repeatCount} = movement;
  const clause = formatDescription(description, {
    at: formatStart(movement, movements[index - 1]),
    first: formatLocation(start),
    middle: formatMarkers(markers.slice(1, -1)),
    last: formatLocation(end),
  });
  if (repeatCount > 1) {
    return translate(
      repeatCount === 2 ? 'movement.twice' : 'movement.repeated',
      {clause, repeatCount},
    );
  }
  const endsBetweenLetters =
    index === movements.length - 1 &&
    end.length > 1 &&
    !END_LOCATED_KINDS.includes(description.kind);
  return endsBetweenLetters
    ? translate('movement.upTo', {clause, location: formatLocation(end)})
    : clause;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Circle left 30 m" */
export function formatFigure(figure: CurvedFigure): string {
  return capitalizeText(formatDescription(figure, {at: ''}));
}

/** Returns the words that a caller would use for the `movements` of one step. */
export const suggestStepText = weakMapMemoize(
  (movements: Movement[]): string => {
    const text = capitalizeText(movements.map(formatClause).join(', '));
    return text.length > MAX_STEP_TEXT_LENGTH
      ? `${text.slice(0, MAX_STEP_TEXT_LENGTH - 1)}…`
      : text;
  },
);
