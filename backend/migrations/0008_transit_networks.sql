-- Up Migration
-- Networks imported from GTFS feeds. A row replaces the city's bundled network.
CREATE TABLE transit_networks (
  city_id text PRIMARY KEY,
  -- Changes with every import, which tells each server that its cached copy is stale.
  revision uuid NOT NULL DEFAULT gen_random_uuid(),
  network json NOT NULL
);
