package deals

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/oapi-codegen/runtime/types"

	"pricehop/internal/api"
	"pricehop/internal/catalog"
)

type dealRow struct {
	ProductID     int64
	Rank          int
	DropStoreID   *string
	PreviousPrice *int64
}

// GetNewestDate returns the newest curated day, or the current UTC day when there is none.
func GetNewestDate(ctx context.Context, pool *pgxpool.Pool) (time.Time, error) {
	var date time.Time
	if err := pool.QueryRow(ctx, `SELECT coalesce(max(date), $1) FROM deal_days`, getToday()).Scan(&date); err != nil {
		return time.Time{}, fmt.Errorf("get the newest curated day: %w", err)
	}
	return date, nil
}

// ListGroup returns one group of a day by rank, with current offers. It omits the
// deals that a price change since the curation has invalidated.
func ListGroup(ctx context.Context, pool *pgxpool.Pool, group api.DealGroup, date time.Time) ([]api.DealListing, error) {
	rows, _ := pool.Query(ctx, `
		SELECT product_id, rank, drop_store_id, previous_price
		FROM deals
		WHERE date = $1 AND deal_group = $2
		ORDER BY rank`, date, group)
	dealRows, err := pgx.CollectRows(rows, pgx.RowToStructByName[dealRow])
	if err != nil {
		return nil, fmt.Errorf("list deals of group %s: %w", group, err)
	}
	productIDs := make([]int64, len(dealRows))
	rowsByProduct := make(map[string]dealRow, len(dealRows))
	for index, row := range dealRows {
		productIDs[index] = row.ProductID
		rowsByProduct[catalog.FormatProductID(row.ProductID)] = row
	}
	listings, err := catalog.GetListings(ctx, pool, productIDs)
	if err != nil {
		return nil, err
	}
	euroRates, err := loadUsableRates(ctx, pool)
	if err != nil {
		return nil, err
	}

	items := make([]api.DealListing, len(listings))
	for index, listing := range listings {
		row := rowsByProduct[listing.Product.ID]
		deal := api.Deal{
			ProductID:  listing.Product.ID,
			Group:      group,
			CategoryID: listing.Product.CategoryID,
			Date:       types.Date{Time: date},
			Rank:       row.Rank,
		}
		if row.DropStoreID != nil {
			deal.Drop = &api.PriceDrop{StoreID: *row.DropStoreID, PreviousPrice: *row.PreviousPrice}
		}
		items[index] = api.DealListing{Deal: deal, Product: listing.Product, Offers: listing.Offers}
	}
	return slices.DeleteFunc(items, func(item api.DealListing) bool { return !isStillValid(item, euroRates) }), nil
}

// isStillValid reports whether the item is available at plausible prices, and whether its drop,
// or else its saving, still holds.
func isStillValid(item api.DealListing, euroRates exchangeRates) bool {
	drop := item.Deal.Drop
	var offers []offer
	for _, current := range item.Offers {
		if !current.Available {
			continue
		}
		o := offer{storeID: current.StoreID, currency: current.Currency, price: current.Price}
		if drop != nil && drop.StoreID == current.StoreID {
			o.previousPrice = drop.PreviousPrice
		}
		offers = append(offers, o)
	}
	result := compareOffers(offers, euroRates)
	if drop == nil {
		return result.isPlausible && result.saving >= minSaving
	}
	return result.isPlausible && slices.ContainsFunc(offers, func(o offer) bool { return computeDrop(o) > 0 })
}
