-- One table for each kind of synced record. `data` is the record as the phone wrote it, so fields
-- from a newer app survive; the columns drawn from it hold the constraints.
CREATE SCHEMA records;

-- A plain cast depends on the session's settings, but not for ISO text.
CREATE FUNCTION iso_date(text) RETURNS date IMMUTABLE LANGUAGE sql RETURN $1::date;
CREATE FUNCTION iso_instant(text) RETURNS timestamptz IMMUTABLE LANGUAGE sql RETURN $1::timestamptz;

CREATE TABLE record_template (
  user_id uuid NOT NULL,
  data jsonb NOT NULL,
  id text GENERATED ALWAYS AS (data ->> 'id') STORED,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE records.profile (LIKE record_template INCLUDING ALL, CHECK (id = 'profile'));

CREATE TABLE records.reminders (LIKE record_template INCLUDING ALL, CHECK (id = 'reminders'));

CREATE TABLE records.avatar (
  LIKE record_template INCLUDING ALL,
  media_id uuid GENERATED ALWAYS AS ((data ->> 'mediaId')::uuid) STORED NOT NULL,
  CHECK (id = 'avatar')
);

CREATE TABLE records.plan (
  LIKE record_template INCLUDING ALL,
  start_date date GENERATED ALWAYS AS (iso_date(data ->> 'startDate')) STORED NOT NULL,
  race_date date GENERATED ALWAYS AS (iso_date(data ->> 'raceDate')) STORED NOT NULL,
  status text GENERATED ALWAYS AS (data ->> 'status') STORED NOT NULL,
  CHECK (status IN ('active', 'archived', 'completed'))
);

CREATE TABLE records.phase (
  LIKE record_template INCLUDING ALL,
  plan_id text GENERATED ALWAYS AS (data ->> 'planId') STORED NOT NULL,
  name text GENERATED ALWAYS AS (data ->> 'name') STORED NOT NULL,
  CHECK (name IN ('base', 'build', 'peak', 'taper')),
  FOREIGN KEY (user_id, plan_id) REFERENCES records.plan ON DELETE CASCADE
);

CREATE TABLE records.session (
  LIKE record_template INCLUDING ALL,
  plan_id text GENERATED ALWAYS AS (data ->> 'planId') STORED NOT NULL,
  date date GENERATED ALWAYS AS (iso_date(data ->> 'date')) STORED NOT NULL,
  duration_s bigint GENERATED ALWAYS AS ((data ->> 'plannedDurationS')::bigint) STORED NOT NULL,
  CHECK (duration_s >= 0),
  FOREIGN KEY (user_id, plan_id) REFERENCES records.plan ON DELETE CASCADE
);

-- From here on, what a record names is no foreign key: finished training outlives its session,
-- and a deletion outlives its source.
CREATE TABLE records.mark (
  LIKE record_template INCLUDING ALL,
  status text GENERATED ALWAYS AS (data ->> 'status') STORED,
  CHECK (status IN ('done', 'skipped')),
  CHECK (data ? 'session')
);

CREATE TABLE records.following (
  LIKE record_template INCLUDING ALL,
  start_date date GENERATED ALWAYS AS (iso_date(data ->> 'startDate')) STORED NOT NULL
);

CREATE TABLE records.adaptation (
  LIKE record_template INCLUDING ALL,
  week_start date GENERATED ALWAYS AS (iso_date(data ->> 'weekStart')) STORED NOT NULL,
  factor numeric GENERATED ALWAYS AS ((data ->> 'factor')::numeric) STORED NOT NULL,
  CHECK (factor > 0)
);

CREATE TABLE records.time_off (
  LIKE record_template INCLUDING ALL,
  start_date date GENERATED ALWAYS AS (iso_date(data ->> 'startDate')) STORED NOT NULL
);

CREATE TABLE records.plan_change (
  LIKE record_template INCLUDING ALL,
  at timestamptz GENERATED ALWAYS AS (iso_instant(data ->> 'at')) STORED NOT NULL
);

CREATE TABLE records.change_reply (LIKE record_template INCLUDING ALL);

CREATE TABLE records.test (
  LIKE record_template INCLUDING ALL,
  type text GENERATED ALWAYS AS (data ->> 'type') STORED NOT NULL,
  date date GENERATED ALWAYS AS (iso_date(data ->> 'date')) STORED NOT NULL,
  CHECK (type IN ('ftp20', 'lthr', 'threshold_pace', 'css'))
);

CREATE TABLE records.declined_offer (LIKE record_template INCLUDING ALL);

CREATE TABLE records.custom_zones (
  LIKE record_template INCLUDING ALL,
  CHECK (id IN ('hr', 'pace', 'power', 'swim')),
  CHECK (jsonb_array_length(data -> 'bounds') = 5)
);

CREATE TABLE records.source (
  LIKE record_template INCLUDING ALL,
  provider text GENERATED ALWAYS AS (data ->> 'provider') STORED NOT NULL,
  start_at timestamptz GENERATED ALWAYS AS (iso_instant(data ->> 'startAt')) STORED NOT NULL,
  duration_s bigint GENERATED ALWAYS AS ((data ->> 'durationS')::bigint) STORED NOT NULL,
  CHECK (provider IN ('strava', 'health', 'file', 'manual')),
  CHECK (duration_s >= 0)
);

CREATE TABLE records.source_detail (LIKE record_template INCLUDING ALL);

CREATE TABLE records.source_curve (LIKE record_template INCLUDING ALL);

CREATE TABLE records.source_decision (LIKE record_template INCLUDING ALL);
