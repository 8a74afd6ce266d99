import type {Pool} from 'pg';

export async function deleteExpiredRows(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
  await pool.query('DELETE FROM sessions WHERE expires_at <= now()');
  await pool.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now()]);
}
