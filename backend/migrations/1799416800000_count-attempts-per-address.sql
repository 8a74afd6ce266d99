-- Up Migration

-- attempt_counts maps a client address to its number of verifications.
ALTER TABLE sign_in_codes
  DROP COLUMN attempt_count,
  ADD COLUMN attempt_counts jsonb NOT NULL DEFAULT '{}';

-- Down Migration

ALTER TABLE sign_in_codes
  DROP COLUMN attempt_counts,
  ADD COLUMN attempt_count integer NOT NULL DEFAULT 0;
