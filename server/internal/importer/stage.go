package importer

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/sync/errgroup"

	"pricehop/internal/download"
	"pricehop/internal/feed"
)

// batchSize is the number of offers that the parser hands to COPY at once.
const batchSize = 500

// ErrNoOffers means that a feed has no valid row.
var ErrNoOffers = errors.New("the feed has no valid row")

var downloadLimits = download.Limits{
	MaxBytes:     8 << 30,
	StallTimeout: time.Minute,
	TotalTimeout: time.Hour,
	RetryDelay:   time.Second,
}

// stageFeed streams the feed into the temporary table staged_offers.
func (t *transaction) stageFeed(ctx context.Context) error {
	if err := t.execute(ctx, createStagedOffers); err != nil {
		return err
	}
	if err := download.RetryInterrupted(ctx, downloadLimits, func() error { return t.copyFeed(ctx) }); err != nil {
		return err
	}
	if t.report.OfferCount == 0 {
		return describeEmptyFeed(t.report.Summary)
	}
	return t.execute(ctx, `ANALYZE staged_offers (product_id, feed_key)`)
}

// copyFeed replaces the rows of staged_offers, which an interrupted download can have left.
func (t *transaction) copyFeed(ctx context.Context) error {
	if err := t.execute(ctx, `TRUNCATE staged_offers`); err != nil {
		return err
	}
	batches := make(chan []feed.Offer, 4)
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer close(batches)
		return t.readFeed(groupCtx, batches)
	})
	group.Go(func() error {
		// With ctx, a feed error ends COPY normally and keeps the connection usable.
		rowCount, err := t.tx.CopyFrom(ctx, pgx.Identifier{"staged_offers"}, stagedColumns, t.newCopySource(batches))
		t.report.OfferCount = int(rowCount)
		return err
	})
	return group.Wait()
}

func (t *transaction) readFeed(ctx context.Context, batches chan<- []feed.Offer) error {
	stream, err := download.Open(ctx, t.options.Source, downloadLimits)
	if err != nil {
		return err
	}
	defer stream.Close()
	reader, err := feed.NewReader(stream, t.store)
	if err != nil {
		return err
	}
	for {
		batch, err := readBatch(reader)
		t.report.Summary = reader.GetSummary()
		if err != nil || len(batch) == 0 {
			return err
		}
		if t.options.OnProgress != nil {
			t.options.OnProgress(t.report.RowCount)
		}
		select {
		case batches <- batch:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

// readBatch returns no offers at the end of the feed.
func readBatch(reader *feed.Reader) ([]feed.Offer, error) {
	batch := make([]feed.Offer, 0, batchSize)
	for len(batch) < batchSize {
		offer, err := reader.ReadOffer()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		batch = append(batch, offer)
	}
	return batch, nil
}

func describeEmptyFeed(summary feed.Summary) error {
	if summary.RowCount == 0 {
		return feed.ErrEmpty
	}
	return fmt.Errorf("%w: all %d were skipped, most often for: %s",
		ErrNoOffers, summary.RowCount, summary.Skipped.ListReasons()[0])
}
