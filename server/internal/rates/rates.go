// Package rates imports and reads the euro's exchange rates.
package rates

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/api"
	"pricehop/internal/download"
)

const baseCurrency = "EUR"

// ErrNotFound means that no rates have been imported.
var ErrNotFound = errors.New("no exchange rates have been imported")

var downloadLimits = download.Limits{
	MaxBytes:     16 << 20,
	StallTimeout: 30 * time.Second,
	TotalTimeout: 5 * time.Minute,
	RetryDelay:   time.Second,
}

// GetLatest returns the rates with the newest date.
func GetLatest(ctx context.Context, pool *pgxpool.Pool) (api.ExchangeRates, error) {
	const query = `SELECT date, rates, fetched_at FROM exchange_rates ORDER BY date DESC LIMIT 1`
	latest := api.ExchangeRates{Base: baseCurrency}
	err := pool.QueryRow(ctx, query).Scan(&latest.Date.Time, &latest.Rates, &latest.FetchedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ExchangeRates{}, ErrNotFound
	}
	if err != nil {
		return api.ExchangeRates{}, fmt.Errorf("get latest exchange rates: %w", err)
	}
	latest.FetchedAt = latest.FetchedAt.UTC()
	return latest, nil
}

// Import stores the newest day of source, a path or URL in the European Central
// Bank's XML format. It returns the rates that are current afterwards, which
// are the stored ones if source is older.
func Import(ctx context.Context, pool *pgxpool.Pool, source string) (api.ExchangeRates, error) {
	var newest dailyRates
	err := download.RetryInterrupted(ctx, downloadLimits, func() (err error) {
		newest, err = readSource(ctx, source)
		return err
	})
	if err != nil {
		return api.ExchangeRates{}, fmt.Errorf("import exchange rates: %w", err)
	}
	const statement = `
		INSERT INTO exchange_rates (date, rates, fetched_at) VALUES ($1, $2, now())
		ON CONFLICT (date) DO UPDATE SET rates = excluded.rates, fetched_at = excluded.fetched_at`
	if _, err := pool.Exec(ctx, statement, newest.date, newest.rates); err != nil {
		return api.ExchangeRates{}, fmt.Errorf("store exchange rates: %w", err)
	}
	return GetLatest(ctx, pool)
}

func readSource(ctx context.Context, source string) (dailyRates, error) {
	stream, err := download.Open(ctx, source, downloadLimits)
	if err != nil {
		return dailyRates{}, err
	}
	newest, err := parseNewestDay(stream, time.Now())
	return newest, errors.Join(err, stream.Close())
}
