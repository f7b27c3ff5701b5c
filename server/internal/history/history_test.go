package history_test

import (
	"fmt"
	"math"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/database/databasetest"
	"pricehop/internal/history"
)

// newCatalog creates product 1 in the store "de", with a price for each day
// relative to today. Zero stands for an offer that is not available.
func newCatalog(t *testing.T, pricesByDay map[int]int64) *pgxpool.Pool {
	t.Helper()
	pool := databasetest.NewPool(t)
	execute(t, pool, `
		INSERT INTO stores (id, country_code, currency, language, affiliate_tag, affiliate_parameter,
			active, offer_max_age, has_price_history, adjusts_vat, destinations, confirmed_at)
		VALUES ('de', 'DE', 'EUR', 'de', 'test', 'tag', true, '3 days', true, false, '[]', now());
		INSERT INTO offers (product_id, store_id, title, brand, image_url, category_id, url, link_key,
			currency, regular_price, in_stock, listed)
		VALUES (1, 'de', 'Kettle', '', '', 'other', '', 0, 'EUR', 1000, true, true)`)
	for day, price := range pricesByDay {
		execute(t, pool, `INSERT INTO price_changes VALUES (1, 'de', now() + make_interval(days => $1), 'EUR', nullif($2, 0))`,
			day, price)
	}
	return pool
}

func execute(t *testing.T, pool *pgxpool.Pool, statement string, arguments ...any) {
	t.Helper()
	_, err := pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// listPoints formats each point as "day: price".
func listPoints(t *testing.T, pool *pgxpool.Pool) []string {
	t.Helper()
	series, err := history.GetSeries(t.Context(), pool, 1)
	require.NoError(t, err)
	var points []string
	for _, storeSeries := range series {
		for _, point := range storeSeries.Points {
			price := "null"
			if point.Price != nil {
				price = fmt.Sprint(*point.Price)
			}
			points = append(points, fmt.Sprintf("%d: %s", int(math.Round(time.Until(point.At).Hours()/24)), price))
		}
	}
	return points
}

func TestGetSeriesReturnsChangesOldestFirst(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-30: 1200, -20: 0, -10: 1000})

	assert.Equal(t, []string{"-30: 1200", "-20: null", "-10: 1000"}, listPoints(t, pool))
}

func TestGetSeriesStartsWithThePriceThatHeldAYearAgo(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-500: 1500, -400: 1200, -10: 1000})

	assert.Equal(t, []string{"-365: 1200", "-10: 1000"}, listPoints(t, pool))
}

func TestGetSeriesIgnoresFutureChanges(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-10: 1000, 1: 800})

	assert.Equal(t, []string{"-10: 1000"}, listPoints(t, pool))
}

func TestGetSeriesShowsAnOutageAsAGap(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-30: 1200, -15: 1000})
	execute(t, pool, `INSERT INTO store_outages VALUES ('de', now() - interval '20 days', now() - interval '10 days')`)

	assert.Equal(t, []string{"-30: 1200", "-20: null", "-10: 1000"}, listPoints(t, pool))
}

func TestGetSeriesEndsWithAGapWhileTheStoreIsExpired(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-30: 1200})
	execute(t, pool, `UPDATE stores SET confirmed_at = now() - interval '5 days'`)

	assert.Equal(t, []string{"-30: 1200", "-2: null"}, listPoints(t, pool))
}

func TestGetSeriesOmitsPricesInAPreviousCurrency(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-30: 1956, -10: 1000})
	execute(t, pool, `UPDATE price_changes SET currency = 'BGN' WHERE price = 1956`)

	assert.Equal(t, []string{"-10: 1000"}, listPoints(t, pool))
}

func TestGetSeriesOmitsAnInactiveStore(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-10: 1000})
	execute(t, pool, `UPDATE stores SET active = false`)

	assert.Empty(t, listPoints(t, pool))
}

func TestDeleteExpiredKeepsTheChangeThatHeldAtTheCutoff(t *testing.T) {
	pool := newCatalog(t, map[int]int64{-200: 1500, -100: 1200, -10: 1000})

	require.NoError(t, history.DeleteExpired(t.Context(), pool, 90))

	assert.Equal(t, []string{"-100: 1200", "-10: 1000"}, listPoints(t, pool))
}

func TestDeleteExpiredDeletesOutagesThatEndedBeforeTheCutoff(t *testing.T) {
	pool := newCatalog(t, nil)
	execute(t, pool, `INSERT INTO store_outages VALUES ('de', '2020-01-01', '2020-02-01'), ('de', '2021-01-01', now())`)

	require.NoError(t, history.DeleteExpired(t.Context(), pool, 90))

	rows, _ := pool.Query(t.Context(), `SELECT starts_at::date::text FROM store_outages`)
	remaining, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	assert.Equal(t, []string{"2021-01-01"}, remaining)
}
