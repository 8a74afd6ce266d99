import type {Boundary} from './boundary';
import type {SampledLine} from './sampleLine';

/** The section of `line` between two boundaries: a candidate for one part. */
export interface Span {
  line: SampledLine;
  start: Boundary;
  end: Boundary;
  lengthM: number;
}

export function buildSpan(
  line: SampledLine,
  start: Boundary,
  end: Boundary,
): Span {
  return {line, start, end, lengthM: (end.index - start.index) * line.spacingM};
}

/** Returns the sample indices of the pauses and lifts strictly inside a span. */
export function listInnerPauses({line, start, end}: Span): number[] {
  return line.pauseIndices.filter(
    index => index > start.index && index < end.index,
  );
}

export function isBetweenPauses({start, end}: Span): boolean {
  return start.isPause && end.isPause;
}
