import express, {type RequestHandler} from 'express';

import {ClientError} from './errors';

/** A test at every limit has about 63,000. `JSON.parse` blocks for 0.6 s on the million that fit in 2 MB. */
const MAX_CONTAINER_COUNT = 80000;

const [QUOTE, BACKSLASH, OPEN_BRACE, OPEN_BRACKET] = Buffer.from('"\\{[');

/** Returns the number of objects and arrays in the UTF-8 text `json`. */
function countContainers(json: Buffer): number {
  let containerCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index++) {
    const byte = json[index];
    if (byte === BACKSLASH) {
      index++;
    } else if (byte === QUOTE) {
      isInString = !isInString;
    } else if (!isInString && (byte === OPEN_BRACE || byte === OPEN_BRACKET)) {
      containerCount++;
    }
  }
  return containerCount;
}

/** Returns middleware that parses a UTF-8 JSON body of up to `maxBytes`. */
export function readJsonBody(maxBytes: number): RequestHandler {
  return express.json({
    limit: maxBytes,
    verify(_request, _response, body, charset) {
      if (charset !== 'utf-8') {
        throw new ClientError('invalid', 'body: expected the charset utf-8');
      }
      if (countContainers(body) > MAX_CONTAINER_COUNT) {
        throw new ClientError(
          'invalid',
          `body: expected at most ${MAX_CONTAINER_COUNT} objects and arrays`,
        );
      }
    },
  });
}
