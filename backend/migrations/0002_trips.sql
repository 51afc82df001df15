-- Up Migration
CREATE TABLE trips (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  version integer NOT NULL,
  -- json rather than jsonb: the documents are only ever read and written whole.
  content json NOT NULL,
  summary json NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON trips (owner_id);
CREATE INDEX ON trips (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE trip_members (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  nickname text,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (trip_id, account_id)
);
CREATE INDEX ON trip_members (account_id);

-- Outlives the trip, so that a phone that was offline for months still learns why the trip is gone.
CREATE TABLE trip_revocations (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  trip_id uuid NOT NULL,
  reason text NOT NULL CHECK (reason IN ('removed', 'deleted')),
  PRIMARY KEY (account_id, trip_id)
);
CREATE INDEX ON trip_revocations (trip_id);

CREATE TABLE processed_edits (
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  edit_id uuid NOT NULL,
  -- The trip version that this edit's batch produced.
  version integer NOT NULL,
  rejection json,
  PRIMARY KEY (trip_id, edit_id)
);
