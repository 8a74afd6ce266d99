import {z} from 'zod';

import {shareSummariesSchema} from 'services/shareApi/responseSchemas';

import {parseRecord} from './recordFormat';
import type {RecordStore} from './RecordStore';

const ACCOUNT_KEY = 'account';
const SENT_CODE_KEY = 'sentCode';

const accountSchema = z.object({
  email: z.string(),
  /** The live shares as last known, newest first. */
  shares: shareSummariesSchema.optional().catch(undefined),
});

const sentCodeSchema = z.object({email: z.string(), expiresAtMs: z.number()});

/** The signed-in account. Its token is in the `TokenStore` alone. */
export type Account = z.infer<typeof accountSchema>;

/** The recipient and expiry of the last sign-in code that was sent. */
export type SentCode = z.infer<typeof sentCodeSchema>;

/** Resolves to undefined when the record is missing or invalid. */
export async function readAccount(
  recordStore: RecordStore,
): Promise<Account | undefined> {
  const [json] = await recordStore.read([ACCOUNT_KEY]);
  return parseRecord(json, accountSchema).value;
}

export function writeAccount(
  recordStore: RecordStore,
  account: Account,
): Promise<void> {
  return recordStore.write({[ACCOUNT_KEY]: account});
}

export function removeAccount(recordStore: RecordStore): Promise<void> {
  return recordStore.removeByPrefix(ACCOUNT_KEY);
}

/** Resolves to undefined when the record is missing or invalid. */
export async function readSentCode(
  recordStore: RecordStore,
): Promise<SentCode | undefined> {
  const [json] = await recordStore.read([SENT_CODE_KEY]);
  return parseRecord(json, sentCodeSchema).value;
}

export function writeSentCode(
  recordStore: RecordStore,
  sentCode: SentCode,
): Promise<void> {
  return recordStore.write({[SENT_CODE_KEY]: sentCode});
}

export function removeSentCode(recordStore: RecordStore): Promise<void> {
  return recordStore.removeByPrefix(SENT_CODE_KEY);
}
