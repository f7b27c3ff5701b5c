package history_test

import (
	"fmt"
	"math"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/catalog/catalogtest"
	"pricehop/internal/history"
)

// newCatalog creates product 1 in the store "de". A price of 0 means not available.
func newCatalog(t *testing.T, pricesByAgeInDays map[int]int64) *catalogtest.Catalog {
	t.Helper()
	c := catalogtest.New(t)
	c.AddPrices(1, map[string]int64{"de": 1000})
	c.AddHistory(1, "de", pricesByAgeInDays)
	return c
}

// listPoints formats each point as "age in days: price".
func listPoints(t *testing.T, c *catalogtest.Catalog) []string {
	t.Helper()
	series, err := history.GetSeries(t.Context(), c.Pool, 1)
	require.NoError(t, err)
	var points []string
	for _, storeSeries := range series {
		for _, point := range storeSeries.Points {
			price := "null"
			if point.Price != nil {
				price = fmt.Sprint(*point.Price)
			}
			points = append(points, fmt.Sprintf("%d: %s", int(math.Round(time.Since(point.At).Hours()/24)), price))
		}
	}
	return points
}

func TestGetSeriesReturnsChangesOldestFirst(t *testing.T) {
	c := newCatalog(t, map[int]int64{30: 1200, 20: 0, 10: 1000})

	assert.Equal(t, []string{"30: 1200", "20: null", "10: 1000"}, listPoints(t, c))
}

func TestGetSeriesStartsWithThePriceThatHeldAYearAgo(t *testing.T) {
	c := newCatalog(t, map[int]int64{500: 1500, 400: 1200, 10: 1000})

	assert.Equal(t, []string{"365: 1200", "10: 1000"}, listPoints(t, c))
}

func TestGetSeriesIgnoresFutureChanges(t *testing.T) {
	c := newCatalog(t, map[int]int64{10: 1000, -1: 800})

	assert.Equal(t, []string{"10: 1000"}, listPoints(t, c))
}

func TestGetSeriesShowsAnOutageAsAGap(t *testing.T) {
	c := newCatalog(t, map[int]int64{30: 1200, 15: 1000})
	c.Execute(`INSERT INTO store_outages VALUES ('de', now() - interval '20 days', now() - interval '10 days')`)

	assert.Equal(t, []string{"30: 1200", "20: null", "10: 1000"}, listPoints(t, c))
}

func TestGetSeriesEndsWithAGapWhileTheStoreIsExpired(t *testing.T) {
	c := newCatalog(t, map[int]int64{30: 1200})
	c.Execute(`UPDATE stores SET confirmed_at = now() - interval '5 days'`)

	assert.Equal(t, []string{"30: 1200", "2: null"}, listPoints(t, c))
}

func TestGetSeriesOmitsPricesInAPreviousCurrency(t *testing.T) {
	c := newCatalog(t, map[int]int64{30: 1956, 10: 1000})
	c.Execute(`UPDATE price_changes SET currency = 'BGN' WHERE price = 1956`)

	assert.Equal(t, []string{"10: 1000"}, listPoints(t, c))
}

func TestGetSeriesOmitsAnInactiveStore(t *testing.T) {
	c := newCatalog(t, map[int]int64{10: 1000})
	c.Execute(`UPDATE stores SET active = false`)

	assert.Empty(t, listPoints(t, c))
}

func TestDeleteExpiredKeepsTheChangeThatHeldAtTheCutoff(t *testing.T) {
	c := newCatalog(t, map[int]int64{200: 1500, 100: 1200, 10: 1000})

	require.NoError(t, history.DeleteExpired(t.Context(), c.Pool, 90))

	assert.Equal(t, []string{"100: 1200", "10: 1000"}, listPoints(t, c))
}

func TestDeleteExpiredDeletesOutagesThatEndedBeforeTheCutoff(t *testing.T) {
	c := newCatalog(t, nil)
	c.Execute(`INSERT INTO store_outages VALUES ('de', '2020-01-01', '2020-02-01'), ('de', '2021-01-01', now())`)

	require.NoError(t, history.DeleteExpired(t.Context(), c.Pool, 90))

	rows, _ := c.Pool.Query(t.Context(), `SELECT starts_at::date::text FROM store_outages`)
	remaining, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	assert.Equal(t, []string{"2021-01-01"}, remaining)
}
