import {z} from 'zod';

import {parseRecord} from './recordFormat';
import type {RecordStore} from './RecordStore';

const ACCOUNT_KEY = 'account';

const accountSchema = z.object({email: z.string()});

/** The signed-in account. Its token is in the `TokenStore` alone. */
export type Account = z.infer<typeof accountSchema>;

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
