CREATE TABLE stores (
    id                  text PRIMARY KEY,
    country_code        text        NOT NULL,
    currency            text        NOT NULL,
    language            text        NOT NULL,
    affiliate_tag       text        NOT NULL,
    affiliate_parameter text        NOT NULL,
    active              boolean     NOT NULL,
    -- How long a confirmation keeps the store's offers available.
    offer_max_age       interval    NOT NULL,
    has_price_history   boolean     NOT NULL,
    vat_percent         double precision,
    adjusts_vat         boolean     NOT NULL,
    destinations        jsonb       NOT NULL,
    -- Time of the last successful import; NULL before the first.
    confirmed_at        timestamptz
);

-- A product is the set of offers that share a product_id, so its title, image
-- and category do not depend on import order. Offers are never deleted.
CREATE TABLE offers (
    -- A GTIN as a number (below 10^14), or a hash of id namespace and feed id.
    product_id     bigint  NOT NULL,
    store_id       text    NOT NULL,
    title          text    NOT NULL,
    brand          text    NOT NULL,
    image_url      text    NOT NULL,
    category_id    text    NOT NULL,
    url            text    NOT NULL,
    -- Hash of the normalised url, for matching pasted links.
    link_key       bigint  NOT NULL,
    currency       text    NOT NULL,
    regular_price  bigint  NOT NULL,
    sale_price     bigint,
    -- The sale applies in [sale_starts_at, sale_ends_at); NULL is unbounded.
    sale_starts_at timestamptz,
    sale_ends_at   timestamptz,
    in_stock       boolean NOT NULL,
    -- False when the store's newest feed lacks the product.
    listed         boolean NOT NULL,
    -- Country code to delivery cost in minor units; NULL when the feed has none.
    shipping       jsonb,
    PRIMARY KEY (product_id, store_id)
);

CREATE INDEX offers_link_key ON offers (link_key);

-- Keeps a published id resolving after its feed row gained a GTIN.
CREATE TABLE product_aliases (
    alias_id   bigint PRIMARY KEY,
    product_id bigint NOT NULL
);

-- The only definition of the sale rule.
CREATE FUNCTION get_effective_price(
    regular_price bigint, sale_price bigint, sale_starts_at timestamptz, sale_ends_at timestamptz, at_time timestamptz
) RETURNS bigint LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT CASE
        WHEN sale_price IS NOT NULL
            AND (sale_starts_at IS NULL OR sale_starts_at <= at_time)
            AND (sale_ends_at IS NULL OR at_time < sale_ends_at)
        THEN sale_price
        ELSE regular_price
    END
$$;

-- Offers of active stores, with the price and availability that hold now.
CREATE VIEW current_offers AS
SELECT
    o.product_id, o.store_id, o.title, o.brand, o.image_url, o.category_id,
    o.url, o.link_key, o.currency, o.shipping, o.listed,
    s.language, s.affiliate_tag, s.affiliate_parameter,
    get_effective_price(o.regular_price, o.sale_price, o.sale_starts_at, o.sale_ends_at, now()) AS price,
    o.listed AND o.in_stock AND now() < s.confirmed_at + s.offer_max_age AS available,
    s.confirmed_at AS fetched_at,
    least(
        s.confirmed_at + s.offer_max_age,
        CASE WHEN o.sale_starts_at > now() THEN o.sale_starts_at END,
        CASE WHEN o.sale_ends_at > now() THEN o.sale_ends_at END
    ) AS valid_until
FROM offers o
JOIN stores s ON s.id = o.store_id
WHERE s.active;

-- One row for each change of effective price or availability. An import also
-- writes the sale boundaries that lie ahead, so readers ignore future rows.
CREATE TABLE price_changes (
    product_id bigint      NOT NULL,
    store_id   text        NOT NULL,
    changed_at timestamptz NOT NULL,
    currency   text        NOT NULL,
    -- NULL while the offer is not available.
    price      bigint,
    PRIMARY KEY (product_id, store_id, changed_at)
);

-- Past periods in which a store's confirmation had expired, so none of its offers was available.
CREATE TABLE store_outages (
    store_id  text        NOT NULL REFERENCES stores,
    starts_at timestamptz NOT NULL,
    ends_at   timestamptz NOT NULL,
    PRIMARY KEY (store_id, starts_at)
);

-- Products whose search document is out of date.
CREATE TABLE search_index_queue (
    product_id bigint PRIMARY KEY
);

CREATE TABLE exchange_rates (
    date       date PRIMARY KEY,
    -- Currency code to units per euro, EUR included.
    rates      jsonb       NOT NULL,
    fetched_at timestamptz NOT NULL
);
