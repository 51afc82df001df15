-- Up Migration
CREATE TABLE plans (
  -- Null for a plan that an operator imported.
  account_id uuid REFERENCES accounts ON DELETE CASCADE,
  -- A hash of account and cities, or the importer's own key. Saving a key twice stores one plan.
  natural_key text PRIMARY KEY,
  city_ids text[] NOT NULL CHECK (cardinality(city_ids) BETWEEN 1 AND 20),
  nights smallint[] NOT NULL CHECK (cardinality(nights) = cardinality(city_ids)),
  season text,
  trip_type text,
  shard smallint GENERATED ALWAYS AS (get_byte(decode(md5(natural_key), 'hex'), 0)) STORED
);
CREATE INDEX ON plans (account_id) WHERE account_id IS NOT NULL;
CREATE INDEX ON plans (shard);

-- Each server holds the plans in memory, and reloads the shards whose version has changed.
CREATE TABLE plan_shards (
  shard smallint PRIMARY KEY,
  version xid8 NOT NULL
);

CREATE FUNCTION update_plan_shard_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO plan_shards VALUES (coalesce(NEW.shard, OLD.shard), pg_current_xact_id())
  ON CONFLICT (shard) DO UPDATE SET version = excluded.version
  WHERE plan_shards.version <> excluded.version;
  RETURN NULL;
END $$;

-- A trigger also sees the rows that an account's deletion cascades to.
CREATE TRIGGER update_shard_version AFTER INSERT OR UPDATE OR DELETE ON plans
FOR EACH ROW EXECUTE FUNCTION update_plan_shard_version();
