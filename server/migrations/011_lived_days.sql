-- The days that an athlete has lived, one record for each date. They take the place of release 1.0's
-- sessions, phases and adaptations, which stay until one of the athlete's phones has upgraded them:
-- only a phone knows the athlete's date, and what that release showed.
CREATE TABLE records.day (
  LIKE record_template INCLUDING ALL,
  date date GENERATED ALWAYS AS (iso_date(data ->> 'id')) STORED NOT NULL,
  CHECK (jsonb_typeof(data -> 'sessions') = 'array')
);

CALL sync_table('records.day', 'day');
