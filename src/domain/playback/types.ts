export const PLAYBACK_SPEEDS = [0.5, 1, 2] as const;
export type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/**
 * The carriage's motion as keyframes, at 1× speed. Typed arrays are copied to the UI thread in one
 * piece. Headings are continuous, so that they can be interpolated linearly.
 */
export interface Timeline {
  durationS: number;
  timesS: Float64Array;
  xs: Float64Array;
  ys: Float64Array;
  horseHeadings: Float64Array;
  carriageHeadings: Float64Array;
  /** For each part, the time at which the carriage starts to cross the gap before it. */
  partStartsS: number[];
  /** For each part, the time at which the carriage reaches its first point. */
  pathStartsS: number[];
}

export interface TestTimeline extends Timeline {
  /** For each step, the time at which the carriage reaches its first point. */
  stepStartsS: number[];
}
