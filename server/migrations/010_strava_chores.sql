-- Renewed at each consent, so that a phone's late "switch off" can't end a newer connection.
ALTER TABLE strava_grants ADD COLUMN connection_id uuid NOT NULL DEFAULT gen_random_uuid();
-- An unsigned event says that access was revoked, and no refresh has confirmed or refuted it yet.
ALTER TABLE strava_grants ADD COLUMN doubted boolean NOT NULL DEFAULT false;
CREATE INDEX ON strava_grants (athlete_id);
CREATE INDEX ON strava_grants (user_id) WHERE doubted;

-- Tokens that were given up while Strava was down. They outlive their account.
CREATE TABLE strava_revocations (
  athlete_id text PRIMARY KEY,
  encrypted_refresh_token bytea NOT NULL,
  queued_at timestamptz NOT NULL
);
