-- Up Migration
CREATE TABLE share_links (
  id uuid PRIMARY KEY,
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  -- Not hashed: the owner must be able to send the same link again.
  token text NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('view', 'edit')),
  estimate_id uuid REFERENCES estimates ON DELETE CASCADE,
  revoked boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON share_links (trip_id);
CREATE INDEX ON share_links (estimate_id) WHERE estimate_id IS NOT NULL;

-- Outlives the membership, so that a removal revokes every invite that the account ever accepted.
CREATE TABLE invite_acceptances (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  link_id uuid NOT NULL REFERENCES share_links ON DELETE CASCADE,
  PRIMARY KEY (account_id, link_id)
);
CREATE INDEX ON invite_acceptances (link_id);
