-- Up Migration
CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL,
  free_ai_used boolean NOT NULL DEFAULT false,
  free_estimate_used boolean NOT NULL DEFAULT false
);

CREATE TABLE device_tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON device_tokens (account_id);
