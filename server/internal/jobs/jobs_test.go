package jobs

import (
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pricehop/internal/catalog/catalogtest"
	"pricehop/internal/search"
)

func runConfiguredJobs(t *testing.T, c *catalogtest.Catalog) {
	t.Helper()
	runJobsAt(t, c.Pool, "2027-01-10T12:00:00Z", ListJobs(c.Pool, c.Config, slog.New(slog.DiscardHandler))...)
}

func listFailedJobs(t *testing.T, c *catalogtest.Catalog) []string {
	t.Helper()
	rows, _ := c.Pool.Query(t.Context(), `SELECT name FROM job_runs WHERE NOT succeeded ORDER BY name`)
	names, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return names
}

func TestFailedFeedDoesNotKeepAnotherStoreOutOfSearch(t *testing.T) {
	c := catalogtest.New(t)
	directory := t.TempDir()
	c.Config.Stores[0].Feed.Source = filepath.Join(directory, "missing.csv")
	c.Config.Stores[1].Feed.Source = filepath.Join(directory, "es.csv")
	feed := "id,title,link,price,availability,gtin\n1,Hervidor,https://es.example/1,29.99 EUR,in_stock,4006381333931\n"
	require.NoError(t, os.WriteFile(c.Config.Stores[1].Feed.Source, []byte(feed), 0o600))

	runConfiguredJobs(t, c)

	assert.Equal(t, []string{"import-feed:de"}, listFailedJobs(t, c))
	productIDs, err := search.FindProducts(t.Context(), c.Pool, "hervidor", 0, 20)
	require.NoError(t, err)
	assert.Equal(t, []int64{4006381333931}, productIDs)
}

func TestCurationOfEmptyCatalogueCountsAsFailed(t *testing.T) {
	c := catalogtest.New(t)

	runConfiguredJobs(t, c)

	assert.Equal(t, []string{"curate-deals"}, listFailedJobs(t, c))
}

func TestFreshnessMetricHasOneTimestampPerSource(t *testing.T) {
	c := catalogtest.New(t)
	c.Execute(`UPDATE stores SET active = (id = 'de'), confirmed_at = to_timestamp(1800000000)`)
	c.Execute(`INSERT INTO exchange_rates VALUES ('1970-01-02', '{}', now())`)
	registry := prometheus.NewRegistry()
	registry.MustRegister(NewFreshnessCollector(c.Pool))

	families, err := registry.Gather()

	require.NoError(t, err)
	timestamps := map[string]float64{}
	for _, metric := range families[0].GetMetric() {
		timestamps[metric.GetLabel()[0].GetValue()] = metric.GetGauge().GetValue()
	}
	assert.Equal(t, map[string]float64{"feed:de": 1800000000, "rates": 86400, "deals": 0}, timestamps)
}
