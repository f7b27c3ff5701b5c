// Package history reads and expires the price changes that imports record.
package history

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/api"
)

// seriesQuery evaluates each offer at every instant at which its price can
// change: a recorded change, the edge of an outage, and the window's start.
const seriesQuery = `
	WITH product_offers AS (
		SELECT o.store_id, o.currency, s.confirmed_at + s.offer_max_age AS expires_at
		FROM offers o
		JOIN stores s ON s.id = o.store_id
		WHERE o.product_id = $1 AND s.active
	), outages AS (
		SELECT store_id, starts_at, ends_at FROM store_outages
		UNION ALL
		SELECT store_id, expires_at, 'infinity' FROM product_offers
	), instants AS (
		SELECT store_id, changed_at AS at FROM price_changes WHERE product_id = $1
		UNION SELECT store_id, starts_at FROM outages
		UNION SELECT store_id, ends_at FROM outages
		UNION SELECT store_id, now() - interval '365 days' FROM product_offers
	)
	SELECT o.store_id, o.currency, i.at,
		CASE WHEN NOT EXISTS (
			SELECT FROM outages
			WHERE store_id = o.store_id AND starts_at <= i.at AND i.at < ends_at
		) THEN latest.price END
	FROM product_offers o
	JOIN instants i USING (store_id)
	JOIN LATERAL (
		SELECT price, currency FROM price_changes
		WHERE product_id = $1 AND store_id = o.store_id AND changed_at <= i.at
		ORDER BY changed_at DESC
		LIMIT 1
	) latest ON latest.currency = o.currency
	WHERE i.at BETWEEN now() - interval '365 days' AND now()
	ORDER BY o.store_id, i.at`

// GetSeries returns up to a year of prices for each active store, ordered by
// store id. Prices in a currency that the offer no longer has are left out.
func GetSeries(ctx context.Context, pool *pgxpool.Pool, productID int64) ([]api.PriceSeries, error) {
	rows, err := pool.Query(ctx, seriesQuery, productID)
	if err != nil {
		return nil, fmt.Errorf("query price history: %w", err)
	}
	series := []api.PriceSeries{}
	var storeID, currency string
	var at time.Time
	var price *int64
	_, err = pgx.ForEachRow(rows, []any{&storeID, &currency, &at, &price}, func() error {
		if len(series) == 0 || series[len(series)-1].StoreID != storeID {
			series = append(series, api.PriceSeries{StoreID: storeID, Currency: currency})
		}
		current := &series[len(series)-1]
		current.Points = appendChange(current.Points, api.PricePoint{At: at.UTC(), Price: price})
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read price history: %w", err)
	}
	return series, nil
}

// appendChange drops a point that repeats the previous price.
func appendChange(points []api.PricePoint, point api.PricePoint) []api.PricePoint {
	if len(points) > 0 && isSamePrice(points[len(points)-1].Price, point.Price) {
		return points
	}
	return append(points, point)
}

func isSamePrice(first, second *int64) bool {
	if first == nil || second == nil {
		return first == second
	}
	return *first == *second
}
