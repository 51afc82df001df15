-- Up Migration
-- The layout that rate-limiter-flexible expects. Unlogged: a crash may reset the counts.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Every edit rewrites `content`, and lz4 compresses it several times faster than the default.
DO $$ BEGIN
  ALTER TABLE trips ALTER content SET COMPRESSION lz4, ALTER summary SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  RAISE NOTICE 'This PostgreSQL was built without lz4, so trips keep the default compression';
END $$;
