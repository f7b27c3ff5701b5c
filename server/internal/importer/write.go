package importer

import (
	"context"
	"errors"
)

// minAddedToAnalyze is the number of added offers above which the planner's
// statistics are refreshed at once, not when autovacuum next runs.
const minAddedToAnalyze = 10_000

// findSearchChanges runs before the offers are written, while their previous text exists.
const findSearchChanges = `
	CREATE TEMPORARY TABLE search_changes ON COMMIT DROP AS
	SELECT product_id
	FROM offer_changes c
	WHERE c.listed <> c.was_listed OR (c.title, c.brand) <> (
		SELECT title, brand FROM offers WHERE product_id = c.product_id AND store_id = c.store_id
	)`

const upsertOffers = `
	INSERT INTO offers (
		product_id, store_id, title, brand, image_url, category_id, url, link_key, currency,
		regular_price, sale_price, sale_starts_at, sale_ends_at, in_stock, listed, shipping, row_hash
	)
	SELECT product_id, store_id, title, brand, image_url, category_id, url, link_key, @currency::text,
		regular_price, sale_price, sale_starts_at, sale_ends_at, in_stock, true, shipping::jsonb, row_hash
	FROM offer_changes
	WHERE listed
	ON CONFLICT (product_id, store_id) DO UPDATE SET
		title = excluded.title, brand = excluded.brand, image_url = excluded.image_url,
		category_id = excluded.category_id, url = excluded.url, link_key = excluded.link_key,
		currency = excluded.currency, regular_price = excluded.regular_price, sale_price = excluded.sale_price,
		sale_starts_at = excluded.sale_starts_at, sale_ends_at = excluded.sale_ends_at,
		in_stock = excluded.in_stock, listed = true, shipping = excluded.shipping, row_hash = excluded.row_hash`

const unlistOffers = `
	UPDATE offers o SET listed = false
	FROM offer_changes c
	WHERE o.product_id = c.product_id AND o.store_id = c.store_id AND NOT c.listed`

func (t *transaction) writeOffers(ctx context.Context) error {
	return t.execute(ctx, findSearchChanges, upsertOffers, unlistOffers)
}

func (t *transaction) updateStatistics(ctx context.Context) error {
	if t.report.AddedCount < minAddedToAnalyze {
		return nil
	}
	return t.execute(ctx, `ANALYZE (SKIP_LOCKED) offers, price_changes, product_aliases`)
}

// queueSearchUpdates runs late, because the indexer waits from here until the commit.
func (t *transaction) queueSearchUpdates(ctx context.Context) error {
	return t.execute(ctx, `
		INSERT INTO search_index_queue (product_id)
		SELECT product_id FROM search_changes
		UNION SELECT product_id FROM moved_offers
		UNION SELECT alias_id FROM moved_offers
		ORDER BY product_id
		ON CONFLICT (product_id) DO NOTHING`)
}

// confirmStore renews all of the store's offers, and records an expiry since the last import.
func (t *transaction) confirmStore(ctx context.Context) error {
	const statement = `
		WITH outage AS (
			INSERT INTO store_outages (store_id, starts_at, ends_at)
			SELECT id, confirmed_at + offer_max_age, @applied_at
			FROM stores
			WHERE id = @store_id AND confirmed_at + offer_max_age < @applied_at
		)
		UPDATE stores SET confirmed_at = @applied_at WHERE id = @store_id`
	result, err := t.tx.Exec(ctx, statement, t.getArguments())
	if err != nil {
		return err
	}
	if result.RowsAffected() == 0 {
		return errors.New("the store is not in the database: run pricehop migrate")
	}
	return nil
}
