-- Up Migration

-- Locks the account until the transaction ends, and returns its number of live shares, or NULL if
-- it does not exist. Unlike a subquery, it sees the shares committed while it waited for the lock.
CREATE FUNCTION lock_and_count_shares(account_id uuid) RETURNS integer LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM accounts WHERE id = account_id FOR UPDATE;
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;
  RETURN (SELECT count(*) FROM shares WHERE owner_id = account_id);
END $$;

-- Down Migration

DROP FUNCTION lock_and_count_shares;
