import {z} from 'zod';

import {ARENA_SIZES} from '../../domain/arena/arenaLayout';
import type {Session, Share, ShareSummary} from './types';

export const noContentSchema = z.undefined();

export const errorSchema = z.object({error: z.string(), message: z.string()});

export const healthSchema = z.object({status: z.literal('ok')});

export const sessionSchema: z.ZodType<Session> = z.object({
  token: z.string(),
  userId: z.string(),
  email: z.string(),
});

export const publishedShareSchema = z.object({code: z.string()});

export const shareSchema: z.ZodType<Share> = z.object({
  name: z.string(),
  arenaSize: z.string(),
  stepCount: z.int(),
  schemaVersion: z.int(),
  snapshot: z.unknown(),
});

export const shareSummariesSchema: z.ZodType<ShareSummary[]> = z.array(
  z.object({
    code: z.string(),
    testId: z.string(),
    testUpdatedAt: z.string(),
    name: z.string(),
    arenaSize: z.enum(ARENA_SIZES),
    stepCount: z.int(),
    createdAt: z.string(),
  }),
);
