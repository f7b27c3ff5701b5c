package deals

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/rates"
)

const maxRateAgeDays = 7

// catalogState holds the facts about the whole catalogue that the rules depend on.
type catalogState struct {
	// storeCount counts the stores that have an available offer.
	storeCount int
	// hasPriceHistory is false until some offer has had two prices.
	hasPriceHistory bool
	euroRates       exchangeRates
}

func loadCatalogState(ctx context.Context, pool *pgxpool.Pool) (catalogState, error) {
	var state catalogState
	err := pool.QueryRow(ctx, `
		SELECT
		    (SELECT count(*) FROM stores s WHERE EXISTS (SELECT FROM current_offers WHERE store_id = s.id AND available)),
		    EXISTS (
		        SELECT FROM price_changes
		        WHERE changed_at <= now()
		        GROUP BY product_id, store_id
		        HAVING min(price) < max(price)
		    )`).Scan(&state.storeCount, &state.hasPriceHistory)
	if err != nil {
		return catalogState{}, fmt.Errorf("read the catalogue state: %w", err)
	}
	state.euroRates, err = loadUsableRates(ctx, pool)
	return state, err
}

// exchangeRates maps a currency code to its units per euro.
type exchangeRates map[string]float64

// loadUsableRates returns no rates when they are missing or older than maxRateAgeDays.
func loadUsableRates(ctx context.Context, pool *pgxpool.Pool) (exchangeRates, error) {
	latest, err := rates.GetLatest(ctx, pool)
	if errors.Is(err, rates.ErrNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	if latest.Date.Before(getToday().AddDate(0, 0, -maxRateAgeDays)) {
		return nil, nil
	}
	return latest.Rates, nil
}

func getToday() time.Time {
	return time.Now().UTC().Truncate(24 * time.Hour)
}
