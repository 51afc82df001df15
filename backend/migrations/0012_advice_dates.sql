-- Up Migration
-- Booking id to date. It is outside `content` so that a reader of that cannot expose paid advice.
ALTER TABLE trips ADD COLUMN advice_dates json NOT NULL DEFAULT '{}';
