-- Steps of a sync that would otherwise take several trips to the database each.

-- Where an account's changes have got to. `has_lost` says that the phone which sent `seen` and
-- `receipt` has seen what this database never has, so the database was restored from a backup.
CREATE FUNCTION account_position(athlete uuid, seen integer, receipt uuid)
RETURNS TABLE (
  latest integer, last_entry_id uuid, record_bytes bigint, entry_count integer, has_lost boolean
) STABLE LANGUAGE sql AS $$
  SELECT latest, last_entry_id, record_bytes, entry_count, CASE
    WHEN seen > latest THEN true
    WHEN receipt IS NULL OR receipt = last_entry_id THEN false
    ELSE NOT EXISTS (SELECT FROM receipts WHERE (user_id, id) = (athlete, receipt))
  END
  FROM users, latest_version(athlete) WHERE id = athlete
$$;

-- Locks the athlete's row, and only then reads: a statement that waited for the lock itself would
-- not see what its last holder wrote. `applied` runs beside `entry_ids`.
CREATE FUNCTION take_turn(athlete uuid, seen integer, receipt uuid, entry_ids json)
RETURNS TABLE (
  latest integer, last_entry_id uuid, record_bytes bigint, entry_count integer, has_lost boolean,
  applied json, stamp bigint
) LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = athlete FOR NO KEY UPDATE;
  RETURN QUERY SELECT *,
    to_json(ARRAY(
      SELECT (SELECT true FROM applied_entries WHERE (user_id, id) = (athlete, sent::uuid))
      FROM json_array_elements_text(entry_ids) AS sent
    )),
    stamp_now()
  FROM account_position(athlete, seen, receipt);
END $$;

-- Those of the `wanted` records of a kind that exist: their ids, and themselves as a JSON array.
CREATE FUNCTION stored_records(athlete uuid, kind text, wanted text[], OUT ids json, OUT records text)
STABLE LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'SELECT json_agg(id), json_agg(data) FROM records.%I WHERE user_id = $1 AND id = ANY ($2)',
    lower(regexp_replace(kind, '[A-Z]', '_\&', 'g'))
  ) INTO ids, records USING athlete, wanted;
END $$;
