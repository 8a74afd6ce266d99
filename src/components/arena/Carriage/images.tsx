import type {ReactElement} from 'react';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {colors} from 'theme';

/** Each image is a square of this many units that faces up and turns about its centre. */
export const IMAGE_UNITS = 48;

/** From the middle of the horse back to the front axle, about which the carriage turns. */
export const HITCH_OFFSET_UNITS = 17;

/** From the middle of the horse to just ahead of its nose. */
export const NOSE_OFFSET_UNITS = 28;

/** From the middle of the horse to just behind the carriage. */
export const REAR_OFFSET_UNITS = 46;

const VIEW_BOX = `${-IMAGE_UNITS / 2} ${-IMAGE_UNITS / 2} ${IMAGE_UNITS} ${IMAGE_UNITS}`;

const HORSE_OUTLINE =
  'M0-21.5C1.3-21.5 1.5-20 1.7-18.5L2.3-15.6L3.6-15.2L1.8-13.4C1.8-11 2.4-9 3.4-7.4C4.8-5 3.9-2 4.2 1C4.5 3.5 4.9 5 4.6 7C4.2 9.6 2 10.4 0 10' +
  'C-2 10.4-4.2 9.6-4.6 7C-4.9 5-4.5 3.5-4.2 1C-3.9-2-4.8-5-3.4-7.4C-2.4-9-1.8-11-1.8-13.4L-3.6-15.2L-2.3-15.6L-1.7-18.5C-1.5-20-1.3-21.5 0-21.5Z';
const MANE_AND_TAIL = 'M0-15.5V-6M0 9V13';
const HARNESS = 'M-4-2.5H4';
const SHAFTS = 'M-5-3L-6 17H6L5-3';
const FRONT_WHEELS = 'M-8 14V20M8 14V20M-8 17H8';
const REAR_WHEELS = 'M-8.5 10V20M8.5 10V20M-8.5 15H8.5';
const BODY = {x: -5.5, y: -1.5, width: 11, height: 21, rx: 3};

/** A light outline that separates the image from the line under it. */
const OUTLINE = {
  fill: colors.arenaBorder,
  stroke: colors.arenaBorder,
  strokeWidth: 3,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
} as const;
const WHEEL = {
  fill: 'none',
  stroke: colors.carriageBody,
  strokeWidth: 2,
  strokeLinecap: 'round',
} as const;

export function HorseImage({size}: {size: number}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <G {...OUTLINE}>
        <Path d={HORSE_OUTLINE} />
        <Path d={SHAFTS} />
        <Path d={FRONT_WHEELS} strokeWidth={4.5} />
      </G>
      <Path d={HORSE_OUTLINE} fill={colors.horseCoat} />
      <Path
        d={MANE_AND_TAIL}
        {...WHEEL}
        stroke={colors.horseMane}
        strokeWidth={1.7}
      />
      <Path d={HARNESS + SHAFTS} {...WHEEL} strokeWidth={0.9} />
      <Path d={FRONT_WHEELS} {...WHEEL} />
    </Svg>
  );
}

export function CarriageImage({size}: {size: number}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <G {...OUTLINE}>
        <Rect {...BODY} y={3} height={16.5} />
        <Path d={REAR_WHEELS} strokeWidth={4.5} />
      </G>
      <Path d={REAR_WHEELS} {...WHEEL} />
      <Rect {...BODY} fill={colors.carriageBody} />
      <Rect x={-4.3} y={4} width={8.6} height={8} rx={2} fill={colors.accent} />
      <Circle cy={7.5} r={2.7} fill={colors.highlight} />
    </Svg>
  );
}
