-- The value that each field had before its last edit, and the version at which that was still so.
-- Release 1.0 sends records whole, and this tells what it edited from what it hadn't heard of.
ALTER TABLE record_versions ADD replaced jsonb;
