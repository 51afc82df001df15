-- Up Migration
CREATE TABLE route_requests (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  text text NOT NULL,
  -- The latest refinement that found routes.
  conditions json NOT NULL,
  routes json NOT NULL,
  refinement_count integer NOT NULL DEFAULT 0,
  is_picked boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (account_id, text)
);
