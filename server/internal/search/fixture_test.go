package search_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"pricehop/internal/database/databasetest"
	"pricehop/internal/search"
)

type offer struct {
	productID int64
	storeID   string
	title     string
	brand     string
}

// createCatalog returns a database with the stores de, gb and pl, and with offers indexed.
func createCatalog(t *testing.T, offers ...offer) *pgxpool.Pool {
	t.Helper()
	pool := databasetest.NewPool(t)
	execute(t, pool, `
		INSERT INTO stores (
			id, country_code, currency, language, affiliate_tag, affiliate_parameter,
			active, offer_max_age, has_price_history, adjusts_vat, destinations
		)
		SELECT id, upper(id), 'EUR', id, '', 'tag', true, '72 hours', true, false, '{}'
		FROM unnest('{de,gb,pl}'::text[]) AS id`)
	saveOffers(t, pool, offers...)
	updateIndex(t, pool)
	return pool
}

// createTitles returns an indexed catalogue in which the products have the ids 1, 2, 3 and so on.
func createTitles(t *testing.T, titles ...string) *pgxpool.Pool {
	t.Helper()
	var offers []offer
	for index, title := range titles {
		offers = append(offers, offer{productID: int64(index + 1), storeID: "gb", title: title})
	}
	return createCatalog(t, offers...)
}

// saveOffers writes offers and queues their products, as the importer does.
func saveOffers(t *testing.T, pool *pgxpool.Pool, offers ...offer) {
	t.Helper()
	for _, offer := range offers {
		execute(t, pool, `
			WITH queued AS (INSERT INTO search_index_queue VALUES ($1) ON CONFLICT DO NOTHING)
			INSERT INTO offers (
				product_id, store_id, title, brand, image_url, category_id,
				url, link_key, currency, regular_price, in_stock, listed
			)
			VALUES ($1, $2, $3, $4, '', 'other', '', 0, 'EUR', 100, true, true)
			ON CONFLICT (product_id, store_id) DO UPDATE
			SET title = excluded.title, brand = excluded.brand, listed = true`,
			offer.productID, offer.storeID, offer.title, offer.brand)
	}
}

func execute(t *testing.T, pool *pgxpool.Pool, statement string, arguments ...any) {
	t.Helper()
	_, err := pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

func updateIndex(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	require.NoError(t, search.UpdateIndex(t.Context(), pool))
}

func findProducts(t *testing.T, pool *pgxpool.Pool, query string) []int64 {
	t.Helper()
	productIDs, err := search.FindProducts(t.Context(), pool, query, 0, 20)
	require.NoError(t, err)
	return productIDs
}

func suggestQueries(t *testing.T, pool *pgxpool.Pool, query string) []string {
	t.Helper()
	suggestions, err := search.Suggest(t.Context(), pool, query)
	require.NoError(t, err)
	return suggestions
}
