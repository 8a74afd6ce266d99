-- Up Migration

DROP FUNCTION lock_and_count_shares;

CREATE FUNCTION revoke_share(share_code text) RETURNS void LANGUAGE sql AS $$
  UPDATE shares
  SET revoked = true, owner_id = NULL, test_snapshot = NULL, test_id = NULL,
      test_name = NULL, test_updated_at = NULL, arena_size = NULL, step_count = NULL
  WHERE code = share_code
$$;

-- Returns the live share's code, or the reason that nothing changed. With `replaces`, the test ends
-- up with one live share: an existing one of the same version, or else the new one.
CREATE FUNCTION publish_share(
  new_code text, account_id uuid, snapshot json, new_test_id json, new_test_name json,
  new_test_updated_at text, new_arena_size text, new_step_count integer,
  new_schema_version integer, replaces boolean, max_share_count integer,
  OUT live_code text, OUT failure text
) LANGUAGE plpgsql AS $$
DECLARE
  earlier_codes text[];
BEGIN
  -- Serialises the account's publishes. The statements below see those that committed first.
  PERFORM FROM accounts WHERE id = account_id FOR UPDATE;
  IF NOT FOUND THEN
    failure := 'accountDeleted';
    RETURN;
  END IF;

  earlier_codes := ARRAY(
    SELECT code FROM shares
    WHERE replaces AND owner_id = account_id AND test_id::text = new_test_id::text
  );
  SELECT code INTO live_code FROM shares
  WHERE code = ANY (earlier_codes) AND test_updated_at = new_test_updated_at
  ORDER BY created_at DESC;

  IF live_code IS NULL THEN
    IF (SELECT count(*) FROM shares WHERE owner_id = account_id) - cardinality(earlier_codes)
       >= max_share_count THEN
      failure := 'limitReached';
      RETURN;
    END IF;
    INSERT INTO shares (code, owner_id, test_snapshot, test_id, test_name,
                        test_updated_at, arena_size, step_count, schema_version)
    VALUES (new_code, account_id, snapshot, new_test_id, new_test_name,
            new_test_updated_at, new_arena_size, new_step_count, new_schema_version)
    ON CONFLICT (code) DO NOTHING;
    IF NOT FOUND THEN
      failure := 'codeCollided';
      RETURN;
    END IF;
    live_code := new_code;
  END IF;

  PERFORM revoke_share(code) FROM unnest(earlier_codes) AS code WHERE code <> live_code;
END $$;

-- Down Migration

DROP FUNCTION publish_share, revoke_share;

CREATE FUNCTION lock_and_count_shares(account_id uuid) RETURNS integer LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM accounts WHERE id = account_id FOR UPDATE;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;
  RETURN (SELECT count(*) FROM shares WHERE owner_id = account_id);
END $$;
