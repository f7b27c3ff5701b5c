package search_test

import (
	"context"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pricehop/internal/search"
)

func TestUpdateIndexReplacesChangedTitle(t *testing.T) {
	pool := createTitles(t, "Steel Kettle")

	saveOffers(t, pool, offer{1, "gb", "Steel Toaster with Four Slots", ""})
	updateIndex(t, pool)

	assert.Equal(t, []int64{}, findProducts(t, pool, "kettle"))
	assert.Equal(t, []int64{1}, findProducts(t, pool, "steel"))
	assert.Equal(t, []string{"steel toaster", "steel"}, suggestQueries(t, pool, "st"))
}

func TestUpdateIndexRemovesProductWithoutListedOffer(t *testing.T) {
	pool := createTitles(t, "Kettle")

	execute(t, pool, `UPDATE offers SET listed = false; INSERT INTO search_index_queue VALUES (1)`)
	updateIndex(t, pool)

	assert.Equal(t, 0, countRows(t, pool, "search_postings"))
	assert.Equal(t, 0, countRows(t, pool, "search_words"))
	assert.Equal(t, 0, countRows(t, pool, "search_phrases"))
}

func TestUpdateIndexRemovesTitlesOfInactiveStore(t *testing.T) {
	pool := createCatalog(t, offer{1, "gb", "Kettle", ""}, offer{1, "pl", "Czajnik", ""})

	execute(t, pool, `UPDATE stores SET active = false WHERE id = 'pl'`)
	updateIndex(t, pool)

	assert.Equal(t, []int64{}, findProducts(t, pool, "czajnik"))
	assert.Equal(t, []int64{1}, findProducts(t, pool, "kettle"))
}

func TestUpdateIndexRestoresTitlesOfReactivatedStore(t *testing.T) {
	pool := createTitles(t, "Kettle")
	execute(t, pool, `UPDATE stores SET active = false`)
	updateIndex(t, pool)

	execute(t, pool, `UPDATE stores SET active = true`)
	updateIndex(t, pool)

	assert.Equal(t, []int64{1}, findProducts(t, pool, "kettle"))
}

func TestUpdateIndexKeepsQueueAfterFailure(t *testing.T) {
	pool := createCatalog(t)
	saveOffers(t, pool, offer{1, "gb", "Kettle", ""})
	execute(t, pool, `ALTER TABLE search_phrases ADD CHECK (false)`)

	require.ErrorContains(t, search.UpdateIndex(t.Context(), pool), "save phrases")

	assert.Equal(t, 1, countRows(t, pool, "search_index_queue"))
	assert.Equal(t, 0, countRows(t, pool, "search_postings"))
}

func TestConcurrentUpdatesIndexEachProductOnce(t *testing.T) {
	pool := createCatalog(t)
	execute(t, pool, `
		INSERT INTO offers (
			product_id, store_id, title, brand, image_url, category_id,
			url, link_key, currency, regular_price, in_stock, listed
		)
		SELECT id, 'gb', 'Kettle', '', '', 'other', '', 0, 'EUR', 100, true, true FROM generate_series(1, 21000) AS id;
		INSERT INTO search_index_queue SELECT product_id FROM offers`)

	var updates errgroup.Group
	for range 2 {
		updates.Go(func() error { return search.UpdateIndex(t.Context(), pool) })
	}
	require.NoError(t, updates.Wait())

	assert.Equal(t, 1, countRows(t, pool, "search_postings WHERE term = 'kettle' AND document_count = 21000"))
	assert.Equal(t, 1, countRows(t, pool, "search_phrases WHERE weight = 63000"))
}

func TestUpdateIndexIncludesImportThatFoundProductAlreadyQueued(t *testing.T) {
	pool := createCatalog(t)
	saveOffers(t, pool, offer{1, "gb", "Kettle", ""})
	importTx, err := pool.Begin(t.Context())
	require.NoError(t, err)
	defer importTx.Rollback(context.Background())
	_, err = importTx.Exec(t.Context(), `
		UPDATE offers SET title = 'Toaster';
		INSERT INTO search_index_queue VALUES (1) ON CONFLICT DO NOTHING`)
	require.NoError(t, err)

	var update errgroup.Group
	update.Go(func() error { return search.UpdateIndex(t.Context(), pool) })
	waitUntilBlocked(t, pool)
	require.NoError(t, importTx.Commit(t.Context()))
	require.NoError(t, update.Wait())

	assert.Equal(t, []int64{1}, findProducts(t, pool, "toaster"))
}

func waitUntilBlocked(t *testing.T, pool *pgxpool.Pool) {
	t.Helper()
	require.Eventually(t, func() bool {
		return countRows(t, pool, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, time.Minute, 10*time.Millisecond)
}

func countRows(t *testing.T, pool *pgxpool.Pool, source string) int {
	t.Helper()
	var rowCount int
	require.NoError(t, pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source).Scan(&rowCount))
	return rowCount
}
