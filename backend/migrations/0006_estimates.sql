-- Up Migration
CREATE TABLE estimates (
  id uuid PRIMARY KEY,
  -- Orders estimates whose created_at is equal.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  -- The whole estimate, as the API returns it.
  content json NOT NULL
);
CREATE INDEX ON estimates (trip_id, sequence_number);
CREATE INDEX ON estimates (account_id);
