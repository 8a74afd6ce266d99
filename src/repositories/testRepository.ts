import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import {fromStepRecords, toStepRecords} from 'domain/snapshot/stepRecords';
import type {Step} from 'domain/steps/types';
import type {QuizAttempt} from 'domain/study/types';

import {
  parseRecord,
  type ParseResult,
  type RecordProblem,
} from './recordFormat';
import type {RecordStore} from './RecordStore';
import {
  buildStepsSchema,
  drawingSchema,
  splitDraftSchema,
  summarySchema,
} from './testSchemas';

const SUMMARY_KEY_PATTERN = /^test:[^:]+:summary$/;

/** The parts of a test that load when it is opened. */
export interface TestBody {
  steps: Step[];
  drawing: Drawing;
  /** Set when the stored drawing cannot be read. `drawing` is then empty. */
  drawingProblem?: RecordProblem;
}

/** The new summary of a test, and those of its other records that changed. */
export interface TestChange extends Partial<Omit<TestBody, 'drawingProblem'>> {
  summary: TestSummary;
  attempt?: QuizAttempt;
}

export interface SummaryList {
  summaries: TestSummary[];
  /** One entry for each summary that cannot be read. */
  problems: RecordProblem[];
}

function getKeyPrefix(testId: string): string {
  return `test:${testId}:`;
}

export async function readSummaries(
  recordStore: RecordStore,
): Promise<SummaryList> {
  const keys = (await recordStore.listKeys()).filter(key =>
    SUMMARY_KEY_PATTERN.test(key),
  );
  const results = (await recordStore.read(keys)).map(json =>
    parseRecord(json, summarySchema),
  );
  return {
    summaries: results.flatMap(result => result.value ?? []),
    problems: results.flatMap(result => result.problem ?? []),
  };
}

export async function readTestBody(
  recordStore: RecordStore,
  {id, arenaSize}: TestSummary,
): Promise<ParseResult<TestBody>> {
  const [stepsJson, drawingJson, splitJson] = await recordStore.read(
    ['steps', 'drawing', 'split'].map(name => getKeyPrefix(id) + name),
  );
  const stepRecords = parseRecord(stepsJson, buildStepsSchema(arenaSize));
  if (stepRecords.problem) {
    return stepRecords;
  }
  const drawing =
    drawingJson === null ? undefined : parseRecord(drawingJson, drawingSchema);
  const splitDraft =
    splitJson === null ? undefined : parseRecord(splitJson, splitDraftSchema);
  return {
    value: {
      steps: fromStepRecords(stepRecords.value),
      strokes: drawing?.value?.strokes ?? [],
      splitDraft: splitDraft?.value ?? EMPTY_DRAFT,
      drawingProblem: drawing?.problem ?? splitDraft?.problem,
    },
  };
}

export function writeTestChange(
  recordStore: RecordStore,
  {summary, steps, strokes, splitDraft, attempt}: TestChange,
): Promise<void> {
  const prefix = getKeyPrefix(summary.id);
  return recordStore.write({
    [`${prefix}summary`]: summary,
    ...(steps && {[`${prefix}steps`]: toStepRecords({id: summary.id, steps})}),
    ...(strokes && {[`${prefix}drawing`]: {strokes}}),
    ...(splitDraft && {[`${prefix}split`]: splitDraft}),
    ...(attempt && {[`${prefix}attempt:${attempt.id}`]: attempt}),
  });
}

export function removeTestRecords(
  recordStore: RecordStore,
  testId: string,
): Promise<void> {
  return recordStore.removeByPrefix(getKeyPrefix(testId));
}
