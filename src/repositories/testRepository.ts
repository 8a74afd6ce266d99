import {EMPTY_DRAWING, type Drawing} from 'domain/drawing/drawing';
import type {TestSummary} from 'domain/dressageTest/testSummary';
import {toStepRecords} from 'domain/snapshot/toStepRecords';
import type {Step} from 'domain/steps/types';
import type {QuizAttempt} from 'domain/study/types';
import {formatStepText} from 'i18n/formatStep';

import {buildDrawingSchema, buildUndoneSchema} from './drawingSchemas';
import {
  parseRecord,
  type ParseResult,
  type RecordProblem,
} from './recordFormat';
import type {RecordStore} from './RecordStore';
import {buildStepsSchema, summarySchema} from './testSchemas';
import {toDrawingRecords} from './toDrawingRecords';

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
  problems: {testId: string; problem: RecordProblem}[];
}

function getKeyPrefix(testId: string): string {
  return `test:${testId}:`;
}

function getTestId(key: string): string {
  return key.split(':')[1];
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
    problems: results.flatMap(({problem}, index) =>
      problem ? {testId: getTestId(keys[index]), problem} : [],
    ),
  };
}

export async function readTestBody(
  recordStore: RecordStore,
  {id, arenaSize}: TestSummary,
): Promise<ParseResult<TestBody>> {
  const [stepsJson, drawingJson, undoneJson] = await recordStore.read(
    ['steps', 'drawing', 'undone'].map(name => getKeyPrefix(id) + name),
  );
  const steps = parseRecord(stepsJson, buildStepsSchema(arenaSize));
  if (steps.problem) {
    return steps;
  }
  const drawing =
    drawingJson === null
      ? undefined
      : parseRecord(drawingJson, buildDrawingSchema(arenaSize));
  const undone = parseRecord(undoneJson, buildUndoneSchema(arenaSize));
  return {
    value: {
      steps: steps.value,
      drawing: {...EMPTY_DRAWING, ...drawing?.value, ...undone.value},
      drawingProblem: drawing?.problem,
    },
  };
}

export function writeTestChange(
  recordStore: RecordStore,
  {summary, steps, drawing, attempt}: TestChange,
): Promise<void> {
  const recordsByName = {
    summary,
    ...(steps && {steps: toStepRecords({...summary, steps}, formatStepText)}),
    ...(drawing && toDrawingRecords(drawing)),
    ...(attempt && {[`attempt:${attempt.id}`]: attempt}),
  };
  return recordStore.write(
    Object.fromEntries(
      Object.entries(recordsByName).map(([name, record]) => [
        getKeyPrefix(summary.id) + name,
        record,
      ]),
    ),
  );
}

export function removeTestRecords(
  recordStore: RecordStore,
  testId: string,
): Promise<void> {
  return recordStore.removeByPrefix(getKeyPrefix(testId));
}
