import type {LineStyle} from '../path/types';
import type {TravelGait} from './types';

/** Records and snapshots hold these values, so they are data and not part of the theme. */
export const STROKE_COLORS = {
  red: '#C91D24',
  blue: '#1459B8',
  green: '#17703A',
  purple: '#7A2EA0',
  orange: '#B04E00',
  black: '#1B1B1F',
};

export const GAIT_PENS: Record<TravelGait, LineStyle> = {
  walk: {color: STROKE_COLORS.green, dash: 'dotted'},
  workingTrot: {color: STROKE_COLORS.red, dash: 'solid'},
  collectedTrot: {color: STROKE_COLORS.purple, dash: 'solid'},
  mediumTrot: {color: STROKE_COLORS.orange, dash: 'dashed'},
  extendedTrot: {color: STROKE_COLORS.blue, dash: 'dashed'},
  other: {color: STROKE_COLORS.black, dash: 'solid'},
};
