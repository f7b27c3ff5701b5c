-- Hash of the columns that an import writes. An import skips the offers whose hash is unchanged.
ALTER TABLE offers ADD COLUMN row_hash bigint NOT NULL DEFAULT 0;

-- Free space in each page lets a price change skip the indexes (a heap-only update).
ALTER TABLE offers SET (fillfactor = 85);

CREATE INDEX offers_store_id ON offers (store_id);

CREATE TABLE import_status (
    store_id      text PRIMARY KEY REFERENCES stores,
    attempted_at  timestamptz NOT NULL,
    -- Empty when the last attempt succeeded.
    error         text        NOT NULL DEFAULT '',
    -- The counts of the last successful import.
    offer_count   bigint      NOT NULL DEFAULT 0,
    skipped_count bigint      NOT NULL DEFAULT 0
);
