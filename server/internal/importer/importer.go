// Package importer replaces a store's offers with those of its feed, atomically.
package importer

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/config"
	"pricehop/internal/feed"
)

// Options controls one import.
type Options struct {
	// Source is a path or URL. The default is the store's feed.source.
	Source string
	// DryRun reports what the import would do, and writes nothing.
	DryRun bool
	// ConfirmLargeChange applies a feed that would fail with ErrLargeChange.
	ConfirmLargeChange bool
	// OnProgress, if set, receives the number of rows read so far. Calls come
	// from another goroutine, one at a time, and end before ImportFeed returns.
	OnProgress func(rowCount int)
}

// Report describes an import.
type Report struct {
	feed.Summary
	// OfferCount is the number of distinct products in the feed.
	OfferCount int
	// AddedCount includes offers that return after they were missing from a feed.
	AddedCount   int
	UpdatedCount int
	RemovedCount int
}

// ImportFeed imports store's full feed in one transaction, and records the
// outcome for ListStatus. After an error no offer has changed, and the report
// holds what was counted until then. No error contains the source.
func ImportFeed(ctx context.Context, pool *pgxpool.Pool, store config.Store, options Options) (Report, error) {
	options.Source = cmp.Or(options.Source, store.Feed.Source)
	report, err := runTransaction(ctx, pool, store, options)
	if err == nil {
		return report, nil
	}
	if !options.DryRun {
		err = errors.Join(err, recordFailure(ctx, pool, store.ID, err))
	}
	return report, fmt.Errorf("import the feed of store %s: %w", store.ID, err)
}

// step is one operation of an import. Its name prefixes its error.
type step struct {
	name string
	run  func(context.Context) error
}

func runTransaction(ctx context.Context, pool *pgxpool.Pool, store config.Store, options Options) (Report, error) {
	if options.Source == "" {
		return Report{}, errors.New("no source: set feed.source in the configuration, or pass a path or URL")
	}
	tx, err := pool.Begin(ctx)
	if err != nil {
		return Report{}, fmt.Errorf("begin transaction: %w", err)
	}
	defer tx.Rollback(ctx)

	current := &transaction{tx: tx, store: store, options: options}
	err = current.runSteps(ctx)
	return current.report, err
}

func (t *transaction) runSteps(ctx context.Context) error {
	for _, next := range t.listSteps() {
		if err := next.run(ctx); err != nil {
			return fmt.Errorf("%s: %w", next.name, err)
		}
	}
	return nil
}

func (t *transaction) listSteps() []step {
	steps := []step{
		{"configure transaction", t.configurePlanner},
		{"lock store", t.lockStore},
		{"read feed", t.stageFeed},
		{"lock catalogue", t.lockCatalog},
		{"apply aliases", t.applyAliases},
		{"remove duplicates", t.removeDuplicates},
		{"compare offers", t.compareOffers},
		{"check guards", t.checkGuards},
	}
	if t.options.DryRun {
		return steps
	}
	return append(steps, []step{
		{"write offers", t.writeOffers},
		{"record price changes", t.recordPriceChanges},
		{"update statistics", t.updateStatistics},
		{"queue search updates", t.queueSearchUpdates},
		{"confirm store", t.confirmStore},
		{"record status", t.recordSuccess},
		{"commit", t.tx.Commit},
	}...)
}
