import {z} from 'zod';

const requiredSchema = z.string('is not set').trim().min(1, 'is not set');
const wholeNumberSchema = z
  .string()
  .regex(/^\d+$/, 'must be a non-negative integer')
  .transform(Number);

const configSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
  SMTP_URL: requiredSchema.pipe(
    z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'}),
  ),
  MAIL_FROM: requiredSchema.includes('@', 'must be an email address'),
  PORT: requiredSchema
    .pipe(wholeNumberSchema)
    .pipe(z.number().max(65535, 'must be at most 65535')),
  HOST: z.string().optional(),
  TRUST_PROXY_HOPS: z.preprocess(
    value => value || undefined,
    wholeNumberSchema.optional(),
  ),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid variable of `environment`. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(`invalid environment: ${problems.join('; ')}`);
  }
  return result.data;
}
