CREATE TABLE records.race_result (
  LIKE record_template INCLUDING ALL,
  CHECK ((data ->> 'finishS')::bigint >= 0)
);

CREATE TABLE records.calendar_export (LIKE record_template INCLUDING ALL);

CALL sync_table('records.race_result', 'raceResult');
CALL sync_table('records.calendar_export', 'calendarExport');
