-- Up Migration
ALTER TABLE accounts ADD COLUMN email text UNIQUE;

-- One row for each address that asked for a code. An unverified address is stored only as a hash.
CREATE TABLE recovery_codes (
  email_hash bytea PRIMARY KEY,
  -- Null once the code has been used.
  code_hash bytea,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  send_count integer NOT NULL DEFAULT 1,
  last_sent_at timestamptz NOT NULL
);
CREATE INDEX ON recovery_codes (last_sent_at);
