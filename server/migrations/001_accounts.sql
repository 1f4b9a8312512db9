CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  subject text NOT NULL CHECK (subject <> ''),
  -- As given at sign-in. The athlete's own choice is in their profile record.
  display_name text,
  premium_until timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (provider, subject)
);

-- A row outlives its deleted account, so that the account's other phones can be told to wipe it.
CREATE TABLE auth_sessions (
  token_hash bytea PRIMARY KEY CHECK (length(token_hash) = 32),
  user_id uuid REFERENCES users ON DELETE SET NULL,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX ON auth_sessions (user_id);

-- Kept only to be revoked when the account is deleted. iOS and Android are two clients to Apple.
CREATE TABLE apple_grants (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  client_id text NOT NULL,
  encrypted_refresh_token bytea NOT NULL,
  PRIMARY KEY (user_id, client_id)
);
