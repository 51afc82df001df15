-- Up Migration
-- A trip's content is its `snapshot` with its patches applied. Version 1.0.0 ignores patches, so a
-- trip's first one moves `content` to `snapshot`: such a server then fails instead of losing edits.
ALTER TABLE trips ADD COLUMN snapshot json, ALTER content DROP NOT NULL;

CREATE TABLE trip_patches (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  -- The trip version that this patch produced.
  version integer NOT NULL,
  patch json NOT NULL,
  PRIMARY KEY (trip_id, version)
);

DO $$ BEGIN
  ALTER TABLE trips ALTER snapshot SET COMPRESSION lz4;
  ALTER TABLE trip_patches ALTER patch SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  RAISE NOTICE 'This PostgreSQL was built without lz4, so trips keep the default compression';
END $$;
