-- Up Migration
CREATE TABLE packs (
  id uuid PRIMARY KEY,
  -- A pack outlives its account, so that restoring the receipt does not refill the quota.
  account_id uuid REFERENCES accounts ON DELETE SET NULL,
  kind text NOT NULL CHECK (kind IN ('self', 'ai')),
  payment_ref text NOT NULL UNIQUE,
  purchased_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  estimates_left integer CHECK (estimates_left >= 0)
);
CREATE INDEX ON packs (account_id);

CREATE TABLE free_slot_counters (
  kst_date date NOT NULL,
  -- A client address, or 'all' for the day's total.
  scope text NOT NULL,
  account_count integer NOT NULL,
  PRIMARY KEY (kst_date, scope)
);

ALTER TABLE accounts ADD COLUMN free_slot_date date;
