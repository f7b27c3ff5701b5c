package deals

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/catalog"
)

// product is a product with its available offers.
type product struct {
	id         int64
	categoryID string
	offers     []offer
}

// productsQuery returns every offer, ordered by product. An offer that fell to its current
// price in the last 7 days has a previous_price: its lowest price in the 30 days before
// that moment, including the price that was in force when those 30 days began. A lower
// price after that moment counts too, since the current price is then a rise. A store
// that was expired for all of those 30 days had no price to drop from.
const productsQuery = `
WITH drops AS (
    SELECT o.product_id, o.store_id, o.currency, o.price, min(c.changed_at) AS dropped_at
    FROM current_offers o
    JOIN price_changes c USING (product_id, store_id, currency, price)
    WHERE o.available
      AND c.changed_at BETWEEN now() - interval '7 days' AND now()
      AND EXISTS (
          SELECT FROM price_changes earlier
          WHERE earlier.product_id = c.product_id AND earlier.store_id = c.store_id
            AND earlier.changed_at < c.changed_at AND earlier.price > c.price
      )
      AND NOT EXISTS (
          SELECT FROM store_outages
          WHERE store_id = c.store_id AND starts_at <= c.changed_at - interval '30 days' AND ends_at >= c.changed_at
      )
    GROUP BY o.product_id, o.store_id, o.currency, o.price
), previous_prices AS MATERIALIZED (
    SELECT d.product_id, d.store_id, (
        SELECT min(c.price)
        FROM price_changes c
        WHERE c.product_id = d.product_id AND c.store_id = d.store_id AND c.currency = d.currency
          AND (c.changed_at < d.dropped_at OR c.price < d.price)
          AND c.changed_at <= now()
          AND c.changed_at >= (
              SELECT coalesce(max(changed_at), '-infinity')
              FROM price_changes
              WHERE product_id = d.product_id AND store_id = d.store_id
                AND changed_at <= d.dropped_at - interval '30 days'
          )
    ) AS previous_price
    FROM drops d
)
SELECT o.product_id, o.category_id, o.available, o.store_id, o.currency, o.price, coalesce(p.previous_price, 0)
FROM current_offers o
LEFT JOIN previous_prices p USING (product_id, store_id)
ORDER BY o.product_id`

// forEachProduct streams the products that have an available offer. The offers passed
// to visit are valid only during that call.
func forEachProduct(ctx context.Context, pool *pgxpool.Pool, visit func(product)) error {
	var current product
	var categoryIDs []string
	finishProduct := func() {
		if len(current.offers) > 0 {
			current.categoryID = catalog.SelectCategory(categoryIDs)
			visit(current)
		}
		current.offers, categoryIDs = current.offers[:0], categoryIDs[:0]
	}

	var productID int64
	var categoryID string
	var isAvailable bool
	var row offer
	targets := []any{&productID, &categoryID, &isAvailable, &row.storeID, &row.currency, &row.price, &row.previousPrice}
	rows, _ := pool.Query(ctx, productsQuery)
	_, err := pgx.ForEachRow(rows, targets, func() error {
		if productID != current.id {
			finishProduct()
			current.id = productID
		}
		categoryIDs = append(categoryIDs, categoryID)
		if isAvailable {
			current.offers = append(current.offers, row)
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("read products for curation: %w", err)
	}
	finishProduct()
	return nil
}
