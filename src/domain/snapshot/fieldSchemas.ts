import {z} from 'zod';

import {roundPoint, type Point} from '../geometry/point.worklet';
import {MAX_NOTES_LENGTH} from '../limits';
import {DASHES} from '../path/types';

const MAX_ID_LENGTH = 64;
const MAX_TIMESTAMP_LENGTH = 40;

/** Counts UTF-16 code units, as a text input does. No later check runs on a longer string. */
function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => text.length <= maxLength, {
    error: `expected at most ${maxLength} characters`,
    abort: true,
  });
}

export function buildRequiredTextSchema(maxLength: number): z.ZodString {
  return buildTextSchema(maxLength).regex(/\S/, 'expected a non-blank string');
}

function buildLengthSchema(
  minLength: number,
  maxLength: number,
): z.ZodType<unknown[]> {
  return z.custom<unknown[]>(
    input =>
      Array.isArray(input) &&
      input.length >= minLength &&
      input.length <= maxLength,
    `expected an array of ${minLength} to ${maxLength} items`,
  );
}

/** Checks the length before the items. `z.array().max()` validates every item first. */
export function buildArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  minLength: number,
  maxLength: number,
): z.ZodType<Item[]> {
  return buildLengthSchema(minLength, maxLength).pipe(z.array(itemSchema));
}

function isLetter(input: unknown): input is string {
  return typeof input === 'string' && input.length === 1;
}

function isPoint(input: unknown): input is Point {
  const point = input as Partial<Point> | null;
  return Number.isFinite(point?.x) && Number.isFinite(point?.y);
}

export function buildLettersSchema(
  minLength: number,
  maxLength: number,
): z.ZodType<string[]> {
  return buildLengthSchema(minLength, maxLength).refine(
    items => items.every(isLetter),
    'expected one letter in each item',
  );
}

/** Validates and rounds in plain loops, which is several times faster than a zod object per point. */
export function buildPointsSchema(maxLength: number): z.ZodType<Point[]> {
  return buildLengthSchema(1, maxLength)
    .refine(items => items.every(isPoint), 'expected finite x and y')
    .transform(points => points.map(roundPoint));
}

export const pointSchema = z
  .custom<Point>(isPoint, 'expected finite x and y')
  .transform(point => roundPoint(point));

export const idSchema = buildRequiredTextSchema(MAX_ID_LENGTH);

export const notesSchema = buildTextSchema(MAX_NOTES_LENGTH).optional();

export const timestampSchema = buildTextSchema(MAX_TIMESTAMP_LENGTH).pipe(
  z.iso.datetime({offset: true}),
);

export const lineStyleSchema = z.object({
  color: z.string().regex(/^#[0-9a-f]{6}$/i, 'expected #RRGGBB'),
  dash: z.enum(DASHES),
});
