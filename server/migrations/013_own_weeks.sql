CREATE TABLE records.own_week (
  LIKE record_template INCLUDING ALL,
  date date GENERATED ALWAYS AS (iso_date(data ->> 'id')) STORED NOT NULL
);

CALL sync_table('records.own_week', 'ownWeek');
