package catalog

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/api"
	"pricehop/internal/storelink"
)

const typicalOfferCount = 10

// offerRow is a row of selectOffers.
type offerRow struct {
	productID          int64
	storeID            string
	language           string
	title              string
	imageURL           string
	categoryID         string
	listed             bool
	price              int64
	currency           string
	available          bool
	url                string
	affiliateParameter string
	affiliateTag       string
	fetchedAt          time.Time
	validUntil         time.Time
	shipping           map[string]int64
}

func queryOffers(ctx context.Context, pool *pgxpool.Pool, query string, argument any) ([]offerRow, error) {
	offers := make([]offerRow, 0, typicalOfferCount)
	var row offerRow
	targets := []any{
		&row.productID, &row.storeID, &row.language, &row.title, &row.imageURL, &row.categoryID, &row.listed,
		&row.price, &row.currency, &row.available, &row.url, &row.affiliateParameter, &row.affiliateTag,
		&row.fetchedAt, &row.validUntil, &row.shipping,
	}
	rows, _ := pool.Query(ctx, query, argument)
	_, err := pgx.ForEachRow(rows, targets, func() error {
		offers = append(offers, row)
		// The next row must not decode into this row's shipping map.
		row = offerRow{}
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("query offers: %w", err)
	}
	return offers, nil
}

func buildOffer(row offerRow, productID string) api.Offer {
	return api.Offer{
		ProductID:  productID,
		StoreID:    row.storeID,
		Price:      row.price,
		Currency:   row.currency,
		Available:  row.available,
		URL:        storelink.SetAffiliateTag(row.url, row.affiliateParameter, row.affiliateTag),
		FetchedAt:  row.fetchedAt.UTC().Truncate(time.Millisecond),
		ValidUntil: row.validUntil.UTC().Truncate(time.Millisecond),
		Shipping:   row.shipping,
	}
}
