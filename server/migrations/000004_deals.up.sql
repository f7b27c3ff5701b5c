-- A curated day has a row here even when all of its groups are empty.
CREATE TABLE deal_days (
    date       date PRIMARY KEY,
    curated_at timestamptz NOT NULL
);

CREATE TABLE deals (
    date           date    NOT NULL REFERENCES deal_days ON DELETE CASCADE,
    deal_group     text    NOT NULL,
    rank           integer NOT NULL,
    product_id     bigint  NOT NULL,
    -- Both are set on a Hot Deal that rests on price history, and NULL otherwise.
    drop_store_id  text,
    previous_price bigint,
    PRIMARY KEY (date, deal_group, rank)
);
