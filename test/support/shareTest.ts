import {createSnapshot, parseSnapshot} from 'domain/snapshot/convertSnapshot';
import {formatStepText} from 'i18n/formatStep';

/** Returns the result of `parseSnapshot` on another device. */
export function shareTest(test) {
  const snapshot = JSON.parse(
    JSON.stringify(createSnapshot(test, formatStepText)),
  );
  return parseSnapshot(snapshot, snapshot.schemaVersion);
}
