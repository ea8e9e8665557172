-- Ranges are half-open, so a shift may start at the instant when another ends. DEFERRABLE moves the
-- check to the end of the statement, so that one UPDATE can move adjacent shifts together.
ALTER TABLE shifts ADD CONSTRAINT shifts_no_overlap
EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at, '[)') WITH &&) DEFERRABLE;
