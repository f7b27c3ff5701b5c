package jobs

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
)

const collectTimeout = 2 * time.Second

var dataTimestamp = prometheus.NewDesc(
	"pricehop_data_timestamp_seconds",
	"Unix time of the newest data from each source: rates, deals, or feed:<store id>. 0 when there is none.",
	[]string{"source"}, nil)

const dataTimestampsQuery = `
SELECT source, coalesce(extract(epoch FROM updated_at), 0)::double precision
FROM (
    SELECT 'feed:' || id, confirmed_at FROM stores WHERE active
    UNION ALL SELECT 'rates', max(date)::timestamp AT TIME ZONE 'UTC' FROM exchange_rates
    UNION ALL SELECT 'deals', max(curated_at) FROM deal_days
) AS sources (source, updated_at)`

// freshnessCollector reads the database at each scrape, so it also covers other processes and manual imports.
type freshnessCollector struct {
	pool *pgxpool.Pool
}

// NewFreshnessCollector returns the metrics that show when each kind of data was last updated.
func NewFreshnessCollector(pool *pgxpool.Pool) prometheus.Collector {
	return freshnessCollector{pool: pool}
}

func (c freshnessCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- dataTimestamp
}

func (c freshnessCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), collectTimeout)
	defer cancel()
	var source string
	var timestamp float64
	rows, _ := c.pool.Query(ctx, dataTimestampsQuery)
	_, err := pgx.ForEachRow(rows, []any{&source, &timestamp}, func() error {
		metrics <- prometheus.MustNewConstMetric(dataTimestamp, prometheus.GaugeValue, timestamp, source)
		return nil
	})
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(dataTimestamp, err)
	}
}
