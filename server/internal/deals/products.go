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
// price after that moment counts too, since the current price is then a rise.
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

// catalogState holds the facts about the whole catalogue that the rules depend on.
type catalogState struct {
	// storeCount counts the stores that have an available offer.
	storeCount int
	// hasPriceHistory is false until some offer has had two prices.
	hasPriceHistory bool
	euroRates       exchangeRates
}

func loadCatalogState(ctx context.Context, pool *pgxpool.Pool) (catalogState, error) {
	var state catalogState
	err := pool.QueryRow(ctx, `
		SELECT
		    (SELECT count(*) FROM stores s WHERE EXISTS (SELECT FROM current_offers WHERE store_id = s.id AND available)),
		    EXISTS (
		        SELECT FROM price_changes
		        WHERE changed_at <= now()
		        GROUP BY product_id, store_id
		        HAVING min(price) < max(price)
		    )`).Scan(&state.storeCount, &state.hasPriceHistory)
	if err != nil {
		return catalogState{}, fmt.Errorf("read the catalogue state: %w", err)
	}
	state.euroRates, err = loadUsableRates(ctx, pool)
	return state, err
}
