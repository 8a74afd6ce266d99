-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text NOT NULL,
  client_address text NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, client_address)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_account_id_index ON sessions (account_id);

-- A revoked share keeps its row, without owner or content, so that its code is never issued again.
-- Users' text is stored as json, which unlike text and jsonb preserves NUL and lone surrogates.
CREATE TABLE shares (
  code text PRIMARY KEY,
  owner_id uuid REFERENCES accounts,
  test_snapshot json,
  test_id json,
  test_name json,
  test_updated_at text,
  arena_size text,
  step_count integer,
  schema_version integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked boolean NOT NULL DEFAULT false,
  CHECK (revoked = (owner_id IS NULL)),
  CHECK (revoked = (test_snapshot IS NULL))
);

CREATE INDEX shares_owner_id_index ON shares (owner_id);

-- The columns, in this order, are those of rate-limiter-flexible. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, shares, sessions, sign_in_codes, accounts;
