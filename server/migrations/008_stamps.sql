-- When each field of a record was written. Null for a record of the first release, whose version
-- stands in: that is older than any time.
ALTER TABLE record_versions ADD stamps jsonb;

CREATE FUNCTION stamp_now() RETURNS bigint LANGUAGE sql
RETURN extract(epoch FROM clock_timestamp()) * 1000000;

CREATE FUNCTION note_change(athlete uuid, of_kind text, of_id text, size integer, new_stamps jsonb)
RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- The lock makes versions commit in order. There is no row while the account is being deleted.
  PERFORM FROM users WHERE id = athlete FOR NO KEY UPDATE;
  IF FOUND THEN
    INSERT INTO record_versions AS earlier (user_id, kind, id, version, bytes, total_bytes, stamps)
    SELECT athlete, of_kind, of_id, latest + 1, size, record_bytes + size + bytes_per_id(), new_stamps
    FROM latest_version(athlete)
    ON CONFLICT (user_id, kind, id) DO UPDATE SET
      version = excluded.version,
      bytes = excluded.bytes,
      total_bytes = excluded.total_bytes - earlier.bytes - bytes_per_id(),
      stamps = excluded.stamps;
  END IF;
END $$;

CREATE OR REPLACE FUNCTION give_next_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM note_change(
    coalesce(NEW.user_id, OLD.user_id),
    TG_ARGV[0],
    coalesce(NEW.id, OLD.id),
    coalesce(octet_length(NEW.data::text), 0),
    jsonb_build_object('*', stamp_now())
  );
  RETURN NULL;
END $$;

ALTER TABLE record_versions ADD CONSTRAINT stamps_size_limit
CHECK (octet_length(stamps::text) <= 20000) NOT VALID;

-- A random id for each point in an account's history. Phones can send an entry again, but nothing
-- makes a receipt again: one that is missing here was lost in a restore.
CREATE TABLE receipts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (user_id, id)
);

INSERT INTO receipts SELECT user_id, id FROM applied_entries;

-- So that a phone can tell a deleted account from one that a restore lost.
CREATE TABLE deleted_accounts (id uuid PRIMARY KEY);

CREATE FUNCTION note_deleted_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_accounts VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER deleted AFTER DELETE ON users FOR EACH ROW EXECUTE FUNCTION note_deleted_account();
