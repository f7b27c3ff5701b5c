DROP TABLE import_status;
DROP INDEX offers_store_id;
ALTER TABLE offers DROP COLUMN row_hash, RESET (fillfactor);
