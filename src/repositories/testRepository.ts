import {buildSummary, type TestSummary} from 'domain/dressageTest/testSummary';
import {toStepRecords} from 'domain/snapshot/toStepRecords';
import type {Step} from 'domain/steps/types';
import type {QuizAttempt} from 'domain/study/types';
import {formatStepText} from 'i18n/formatStep';

import {parseDrawing, type ParsedDrawing} from './parseDrawing';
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
export interface TestBody extends ParsedDrawing {
  steps: Step[];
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

/**
 * A format 1 summary does not count the steps of its drawing. This converts the drawing and stores
 * it with a new summary, so that only one start reads it. A test that cannot be read stays as it is.
 */
async function upgradeSummary(
  recordStore: RecordStore,
  oldSummary: TestSummary,
): Promise<TestSummary> {
  const result = await readTestBody(recordStore, oldSummary).catch(
    () => undefined,
  );
  if (!result?.value || result.value.drawingProblem) {
    return oldSummary;
  }
  const {steps, drawing} = result.value;
  const summary = buildSummary(
    {...oldSummary, steps},
    drawing.steps,
    oldSummary.lastUsedAt,
  );
  await writeTestChange(recordStore, {summary, drawing});
  return summary;
}

export async function readSummaries(
  recordStore: RecordStore,
): Promise<SummaryList> {
  const allKeys = await recordStore.listKeys();
  const keys = allKeys.filter(key => SUMMARY_KEY_PATTERN.test(key));
  const results = (await recordStore.read(keys)).map(json =>
    parseRecord(json, summarySchema),
  );
  const summaries = results.flatMap(({value, schemaVersion}) =>
    value &&
    schemaVersion === 1 &&
    allKeys.includes(`${getKeyPrefix(value.id)}drawing`)
      ? upgradeSummary(recordStore, value)
      : (value ?? []),
  );
  return {
    summaries: await Promise.all(summaries),
    problems: results.flatMap(({problem}, index) =>
      problem ? {testId: getTestId(keys[index]), problem} : [],
    ),
  };
}

export async function readTestBody(
  recordStore: RecordStore,
  {id, arenaSize}: TestSummary,
): Promise<ParseResult<TestBody>> {
  const [stepsJson, drawingJson, undoneJson, splitJson] =
    await recordStore.read(
      ['steps', 'drawing', 'undone', 'split'].map(
        name => getKeyPrefix(id) + name,
      ),
    );
  const steps = parseRecord(stepsJson, buildStepsSchema(arenaSize));
  if (steps.problem) {
    return {problem: steps.problem};
  }
  const parsedDrawing = parseDrawing(
    {drawingJson, undoneJson, splitJson},
    {arenaSize, previousSteps: steps.value},
  );
  return {value: {steps: steps.value, ...parsedDrawing}};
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
