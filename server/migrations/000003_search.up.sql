-- The indexed text of a product. A product without a listed offer keeps its
-- number and has no titles.
CREATE TABLE search_documents (
    -- Dense numbers keep the bitmaps in search_postings small.
    number      integer  PRIMARY KEY,
    product_id  bigint   NOT NULL UNIQUE,
    store_count smallint NOT NULL,
    titles      text[]   NOT NULL,
    -- The language of each title.
    languages   text[]   NOT NULL,
    brands      text[]   NOT NULL
) WITH (fillfactor = 80);

-- The documents that contain a term, as one Roaring bitmap per block of
-- document numbers, so that an update rewrites a bounded amount of data.
CREATE TABLE search_postings (
    term           text COLLATE "C" NOT NULL,
    block          integer          NOT NULL,
    document_count integer          NOT NULL,
    bitmap         bytea            NOT NULL,
    PRIMARY KEY (term, block)
) WITH (fillfactor = 80);

-- Roaring bitmaps are already compressed.
ALTER TABLE search_postings ALTER bitmap SET STORAGE EXTERNAL;

-- The terms without a digit. Two words that are one edit apart have a common
-- element in deletions: the word itself, and the word without each of its letters.
CREATE TABLE search_words (
    word      text   COLLATE "C" PRIMARY KEY,
    deletions text[] COLLATE "C" NOT NULL
);

-- Without a pending list, which every lookup would scan.
CREATE INDEX search_words_deletions ON search_words USING gin (deletions) WITH (fastupdate = off);

-- Short runs of title words, offered as completions.
CREATE TABLE search_phrases (
    phrase text COLLATE "C" PRIMARY KEY,
    -- The phrase without accents and punctuation.
    key    text COLLATE "C" NOT NULL,
    -- The sum over the documents that have the phrase.
    weight integer          NOT NULL,
    -- Lets an index scan return a prefix's heaviest phrases first. 0 means unused.
    tier   integer          NOT NULL GENERATED ALWAYS AS (
        width_bucket(weight, '{1,2,4,16,64,256,1024,4096,16384}'::integer[])
    ) STORED
) WITH (fillfactor = 80);

CREATE INDEX search_phrases_tier_key ON search_phrases (tier DESC, key);

CREATE FUNCTION queue_store_products() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO search_index_queue (product_id)
    SELECT product_id FROM offers WHERE store_id = NEW.id AND listed
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;

-- Only active stores are indexed, each in its language.
CREATE TRIGGER stores_search_changed
AFTER UPDATE OF active, language ON stores
FOR EACH ROW WHEN (OLD.active <> NEW.active OR OLD.language <> NEW.language)
EXECUTE FUNCTION queue_store_products();
