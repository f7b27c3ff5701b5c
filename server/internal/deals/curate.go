package deals

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/api"
)

const retentionDays = 30

// Summary describes one curation.
type Summary struct {
	Date       time.Time
	DealCounts map[api.DealGroup]int
	// StoreCount counts the stores that had an available offer.
	StoreCount int
	// HasRates is false when prices were compared only within each currency.
	HasRates bool
}

// Curate builds the three groups of the current UTC day, replacing any that the day
// already has, and deletes the days that are older than 30 days.
func Curate(ctx context.Context, pool *pgxpool.Pool) (Summary, error) {
	date := getToday()
	state, err := loadCatalogState(ctx, pool)
	if err != nil {
		return Summary{}, err
	}
	c := newCurator(state)
	if err := forEachProduct(ctx, pool, c.addProduct); err != nil {
		return Summary{}, err
	}
	groups := c.takeGroups()
	if err := saveGroups(ctx, pool, date, groups); err != nil {
		return Summary{}, err
	}

	summary := Summary{Date: date, DealCounts: map[api.DealGroup]int{}, StoreCount: state.storeCount, HasRates: state.euroRates != nil}
	for group, candidates := range groups {
		summary.DealCounts[group] = len(candidates)
	}
	return summary, nil
}

// saveGroups sends one batch, which is one transaction, so readers never see part of a day.
func saveGroups(ctx context.Context, pool *pgxpool.Pool, date time.Time, groups map[api.DealGroup][]candidate) error {
	var batch pgx.Batch
	// The lock on this row also serialises concurrent curations.
	batch.Queue(`INSERT INTO deal_days VALUES ($1, now()) ON CONFLICT (date) DO UPDATE SET curated_at = now()`, date)
	batch.Queue(`DELETE FROM deals WHERE date = $1`, date)
	batch.Queue(`DELETE FROM deal_days WHERE date < $1`, date.AddDate(0, 0, -retentionDays))
	for group, candidates := range groups {
		for index, c := range candidates {
			var dropStoreID *string
			var previousPrice *int64
			if c.previousPrice > 0 {
				dropStoreID, previousPrice = &c.bucket.storeID, &c.previousPrice
			}
			batch.Queue(`
				INSERT INTO deals (date, deal_group, rank, product_id, drop_store_id, previous_price)
				VALUES ($1, $2, $3, $4, $5, $6)`,
				date, group, index+1, c.productID, dropStoreID, previousPrice)
		}
	}
	if err := pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save deals: %w", err)
	}
	return nil
}
