package importer

import (
	"context"
	"errors"
	"fmt"

	"github.com/shopspring/decimal"
)

// ErrLargeChange means that a feed differs so much from the store's offers that
// it is probably faulty. Options.ConfirmLargeChange applies it anyway.
var ErrLargeChange = errors.New("if this is intended, run import-feed with --confirm-large-change")

func (t *transaction) checkGuards(ctx context.Context) error {
	previousCount := t.report.OfferCount - t.report.AddedCount + t.report.RemovedCount
	if t.options.ConfirmLargeChange || previousCount == 0 {
		return nil
	}
	if 2*t.report.RemovedCount > previousCount {
		return fmt.Errorf("the feed would remove %d of %d offers; %w", t.report.RemovedCount, previousCount, ErrLargeChange)
	}
	return t.checkPrices(ctx)
}

// checkPrices also refuses a change of the configured currency: a feed whose
// prices name no currency would otherwise be relabelled without conversion.
func (t *transaction) checkPrices(ctx context.Context) error {
	const query = `
		SELECT min(currency),
			percentile_disc(0.5) WITHIN GROUP (
				ORDER BY get_effective_price(regular_price, sale_price, sale_starts_at, sale_ends_at, @applied_at)
			),
			(
				SELECT percentile_disc(0.5) WITHIN GROUP (
					ORDER BY get_effective_price(regular_price, sale_price, sale_starts_at, sale_ends_at, @applied_at)
				)
				FROM staged_offers
			)
		FROM offers
		WHERE store_id = @store_id AND listed`
	var previousCurrency string
	var previousMedian, median int64
	if err := t.tx.QueryRow(ctx, query, t.getArguments()).Scan(&previousCurrency, &previousMedian, &median); err != nil {
		return err
	}
	if previousCurrency != t.store.Currency {
		return fmt.Errorf("the store's currency would change from %s to %s; %w",
			previousCurrency, t.store.Currency, ErrLargeChange)
	}
	if median >= 2*previousMedian || 2*median <= previousMedian {
		return fmt.Errorf("the median price would change from %s to %s %s; %w",
			formatAmount(previousMedian), formatAmount(median), t.store.Currency, ErrLargeChange)
	}
	return nil
}

func formatAmount(minorUnits int64) string {
	return decimal.New(minorUnits, -2).StringFixed(2)
}
