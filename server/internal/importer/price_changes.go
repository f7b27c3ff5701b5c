package importer

import "context"

// deletePlannedChanges removes the sale boundaries that an earlier feed announced.
const deletePlannedChanges = `
	DELETE FROM price_changes p
	USING offer_changes c
	WHERE p.product_id = c.product_id AND p.store_id = c.store_id
		AND p.changed_at >= @applied_at AND c.previous_boundary_at >= @applied_at`

// insertPriceChanges evaluates each changed offer now and at its sale
// boundaries ahead, and keeps the instants at which the price differs from the one before.
const insertPriceChanges = `
	WITH points AS (
		SELECT c.product_id, c.store_id, instant.changed_at,
			latest.price AS latest_price, latest.currency AS latest_currency,
			coalesce(CASE WHEN c.listed THEN @currency END, latest.currency) AS currency,
			CASE WHEN c.in_stock THEN
				get_effective_price(c.regular_price, c.sale_price, c.sale_starts_at, c.sale_ends_at, instant.changed_at)
			END AS price
		FROM offer_changes c
		LEFT JOIN LATERAL (
			SELECT price, currency FROM price_changes
			WHERE product_id = c.product_id AND store_id = c.store_id
			ORDER BY changed_at DESC
			LIMIT 1
		) latest ON true
		JOIN LATERAL (
			SELECT @applied_at::timestamptz AS changed_at
			UNION ALL SELECT c.sale_starts_at WHERE c.sale_starts_at > @applied_at
			UNION ALL SELECT c.sale_ends_at WHERE c.sale_ends_at > @applied_at
		) instant ON true
	), compared AS (
		SELECT *, lag(price, 1, CASE WHEN latest_currency = currency THEN latest_price END)
			OVER (PARTITION BY product_id ORDER BY changed_at) AS previous_price
		FROM points
	)
	INSERT INTO price_changes (product_id, store_id, changed_at, currency, price)
	SELECT product_id, store_id, changed_at, currency, price
	FROM compared
	WHERE price IS DISTINCT FROM previous_price OR (changed_at = @applied_at AND currency <> latest_currency)`

func (t *transaction) recordPriceChanges(ctx context.Context) error {
	return t.execute(ctx, deletePlannedChanges, insertPriceChanges)
}
