package catalog

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"

	"pricehop/internal/api"
	"pricehop/internal/gtin"
)

// ErrProductNotFound means that no active store has listed the product.
var ErrProductNotFound = errors.New("product not found")

const selectOffers = `
SELECT product_id, store_id, language, title, image_url, category_id, listed, price, currency, available,
       url, affiliate_parameter, affiliate_tag, fetched_at, valid_until, shipping
FROM current_offers`

// BarcodeQuery is the only statement of a barcode lookup; $1 is the GTIN as a number.
// It is exported so that a benchmark can give the same SQL to pgbench.
const BarcodeQuery = selectOffers + ` WHERE product_id = $1`

// currentProductID is an SQL expression for the current id of the product that was published as $1.
const currentProductID = `coalesce((SELECT product_id FROM product_aliases WHERE alias_id = $1), $1)`

// GetListingByBarcode returns the product with the GTIN, and its offers.
func GetListingByBarcode(ctx context.Context, pool *pgxpool.Pool, code gtin.GTIN) (api.Listing, error) {
	if code.IsShopInternal() {
		return api.Listing{}, ErrProductNotFound
	}
	return queryListing(ctx, pool, BarcodeQuery, int64(code))
}

// GetListing returns the product with a current or former id, and its offers.
func GetListing(ctx context.Context, pool *pgxpool.Pool, productID int64) (api.Listing, error) {
	return queryListing(ctx, pool, selectOffers+` WHERE product_id = `+currentProductID, productID)
}

// GetListings returns the listings of productIDs in that order, and omits unknown ids.
func GetListings(ctx context.Context, pool *pgxpool.Pool, productIDs []int64) ([]api.Listing, error) {
	listings := make([]api.Listing, 0, len(productIDs))
	if len(productIDs) == 0 {
		return listings, nil
	}
	offers, err := queryOffers(ctx, pool, selectOffers+` WHERE product_id = ANY ($1)`, productIDs)
	if err != nil {
		return nil, err
	}
	offersByProduct := make(map[int64][]offerRow, len(productIDs))
	for _, offer := range offers {
		offersByProduct[offer.productID] = append(offersByProduct[offer.productID], offer)
	}
	for _, productID := range productIDs {
		if productOffers, found := offersByProduct[productID]; found {
			listings = append(listings, buildListing(productOffers))
		}
	}
	return listings, nil
}

// ResolveProductID returns the current id of the product with a current or former id.
func ResolveProductID(ctx context.Context, pool *pgxpool.Pool, productID int64) (int64, error) {
	var currentID *int64
	query := `SELECT min(product_id) FROM current_offers WHERE product_id = ` + currentProductID
	if err := pool.QueryRow(ctx, query, productID).Scan(&currentID); err != nil {
		return 0, fmt.Errorf("resolve product id: %w", err)
	}
	if currentID == nil {
		return 0, ErrProductNotFound
	}
	return *currentID, nil
}

func queryListing(ctx context.Context, pool *pgxpool.Pool, query string, productID int64) (api.Listing, error) {
	offers, err := queryOffers(ctx, pool, query, productID)
	if err != nil {
		return api.Listing{}, err
	}
	if len(offers) == 0 {
		return api.Listing{}, ErrProductNotFound
	}
	return buildListing(offers), nil
}
