import express, {type RequestHandler} from 'express';

import {ClientError} from './errors';

/** A test at every limit has under 85,000. `JSON.parse` blocks for 0.6 s on the million that fit in 2 MB. */
const MAX_ALLOCATION_COUNT = 90000;

const [QUOTE, BACKSLASH, OPEN_BRACE, OPEN_BRACKET] = Buffer.from('"\\{[');
const POINT_KEYS = [...Buffer.from('xy')];

/** Counts the objects, arrays and strings in the UTF-8 text `json`, except a point's keys. */
function countAllocations(json: Buffer): number {
  let allocationCount = 0;
  let index = 0;
  while (index < json.length) {
    const byte = json[index++];
    if (byte === OPEN_BRACE || byte === OPEN_BRACKET) {
      allocationCount++;
    } else if (byte === QUOTE) {
      const startIndex = index;
      while (index < json.length && json[index] !== QUOTE) {
        index += json[index] === BACKSLASH ? 2 : 1;
      }
      const isPointKey =
        index - startIndex === 1 && POINT_KEYS.includes(json[startIndex]);
      if (!isPointKey) {
        allocationCount++;
      }
      index++;
    }
  }
  return allocationCount;
}

/** Returns middleware that parses a UTF-8 JSON body of up to `maxBytes`. */
export function readJsonBody(maxBytes: number): RequestHandler {
  return express.json({
    limit: maxBytes,
    verify(_request, _response, body, charset) {
      if (charset !== 'utf-8') {
        throw new ClientError('invalid', 'body: expected the charset utf-8');
      }
      if (
        body.length > MAX_ALLOCATION_COUNT &&
        countAllocations(body) > MAX_ALLOCATION_COUNT
      ) {
        throw new ClientError(
          'invalid',
          `body: expected at most ${MAX_ALLOCATION_COUNT} objects, arrays and strings`,
        );
      }
    },
  });
}
