-- The one authorisation that each athlete has under way.
CREATE TABLE strava_authorizations (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  state text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE strava_grants (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  athlete_id text NOT NULL,
  athlete_name text NOT NULL,
  reads_private boolean NOT NULL,
  encrypted_refresh_token bytea NOT NULL,
  encrypted_access_token bytea NOT NULL,
  access_expires_at timestamptz NOT NULL,
  -- Strava turned the refresh token down. The row stays so that every phone says "expired".
  refused boolean NOT NULL DEFAULT false
);
