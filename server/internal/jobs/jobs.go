package jobs

import (
	"context"
	"errors"
	"log/slog"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/config"
	"pricehop/internal/deals"
	"pricehop/internal/history"
	"pricehop/internal/importer"
	"pricehop/internal/rates"
	"pricehop/internal/search"
)

var errNoAvailableOffers = errors.New("curate deals: no store has an available offer")

// ListJobs returns the jobs for cfg, each after those whose results it reads.
// Each feed is its own job, so it fails and is retried on its own.
func ListJobs(pool *pgxpool.Pool, cfg config.Config, logger *slog.Logger) []Job {
	var jobs []Job
	if cfg.Rates.Source != "" {
		jobs = append(jobs, Job{
			Name:     "import-rates",
			Schedule: cfg.Schedules.ImportRates,
			Run: func(ctx context.Context) error {
				_, err := rates.Import(ctx, pool, cfg.Rates.Source)
				return err
			},
		})
	}
	for _, store := range cfg.Stores {
		if store.Feed.Source != "" {
			jobs = append(jobs, Job{
				Name:     "import-feed:" + store.ID,
				Schedule: cfg.Schedules.ImportFeeds,
				Run:      func(ctx context.Context) error { return importFeed(ctx, pool, store, logger) },
			})
		}
	}
	return append(jobs,
		Job{
			Name:     "update-search-index",
			Schedule: everyMinute,
			LogLevel: slog.LevelDebug,
			Run:      func(ctx context.Context) error { return search.UpdateIndex(ctx, pool) },
		},
		Job{
			Name:     "curate-deals",
			Schedule: cfg.Schedules.CurateDeals,
			Run:      func(ctx context.Context) error { return curateDeals(ctx, pool) },
		},
		Job{
			Name:     "delete-expired",
			Schedule: cfg.Schedules.DeleteExpired,
			Run: func(ctx context.Context) error {
				return history.DeleteExpired(ctx, pool, cfg.PriceHistory.RetentionDays)
			},
		},
	)
}

func importFeed(ctx context.Context, pool *pgxpool.Pool, store config.Store, logger *slog.Logger) error {
	report, err := importer.ImportFeed(ctx, pool, store, importer.Options{})
	if err != nil {
		return err
	}
	logger.InfoContext(ctx, "feed imported", "store", store.ID,
		"row_count", report.RowCount, "skipped_count", report.Skipped.CountRows(), "offer_count", report.OfferCount,
		"added_count", report.AddedCount, "updated_count", report.UpdatedCount, "removed_count", report.RemovedCount)
	return nil
}

// curateDeals fails on an empty catalogue, so that it is retried after the first import and not on the next day.
func curateDeals(ctx context.Context, pool *pgxpool.Pool) error {
	summary, err := deals.Curate(ctx, pool)
	if err == nil && summary.StoreCount == 0 {
		return errNoAvailableOffers
	}
	return err
}
