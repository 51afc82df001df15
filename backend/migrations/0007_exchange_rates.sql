-- Up Migration
CREATE TABLE exchange_rates (
  kst_date date PRIMARY KEY,
  -- The date on which the rates were published.
  rates_date date NOT NULL,
  -- Won for one unit, by currency.
  rates json NOT NULL
);
