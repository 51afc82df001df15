-- Up Migration

CREATE TABLE assistant_exchanges (
  id uuid PRIMARY KEY,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  text text NOT NULL,
  reply text NOT NULL,
  choices text[] NOT NULL,
  proposal json,
  decision json,
  -- What the next message may refer to.
  memory json NOT NULL
);

CREATE INDEX ON assistant_exchanges (trip_id, account_id, sequence_number);
CREATE INDEX ON assistant_exchanges (account_id);
