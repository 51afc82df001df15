-- Up Migration
-- Ids moved here from `processed_edits` take 16 bytes each, with no row header or index entry.
ALTER TABLE trips ADD COLUMN archived_edit_ids uuid[];
