-- Up Migration
-- Generated columns stay right when an estimate is repriced, and need no code in its writers.
ALTER TABLE estimates
  ADD COLUMN is_partial boolean GENERATED ALWAYS AS ((content ->> 'partial')::boolean) STORED,
  ADD COLUMN trip_type text GENERATED ALWAYS AS (content ->> 'tripType') STORED,
  ADD COLUMN season text GENERATED ALWAYS AS (
    (ARRAY['winter', 'spring', 'summer', 'autumn'])
      [substr(content ->> 'startDate', 6, 2)::integer % 12 / 3 + 1]
  ) STORED;
CREATE INDEX ON estimates (season, trip_type, sequence_number) WHERE NOT is_partial;
